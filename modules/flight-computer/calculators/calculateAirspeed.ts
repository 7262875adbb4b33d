import {
  getDensityAltitudeFt,
  getPressureAltitudeFt,
  getTrueAirspeedKt,
} from '@/aviation/flight-computer/atmosphere';

import type { Calculation, CalculatorContext, FillSource } from '../Calculation';
import { createSpeedSource } from './createSpeedSource';
import { computeIfKnown } from '../computeIfKnown';
import type { Fields } from '../useFields';

type AirData = {
  pressureAltitudeFt: number | null;
  densityAltitudeFt: number | null;
  tasKt: number | null;
};

function getAirData({ getValue }: Fields): AirData {
  const temperatureC = getValue('temperature');
  const pressureAltitudeFt = computeIfKnown(
    getPressureAltitudeFt,
    getValue('altitude'),
    getValue('qnh')
  );
  return {
    pressureAltitudeFt,
    densityAltitudeFt: computeIfKnown(getDensityAltitudeFt, pressureAltitudeFt, temperatureC),
    tasKt: computeIfKnown(getTrueAirspeedKt, getValue('cas'), pressureAltitudeFt, temperatureC),
  };
}

export function getTrueAirspeedSource(context: CalculatorContext): FillSource | null {
  return createSpeedSource(context, 'tas', getAirData(context.fields).tasKt);
}

export function calculateAirspeed({ t, formatter, fields }: CalculatorContext): Calculation {
  const { pressureAltitudeFt, densityAltitudeFt, tasKt } = getAirData(fields);
  const isSupersonic =
    tasKt === null && fields.getValue('cas') !== null && densityAltitudeFt !== null;
  return {
    results: [
      { label: t('flightComputer.field.tas'), quantity: formatter.formatSpeed(tasKt) },
      {
        label: t('flightComputer.result.densityAltitude'),
        quantity: formatter.formatAltitude(densityAltitudeFt),
      },
      {
        label: t('flightComputer.result.pressureAltitude'),
        quantity: formatter.formatAltitude(pressureAltitudeFt),
      },
    ],
    problem: isSupersonic ? t('flightComputer.problem.supersonic') : null,
    fieldNames: ['cas', 'qnh', 'altitude', 'temperature'],
  };
}
