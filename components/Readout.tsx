import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { createQuantity, type Quantity } from '@/services/formatting/quantity';

import { AppText } from './ui/AppText';

type Props = {
  label: string;
  quantity: Quantity | string;
  fontSize?: number;
  color?: ColorToken;
  /** The colour of the label and the unit. */
  secondaryColor?: ColorToken;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Set on the line that holds the value and its unit. */
  testID?: string;
};

/** A labelled value with a small unit. */
export function Readout({
  label,
  quantity,
  fontSize = 24,
  color = 'text',
  secondaryColor = 'secondaryText',
  isCentered = false,
  style,
  testID,
}: Props): ReactElement {
  const { value, unit, text } = typeof quantity === 'string' ? createQuantity(quantity) : quantity;
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${text}`}
      style={[isCentered && styles.centered, style]}>
      <AppText variant="label" color={secondaryColor} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText
        variant="readout"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize }}
        testID={testID}>
        {value}
        {unit !== '' && (
          <AppText variant="readoutUnit" color={secondaryColor}>
            {THIN_SPACE + unit}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const THIN_SPACE = '\u2009';

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
});
