import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { DividedList } from './DividedList';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A single choice among more options than a `SegmentedControl` fits. */
export function OptionList<Value extends string | number>({
  options,
  value,
  onChange,
  testID,
}: ChoiceProps<Value>): ReactElement {
  return (
    <DividedList>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.row}
            testID={testID && `${testID}-${option.value}`}>
            <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
              {option.label}
            </AppText>
            {isSelected && <Icon name="checkmark-circle" />}
          </Touchable>
        );
      })}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
