import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';

export type LegendEntry = { label: string; color: string };

type Props = { title: string; legend?: LegendEntry[] };

export function ChartHeader({ title, legend = [] }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="bodyStrong" role="heading" style={styles.title}>
        {title}
      </AppText>
      {legend.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <AppText variant="captionStrong" style={[styles.label, { color }]}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  title: { flexGrow: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  label: { fontSize: 12 },
});
