import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ChoiceProps } from '@/components/ui/choice';
import { OptionPills } from '@/components/ui/OptionPills';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

const GAP = 8;

type Props<Value> = ChoiceProps<Value> & { label: string };

/** A labelled single choice that wraps onto further lines. */
export function ChoiceChips<Value extends string>({
  label,
  ...choiceProps
}: Props<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" accessibilityLabel={label} style={styles.chips}>
        <OptionPills variant="chip" hitSlop={GAP / 2} pillStyle={styles.chip} {...choiceProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  chip: { minWidth: 64, minHeight: MIN_TOUCH_SIZE - GAP, paddingHorizontal: 16 },
});
