import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { CONTROL_SIZE, FONTS, MAX_FONT_SCALE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeContext';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string;
  unit?: string;
  /** A control inside the field, before the text. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  error,
  unit,
  leading,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isNight } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // The accent is too close to the colour of an error.
  const focusColor = isFocused ? colors.text : colors.divider;
  const borderColor = error ? colors.warningText : focusColor;
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, { backgroundColor: colors.background, borderColor }]}>
        {leading}
        <TextInput
          accessibilityLabel={label}
          disableFullscreenUI
          keyboardAppearance={isNight ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            unit !== undefined && styles.inputBeforeUnit,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {unit !== undefined && (
          <AppText variant="caption" style={styles.unit}>
            {unit}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, borderRadius: RADIUS.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZE - 3,
    paddingLeft: 12,
    paddingRight: 12,
    fontFamily: FONTS.medium,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputBeforeUnit: { paddingRight: 2 },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
  unit: { paddingRight: 10 },
});
