import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Conditions } from '@/services/weather/Conditions';
import type { FlightCategory } from '@/services/weather/flightCategory';

import { CategoryBadge } from '../CategoryBadge';
import { useTextContext } from '../useTextContext';
import { describeConditions } from '../weatherText';

type Props = {
  title: string;
  period?: string;
  change: Conditions;
  category: FlightCategory | null;
};

/** One change group of a TAF, or the trend of a METAR. */
export function ChangeRow({ title, period, change, category }: Props): ReactElement {
  const context = useTextContext();
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <CategoryBadge category={category} />
      </View>
      {period !== undefined && <AppText variant="caption">{period}</AppText>}
      <AppText variant="caption" color="text">
        {describeConditions(context, change)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  title: { flex: 1 },
});
