import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorToken, FONTS, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  isActive?: boolean;
  /** Gives the label digits of equal width. */
  isCounter?: boolean;
  iconColor?: ColorToken;
  accessibilityLabel?: string;
  testID?: string;
};

/** An icon over a label, sharing a row equally with its siblings. */
export function ToolbarButton({
  icon,
  label,
  onPress,
  isActive = false,
  isCounter = false,
  iconColor = 'accent',
  accessibilityLabel = label,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isActive}
      onPress={() => onPress()}
      style={[styles.button, isActive && { backgroundColor: colors.accent }]}
      testID={testID}>
      <Icon name={icon} color={isActive ? 'onAccent' : iconColor} />
      <AppText
        color={isActive ? 'onAccent' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, isCounter && styles.counter]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.field,
  },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
  },
  counter: { fontVariant: ['tabular-nums'] },
});
