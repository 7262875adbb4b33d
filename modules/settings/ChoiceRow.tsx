import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ChoiceProps } from '@/components/ui/choice';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

type Props<Value> = ChoiceProps<Value> & {
  title: string;
  icon?: IconName;
  controlWidth: number;
  isProportional?: boolean;
};

/** A title beside a segmented control, which moves below it where both do not fit. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  controlWidth,
  ...controlProps
}: Props<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        {icon && <Icon name={icon} />}
        <AppText>{title}</AppText>
      </View>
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
  // The title takes the spare width of a shared line. On a line of its own, the control fills it.
  title: { flexGrow: 1000, flexDirection: 'row', alignItems: 'center', gap: 12 },
  control: { flexGrow: 1, maxWidth: '100%' },
});
