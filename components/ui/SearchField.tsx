import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {
  CONTROL_SIZE,
  FLOATING_SHADOW,
  FONTS,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
} from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 120;

type Props = Omit<TextInputProps, 'style'> & {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  /** Shown at the end of the pill while it is empty. */
  trailing?: ReactNode;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ trailing, isFloating, style, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, isNight } = useTheme();
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors.surface },
        isFloating && styles.floating,
        style,
      ]}>
      <Icon name="search" size={20} color="secondaryText" />
      <TextInput
        role="searchbox"
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance={isNight ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.secondaryText}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {inputProps.value === '' ? (
        trailing
      ) : (
        <Touchable
          accessibilityLabel={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}>
          <Icon name="close-circle" size={20} color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.pill,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZE,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
