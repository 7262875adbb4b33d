import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

type Props = { label: string; value: string };

export function FactRow({ label, value }: Props): ReactElement {
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} style={styles.row}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="captionStrong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A long value moves below its label, where it has the whole width.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2, paddingVertical: 9 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
