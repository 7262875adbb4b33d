import {
  type ConversionUnit,
  convertValue,
  type Dimension,
  UNITS_BY_DIMENSION,
} from '@/aviation/flight-computer/conversions';
import type { Formatter } from '@/services/formatting/Formatter';
import { createQuantity, type Quantity, UNKNOWN_QUANTITY } from '@/services/formatting/quantity';
import { formatTypedNumber, parseTypedNumber } from '@/services/formatting/typedNumbers';

import type { Calculation, CalculatorContext, Result } from '../Calculation';
import { ChipRow } from '../ChipRow';
import { ConversionInputs } from '../ConversionInputs';
import { CONVERSION_UNIT_SYMBOLS } from '../unitSymbols';

const DIMENSIONS = Object.keys(UNITS_BY_DIMENSION) as Dimension[];

function formatResult(formatter: Formatter, value: number, unit: ConversionUnit): Quantity {
  const isTemperature = unit === 'C' || unit === 'F';
  const hasHundredths = unit === 'inHg' || (!isTemperature && Math.abs(value) < 10);
  // An altimeter setting is never written with a group separator.
  const number =
    unit === 'hPa'
      ? formatTypedNumber(value, formatter.locale, 1)
      : formatter.formatNumber(value, hasHundredths ? 2 : 1);
  return createQuantity(number, CONVERSION_UNIT_SYMBOLS[unit]);
}

export function calculateConversion({ t, formatter, state }: CalculatorContext): Calculation {
  const { conversionDimension: dimension, conversionUnit: from, fuelType, setInputs } = state;
  const units: readonly ConversionUnit[] = UNITS_BY_DIMENSION[dimension];
  const value = parseTypedNumber(state.conversionText, formatter.locale);

  function getResult(to: ConversionUnit): Result {
    const label = t(`flightComputer.unitName.${to}`);
    if (value === null) return { label, quantity: UNKNOWN_QUANTITY };
    const converted = convertValue(value, { dimension, from, to, fuelType });
    return { label, quantity: formatResult(formatter, converted, to) };
  }

  return {
    selector: (
      <ChipRow
        options={DIMENSIONS.map((option) => ({
          value: option,
          label: t(`flightComputer.dimension.${option}`),
        }))}
        value={dimension}
        onChange={(option) =>
          setInputs({ conversionDimension: option, conversionUnit: UNITS_BY_DIMENSION[option][0] })
        }
        testID="dimension"
      />
    ),
    results: units.filter((unit) => unit !== from).map(getResult),
    fieldNames: [],
    extraInputs: <ConversionInputs />,
  };
}
