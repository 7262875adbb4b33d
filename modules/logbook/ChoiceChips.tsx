import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Option } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Each chip gets `<testID>-<value>`. */
  testID: string;
};

/** A labelled single choice that wraps onto further lines. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" accessibilityLabel={label} style={styles.chips}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              hitSlop={GAP / 2}
              onPress={() => onChange(option.value)}
              style={[
                styles.chip,
                { backgroundColor: isSelected ? colors.accent : colors.accentTint },
              ]}
              testID={`${testID}-${option.value}`}>
              <AppText variant="captionStrong" color={isSelected ? 'onAccent' : 'accent'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const GAP = 8;

const styles = StyleSheet.create({
  field: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  chip: {
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE - GAP,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
  },
});
