import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorToken, CONTROL_SIZE, FLOATING_SHADOW, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'accent' },
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'background', foreground: 'secondaryText' },
  instrument: { background: 'instrument', foreground: 'onInstrument' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

type Props = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** Adds the shadow of a control that floats over the map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  testID?: string;
};

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isFloating = false,
  isDisabled = false,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isFloating && styles.floating,
      ]}
      testID={testID}>
      <Icon name={icon} size={23} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
