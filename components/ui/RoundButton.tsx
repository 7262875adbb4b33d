import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorToken, CONTROL_SIZE, FLOATING_SHADOW, FONTS, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'accent' },
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'background', foreground: 'secondaryText' },
  instrument: { background: 'instrument', foreground: 'onInstrument' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

type Content =
  | { icon: IconName; abbreviation?: never }
  | { /** Up to four capitals. */ abbreviation: string; icon?: never };

type Props = Content & {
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
  abbreviation,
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
      {icon ? (
        <Icon name={icon} size={23} color={foreground} />
      ) : (
        <AppText allowFontScaling={false} color={foreground} style={styles.abbreviation}>
          {abbreviation}
        </AppText>
      )}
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
  abbreviation: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 16, letterSpacing: -0.2 },
  floating: { boxShadow: FLOATING_SHADOW },
});
