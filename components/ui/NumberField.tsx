import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

const SIGN_SYMBOL = '±';
const MINUS_PREFIX = /^[-−]/;
const MAX_NUMBER_LENGTH = 12;

type Props = TextFieldProps & {
  value: string;
  onChangeText(text: string): void;
  /** Adds a sign button, because the iOS decimal keypad has no minus key. */
  allowsNegative?: boolean;
};

/** Holds the text as typed. Read it with `parseTypedNumber`. */
export function NumberField({ allowsNegative = false, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { value, onChangeText, testID } = fieldProps;
  const signButton = (
    <Touchable
      accessibilityLabel={t('common.changeSign')}
      onPress={() => onChangeText(MINUS_PREFIX.test(value) ? value.slice(1) : `-${value}`)}
      style={styles.signButton}
      testID={testID && `${testID}-sign`}>
      <AppText variant="heading" color="accent">
        {SIGN_SYMBOL}
      </AppText>
    </Touchable>
  );
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      maxLength={MAX_NUMBER_LENGTH}
      leading={allowsNegative && signButton}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  signButton: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -12,
    zIndex: 1,
  },
});
