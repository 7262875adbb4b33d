import { toMagneticBearing } from '@/aviation/declination';
import { type HeadingSolution, solveHeading } from '@/aviation/flight-computer/wind';
import type { Formatter } from '@/services/formatting/Formatter';
import { createQuantity, type Quantity, UNKNOWN_QUANTITY } from '@/services/formatting/quantity';

import { getTrueAirspeedSource } from './calculateAirspeed';
import { createSpeedSource } from './createSpeedSource';
import type { Calculation, CalculatorContext, FillSource } from '../Calculation';
import { computeIfKnown } from '../computeIfKnown';
import type { Fields } from '../useFields';
import { WindTriangleDiagram } from '../WindTriangleDiagram';

type Solution = HeadingSolution & { trackDeg: number; tasKt: number };

function solveFields({ getValue }: Fields): Solution | null {
  return computeIfKnown(
    (trackDeg: number, tasKt: number, fromDeg: number, speedKt: number) => ({
      trackDeg,
      tasKt,
      ...solveHeading(trackDeg, tasKt, { fromDeg, speedKt }),
    }),
    getValue('course'),
    getValue('tas'),
    getValue('windFrom'),
    getValue('windSpeed')
  );
}

function formatCorrection(formatter: Formatter, correctionDeg: number): Quantity {
  const sign = correctionDeg >= 0.5 ? '+' : '';
  return createQuantity(`${sign}${formatter.formatNumber(correctionDeg)}°`);
}

export function getGroundSpeedSource(context: CalculatorContext): FillSource | null {
  const solution = solveFields(context.fields);
  const speedKt = solution?.status === 'solved' ? solution.groundSpeedKt : null;
  return createSpeedSource(context, 'groundSpeed', speedKt);
}

export function calculateHeading(context: CalculatorContext): Calculation {
  const { t, formatter, fields } = context;
  const solution = solveFields(fields);
  const solved = solution?.status === 'solved' ? solution : null;
  const trueDeg = solved?.headingDeg ?? null;
  const magneticDeg = toMagneticBearing(trueDeg, fields.getValue('variation'));
  const trueHeading = {
    label: t('flightComputer.field.heading'),
    quantity: formatter.formatBearing(trueDeg, 'true'),
  };
  const magneticHeading = {
    label: t('flightComputer.result.magneticHeading'),
    quantity: formatter.formatBearing(magneticDeg, 'magnetic'),
  };
  const groundSpeed = {
    label: t('flightComputer.field.groundSpeed'),
    quantity: formatter.formatSpeed(solved?.groundSpeedKt ?? null),
  };
  const correction = {
    label: t('flightComputer.result.correction'),
    quantity: solved ? formatCorrection(formatter, solved.correctionDeg) : UNKNOWN_QUANTITY,
  };
  return {
    results: [trueHeading, magneticHeading, groundSpeed, correction],
    keyResults: [magneticDeg === null ? trueHeading : magneticHeading, groundSpeed],
    problem:
      solution && solution.status !== 'solved'
        ? t(`flightComputer.problem.${solution.status}`)
        : null,
    diagram: <WindTriangleDiagram triangle={solved} />,
    fieldNames: ['course', 'tas', 'windFrom', 'windSpeed', 'variation'],
    resultSource: getTrueAirspeedSource(context),
  };
}
