import { solveWind } from '@/aviation/flight-computer/wind';
import { createQuantity } from '@/services/formatting/quantity';

import { getTrueAirspeedSource } from './calculateAirspeed';
import type { Calculation, CalculatorContext } from '../Calculation';
import { computeIfKnown } from '../computeIfKnown';
import { WindTriangleDiagram } from '../WindTriangleDiagram';

export function calculateWind(context: CalculatorContext): Calculation {
  const { t, formatter, fields } = context;
  const { getValue } = fields;
  const triangle = computeIfKnown(
    (headingDeg: number, tasKt: number, trackDeg: number, groundSpeedKt: number) => ({
      headingDeg,
      tasKt,
      trackDeg,
      groundSpeedKt,
    }),
    getValue('heading'),
    getValue('tas'),
    getValue('track'),
    getValue('groundSpeed')
  );
  const wind = triangle && solveWind(triangle);
  const isCalm = triangle !== null && wind === null;
  const speed = isCalm
    ? createQuantity(t('flightComputer.result.calm'))
    : formatter.formatSpeed(wind?.speedKt ?? null);
  return {
    diagram: <WindTriangleDiagram triangle={triangle} />,
    results: [
      {
        label: t('flightComputer.field.windFrom'),
        quantity: formatter.formatBearing(wind?.fromDeg ?? null, 'true'),
      },
      { label: t('flightComputer.field.windSpeed'), quantity: speed },
    ],
    fieldNames: ['heading', 'tas', 'track', 'groundSpeed'],
    resultSource: getTrueAirspeedSource(context),
  };
}
