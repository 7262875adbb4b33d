import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toMagneticBearing } from '@/aviation/declination';
import { solveHeading } from '@/aviation/flight-computer/wind';
import { useFormatter } from '@/providers/FormatterContext';
import { createQuantity, UNKNOWN_QUANTITY } from '@/services/formatting/quantity';

import { CalculatorLayout } from '../CalculatorLayout';
import { computeIfKnown } from '../computeIfKnown';
import { InputCard } from '../InputCard';
import { ResultCard } from '../ResultCard';
import { useFields } from '../useFields';
import { WindTriangleDiagram } from '../WindTriangleDiagram';

export function HeadingCalculator(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getValue } = useFields();
  const solution = computeIfKnown(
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
  const solved = solution?.status === 'solved' ? solution : null;
  const headingTrueDeg = solved?.headingDeg ?? null;
  const headingMagneticDeg = toMagneticBearing(headingTrueDeg, getValue('variation'));
  const correction = solved
    ? createQuantity(
        `${solved.correctionDeg >= 0.5 ? '+' : ''}${formatter.formatNumber(solved.correctionDeg)}°`
      )
    : UNKNOWN_QUANTITY;
  return (
    <CalculatorLayout>
      <ResultCard
        diagram={<WindTriangleDiagram triangle={solved} />}
        results={[
          {
            label: t('flightComputer.field.heading'),
            quantity: formatter.formatBearing(headingTrueDeg, 'true'),
          },
          {
            label: t('flightComputer.result.magneticHeading'),
            quantity: formatter.formatBearing(headingMagneticDeg, 'magnetic'),
          },
          {
            label: t('flightComputer.field.groundSpeed'),
            quantity: formatter.formatSpeed(solved?.groundSpeedKt ?? null),
          },
          { label: t('flightComputer.result.correction'), quantity: correction },
        ]}
        problem={
          solution && solution.status !== 'solved'
            ? t(`flightComputer.problem.${solution.status}`)
            : null
        }
      />
      <InputCard names={['course', 'tas', 'windFrom', 'windSpeed', 'variation']} />
    </CalculatorLayout>
  );
}
