import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ConversionUnit,
  convertValue,
  type Dimension,
  UNITS_BY_DIMENSION,
} from '@/aviation/flight-computer/conversions';
import { Card } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/providers/FormatterContext';
import { createQuantity, UNKNOWN_QUANTITY } from '@/services/formatting/quantity';
import { parseTypedNumber } from '@/services/formatting/typedNumbers';

import { CalculatorLayout } from '../CalculatorLayout';
import { ChipRow } from '../ChipRow';
import { isInvalidNumber } from '../fieldCodec';
import { useFlightComputer } from '../flightComputerStore';
import { FuelTypeControl } from '../FuelTypeControl';
import { type Result, ResultCard } from '../ResultCard';
import { CONVERSION_UNIT_SYMBOLS } from '../unitSymbols';

const DIMENSIONS = Object.keys(UNITS_BY_DIMENSION) as Dimension[];

export function ConversionCalculator(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const {
    conversionDimension: dimension,
    conversionUnit: from,
    conversionText: text,
    fuelType,
    setInputs,
  } = useFlightComputer((state) => state);
  const units: readonly ConversionUnit[] = UNITS_BY_DIMENSION[dimension];
  const value = parseTypedNumber(text, formatter.locale);

  function getResult(to: ConversionUnit): Result {
    const label = CONVERSION_UNIT_SYMBOLS[to];
    if (value === null) return { label, quantity: UNKNOWN_QUANTITY };
    const converted = convertValue(value, { dimension, from, to, fuelType });
    return {
      label,
      quantity: createQuantity(formatter.formatNumber(converted, to === 'inHg' ? 2 : 1), label),
    };
  }

  return (
    <>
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
      <CalculatorLayout>
        <ResultCard results={units.filter((unit) => unit !== from).map(getResult)} />
        <Card>
          <NumberField
            label={t('flightComputer.field.amount')}
            unit={CONVERSION_UNIT_SYMBOLS[from]}
            value={text}
            error={isInvalidNumber(text, formatter.locale) ? t('common.notANumber') : undefined}
            allowsNegative={dimension === 'temperature'}
            selectTextOnFocus
            onChangeText={(conversionText) => setInputs({ conversionText })}
            testID="field-amount"
          />
          <SegmentedControl
            label={t('flightComputer.unit')}
            options={units.map((unit) => ({ value: unit, label: CONVERSION_UNIT_SYMBOLS[unit] }))}
            value={from}
            onChange={(conversionUnit) => setInputs({ conversionUnit })}
            testID="conversion-unit"
          />
          {dimension === 'fuel' && <FuelTypeControl />}
        </Card>
      </CalculatorLayout>
    </>
  );
}
