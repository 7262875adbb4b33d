import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import type { ChoiceProps } from './choice';
import { OptionPills } from './OptionPills';

const TRACK_PADDING = 3;

type Props<Value> = ChoiceProps<Value> & {
  /** What a screen reader calls the group. */
  label?: string;
  /** Sizes each segment by its label, for labels that differ much in length. */
  isProportional?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string | number>({
  label,
  isProportional = false,
  style,
  ...choiceProps
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={label}
      style={[styles.track, { backgroundColor: colors.divider }, style]}>
      <OptionPills
        variant="segment"
        hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
        pillStyle={[styles.segment, isProportional ? styles.proportional : styles.equal]}
        {...choiceProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.pill },
  segment: { minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING, paddingHorizontal: 4 },
  equal: { flex: 1 },
  proportional: { flexGrow: 1, flexShrink: 1 },
});
