import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { solveWind } from '@/aviation/flight-computer/wind';
import { useFormatter } from '@/providers/FormatterContext';
import { createQuantity } from '@/services/formatting/quantity';

import { CalculatorLayout } from '../CalculatorLayout';
import { computeIfKnown } from '../computeIfKnown';
import { InputCard } from '../InputCard';
import { ResultCard } from '../ResultCard';
import { useFields } from '../useFields';
import { WindTriangleDiagram } from '../WindTriangleDiagram';

export function WindCalculator(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getValue } = useFields();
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
  return (
    <CalculatorLayout>
      <ResultCard
        diagram={<WindTriangleDiagram triangle={triangle} />}
        results={[
          {
            label: t('flightComputer.field.windFrom'),
            quantity: formatter.formatBearing(wind?.fromDeg ?? null, 'true'),
          },
          { label: t('flightComputer.field.windSpeed'), quantity: speed },
        ]}
      />
      <InputCard names={['heading', 'tas', 'track', 'groundSpeed']} />
    </CalculatorLayout>
  );
}
