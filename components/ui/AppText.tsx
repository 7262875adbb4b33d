import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorToken, FONTS, MAX_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

export type TextVariant = keyof typeof styles;

type Props = TextProps & { variant?: TextVariant; color?: ColorToken };

/** iOS capitalises by English rules, which drop the dot of the Turkish İ. */
function LabelContent({ text }: { text: string }): string {
  const { i18n } = useTranslation();
  return i18n.language === 'tr' ? text.replaceAll('i', 'İ') : text;
}

export function AppText({
  variant = 'body',
  color,
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const defaultColor = variant === 'label' || variant === 'caption' ? 'secondaryText' : 'text';
  // iOS scales the font but not the line height, finds that no size fits, and falls to 4 pt.
  const fittingStyle = textProps.adjustsFontSizeToFit && { lineHeight: undefined };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color ?? defaultColor] }, style, fittingStyle]}
      {...textProps}>
      {variant === 'label' && typeof children === 'string' ? (
        <LabelContent text={children} />
      ) : (
        children
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  readout: { fontFamily: FONTS.bold, fontVariant: ['tabular-nums'], letterSpacing: -0.4 },
  readoutUnit: { fontFamily: FONTS.regular, fontSize: 12, letterSpacing: 0 },
  mono: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 20 },
});
