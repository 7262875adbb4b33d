import type { ReactElement } from 'react';
import {
  type Insets,
  type LayoutRectangle,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type ColorToken, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

type PillColors = { background: ColorToken; foreground: ColorToken; border?: ColorToken };

const FILLED: PillColors = { background: 'accent', foreground: 'onAccent' };
const TINTED: PillColors = { background: 'accentTint', foreground: 'accent' };

const VARIANTS: Record<'segment' | 'chip' | 'outlined', Record<'on' | 'off', PillColors>> = {
  segment: { on: FILLED, off: { background: 'divider', foreground: 'secondaryText' } },
  chip: { on: FILLED, off: TINTED },
  outlined: {
    on: { ...TINTED, border: 'accent' },
    off: { background: 'surface', foreground: 'text' },
  },
};

type Props<Value> = ChoiceProps<Value> & {
  variant: keyof typeof VARIANTS;
  pillStyle: StyleProp<ViewStyle>;
  hitSlop?: Insets | number;
  onPillLayout?(value: Value, layout: LayoutRectangle): void;
};

/** One radio button for each option. The parent lays them out and has the `radiogroup` role. */
export function OptionPills<Value extends string | number>({
  options,
  value,
  onChange,
  variant,
  pillStyle,
  hitSlop,
  onPillLayout,
  testID,
}: Props<Value>): ReactElement[] {
  const { colors } = useTheme();
  return options.map((option) => {
    const isSelected = option.value === value;
    const { background, foreground, border } = VARIANTS[variant][isSelected ? 'on' : 'off'];
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        hitSlop={hitSlop}
        onLayout={onPillLayout && ((event) => onPillLayout(option.value, event.nativeEvent.layout))}
        onPress={() => onChange(option.value)}
        style={[
          styles.pill,
          { backgroundColor: colors[background], borderColor: colors[border ?? background] },
          pillStyle,
        ]}
        testID={testID && `${testID}-${option.value}`}>
        <AppText variant="captionStrong" color={foreground} style={styles.label}>
          {option.label}
        </AppText>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', borderRadius: RADIUS.pill },
  label: { textAlign: 'center' },
});
