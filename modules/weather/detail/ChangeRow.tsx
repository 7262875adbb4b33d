import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/providers/ThemeContext';
import type { Conditions } from '@/services/weather/Conditions';
import type { FlightCategory } from '@/services/weather/flightCategory';

import { ConditionLines } from './ConditionLines';
import { CategoryBadge } from '../CategoryBadge';
import { getCategoryColors } from '../categoryColors';

type Props = {
  title: string;
  period: string;
  change: Conditions;
  category: FlightCategory | null;
};

/** One change group of a TAF, or the trend of a METAR. */
export function ChangeRow({ title, period, change, category }: Props): ReactElement {
  const { isNight } = useTheme();
  const backgroundColor = getCategoryColors(category, isNight).fill;
  return (
    <View style={styles.row}>
      <View style={[styles.stripe, { backgroundColor }]} />
      <View style={styles.body}>
        <View>
          <View style={styles.header}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <CategoryBadge category={category} />
          </View>
          <AppText variant="caption">{period}</AppText>
        </View>
        <ConditionLines conditions={change} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  stripe: { width: 4, borderRadius: 2 },
  body: { flex: 1, gap: 6 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  title: { flex: 1 },
});
