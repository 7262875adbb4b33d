import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';

type Props<Value> = {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  controlWidth: number;
  testID: string;
};

/** A title beside a segmented control, which moves below it where both do not fit. */
export function ChoiceRow<Value extends string>({
  title,
  controlWidth,
  ...controlProps
}: Props<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText style={styles.title}>{title}</AppText>
      <SegmentedControl
        label={title}
        style={[styles.control, { width: controlWidth }]}
        {...controlProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingVertical: 8 },
  title: { flexGrow: 1 },
  control: { maxWidth: '100%' },
});
