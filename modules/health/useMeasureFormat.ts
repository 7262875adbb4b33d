import { useTranslation } from 'react-i18next';

import { convertFromBaseUnit } from '@/aviation/units';
import { useFormatter } from '@/providers/FormatterContext';
import { createQuantity, type Quantity, UNIT_SYMBOLS } from '@/services/formatting/quantity';
import { HEALTH_MEASURES, type HealthMeasure } from '@/services/health/HealthReading';
import type { MeasureSummary } from '@/services/health/summarizeReadings';

type MeasureFormat = {
  unit: string;
  fractionDigits: number;
  /** From a reading's unit to the displayed unit. */
  convertValue(value: number): number;
  formatConvertedValue(convertedValue: number): string;
  formatValue(value: number): Quantity;
  /** For a screen reader. */
  describeSummary(summary: MeasureSummary): string;
};

export function useMeasureFormat(measure: HealthMeasure): MeasureFormat {
  const { t } = useTranslation();
  const { units, formatNumber } = useFormatter();
  const isTemperature = HEALTH_MEASURES[measure].kind === 'skinTemp';
  const isChange = measure === 'skinTempChange';
  const fractionDigits = isTemperature ? 1 : 0;

  function getUnit(): string {
    if (isTemperature) return UNIT_SYMBOLS[units.temperature];
    return measure === 'heartRate' ? t('health.bpm') : HEALTH_MEASURES[measure].unit;
  }

  function convertValue(value: number): number {
    if (!isTemperature) return value;
    // A change of 0 °C is a change of 0 °F, not of 32.
    const offset = isChange ? convertFromBaseUnit('temperature', 0, units.temperature) : 0;
    return convertFromBaseUnit('temperature', value, units.temperature) - offset;
  }

  function formatConvertedValue(convertedValue: number): string {
    const isIncrease = isChange && Number(convertedValue.toFixed(fractionDigits)) > 0;
    return (isIncrease ? '+' : '') + formatNumber(convertedValue, fractionDigits);
  }

  function formatValue(value: number): Quantity {
    return createQuantity(formatConvertedValue(convertValue(value)), getUnit());
  }

  return {
    unit: getUnit(),
    fractionDigits,
    convertValue,
    formatConvertedValue,
    formatValue,
    describeSummary: ({ minimum, average, maximum }) =>
      t('health.summary', {
        name: t(`health.name.${measure}`),
        minimum: formatValue(minimum).text,
        average: formatValue(average).text,
        maximum: formatValue(maximum).text,
      }),
  };
}
