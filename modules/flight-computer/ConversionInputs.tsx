import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ConversionUnit, UNITS_BY_DIMENSION } from '@/aviation/flight-computer/conversions';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/providers/FormatterContext';

import { isInvalidNumber } from './fieldCodec';
import { useFlightComputer } from './flightComputerStore';
import { FuelTypeControl } from './FuelTypeControl';
import { CONVERSION_UNIT_SYMBOLS } from './unitSymbols';

export function ConversionInputs(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const {
    conversionDimension: dimension,
    conversionUnit: from,
    conversionText: text,
    setInputs,
  } = useFlightComputer((state) => state);
  const units: readonly ConversionUnit[] = UNITS_BY_DIMENSION[dimension];
  return (
    <>
      <NumberField
        label={t('flightComputer.field.amount')}
        unit={CONVERSION_UNIT_SYMBOLS[from]}
        value={text}
        error={isInvalidNumber(text, locale) ? t('common.notANumber') : undefined}
        allowsNegative={dimension === 'temperature' || dimension === 'altitude'}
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
    </>
  );
}
