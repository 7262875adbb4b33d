import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDensityAltitudeFt,
  getPressureAltitudeFt,
  getTrueAirspeedKt,
} from '@/aviation/flight-computer/atmosphere';
import { useFormatter } from '@/providers/FormatterContext';

import { CalculatorLayout } from '../CalculatorLayout';
import { computeIfKnown } from '../computeIfKnown';
import { InputCard } from '../InputCard';
import { ResultCard } from '../ResultCard';
import { useFields } from '../useFields';

export function AirspeedCalculator(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getValue } = useFields();
  const casKt = getValue('cas');
  const temperatureC = getValue('temperature');
  const pressureAltitudeFt = computeIfKnown(
    getPressureAltitudeFt,
    getValue('altitude'),
    getValue('qnh')
  );
  const densityAltitudeFt = computeIfKnown(getDensityAltitudeFt, pressureAltitudeFt, temperatureC);
  const tasKt = computeIfKnown(getTrueAirspeedKt, casKt, pressureAltitudeFt, temperatureC);
  const isSupersonic = tasKt === null && casKt !== null && densityAltitudeFt !== null;
  return (
    <CalculatorLayout>
      <ResultCard
        results={[
          { label: t('flightComputer.field.tas'), quantity: formatter.formatSpeed(tasKt) },
          {
            label: t('flightComputer.result.densityAltitude'),
            quantity: formatter.formatAltitude(densityAltitudeFt),
          },
          {
            label: t('flightComputer.result.pressureAltitude'),
            quantity: formatter.formatAltitude(pressureAltitudeFt),
          },
        ]}
        problem={isSupersonic ? t('flightComputer.problem.supersonic') : null}
      />
      <InputCard names={['cas', 'qnh', 'altitude', 'temperature']} />
    </CalculatorLayout>
  );
}
