import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** What a screen reader calls the group. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  /** Each segment gets `<testID>-<value>`. */
  testID?: string;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  style,
  testID,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={label}
      style={[styles.track, { backgroundColor: colors.divider }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
            testID={testID && `${testID}-${option.value}`}>
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.pill },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
  },
  label: { textAlign: 'center' },
});
