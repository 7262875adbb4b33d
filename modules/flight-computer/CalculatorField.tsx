import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NumberField } from '@/components/ui/NumberField';
import { useFormatter } from '@/providers/FormatterContext';
import { formatTypedNumber } from '@/services/formatting/typedNumbers';

import { type FieldName, FIELDS } from './fields';
import { CONVERSION_UNIT_SYMBOLS } from './unitSymbols';
import { useFields } from './useFields';

type Props = { name: FieldName };

export function CalculatorField({ name }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { getCodec, readField, setText } = useFields();
  const [isFocused, setIsFocused] = useState(false);
  const { measure, min, max } = FIELDS[name];
  const { unit, toDisplayedUnit } = getCodec(name);
  const { text, problem } = readField(name);

  function getUnitSymbol(): string {
    if (name === 'fuelFlow' && unit)
      return `${CONVERSION_UNIT_SYMBOLS[unit]}/${t('common.duration.hourUnit')}`;
    if (unit) return CONVERSION_UNIT_SYMBOLS[unit];
    if (measure === 'minutes') return t('common.duration.minuteUnit');
    if (measure === 'angle') return '°';
    return measure === 'trueBearing' ? '°T' : '°M';
  }

  function getError(): string | undefined {
    if (problem === 'notANumber') return t('common.notANumber');
    // The first digits of a valid runway heading or QNH are not valid by themselves.
    if (problem === 'runwayNumber') {
      return isFocused ? undefined : t('flightComputer.problem.runwayNumber');
    }
    if (problem === null || (isFocused && name === 'qnh')) return undefined;
    return t('flightComputer.problem.range', {
      min: formatTypedNumber(Math.ceil(toDisplayedUnit(min) * 10) / 10, locale),
      max: formatTypedNumber(Math.floor(toDisplayedUnit(max)), locale),
    });
  }

  return (
    <NumberField
      label={t(`flightComputer.field.${name}`)}
      unit={getUnitSymbol()}
      value={text}
      error={getError()}
      allowsNegative={min < 0}
      selectTextOnFocus
      onChangeText={(typedText) => setText(name, typedText)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.field, min < 0 && styles.signedField]}
      testID={`field-${name}`}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: '40%' },
  signedField: { minWidth: 145 },
});
