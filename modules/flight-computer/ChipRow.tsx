import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Option } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

type Props<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Each chip gets `<testID>-<value>`. */
  testID: string;
};

/** A single choice that scrolls sideways, from edge to edge of the page. */
export function ChipRow<Value extends string>({
  options,
  value,
  onChange,
  testID,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}>
      {options.map(({ value: optionValue, label }) => {
        const isSelected = optionValue === value;
        const borderColor = isSelected ? colors.accent : colors.surface;
        const backgroundColor = isSelected ? colors.accentTint : colors.surface;
        return (
          <Touchable
            key={optionValue}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.chip, { backgroundColor, borderColor }]}
            testID={`${testID}-${optionValue}`}>
            <AppText variant="captionStrong" color={isSelected ? 'accent' : 'text'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  chips: { gap: 6, paddingHorizontal: PAGE_MARGIN },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 15,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
