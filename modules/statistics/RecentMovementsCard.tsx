import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useFormatter } from '@/providers/FormatterContext';
import { RECENT_DAY_COUNT } from '@/services/logbook/countedFlights';
import type { Movements } from '@/services/statistics/statisticsQueries';

type Props = { movements: Movements };

const COLUMNS = [
  { name: 'day', icon: 'sunny' },
  { name: 'night', icon: 'moon' },
] as const;

/** Takeoffs and landings by day and by night. It does not judge currency: the rules vary. */
export function RecentMovementsCard({ movements }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const rows = [
    { name: 'takeoffs', day: movements.dayTakeoffs, night: movements.nightTakeoffs },
    { name: 'landings', day: movements.dayLandings, night: movements.nightLandings },
  ] as const;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" role="heading" style={styles.name}>
          {t('statistics.recentTitle', { days: RECENT_DAY_COUNT })}
        </AppText>
        {COLUMNS.map(({ name, icon }) => (
          <View key={name} style={[styles.cell, styles.columnTitle]}>
            <Icon name={icon} size={13} color="secondaryText" />
            <AppText variant="label">{t(`statistics.${name}`)}</AppText>
          </View>
        ))}
      </View>
      {rows.map((row) => {
        const name = t(`logbook.field.${row.name}`);
        return (
          <View
            key={row.name}
            accessible
            accessibilityLabel={t('statistics.movementSummary', { ...row, name })}
            style={styles.row}>
            <AppText style={styles.name}>{name}</AppText>
            {COLUMNS.map((column) => (
              <AppText key={column.name} variant="heading" style={[styles.cell, styles.count]}>
                {formatNumber(row[column.name])}
              </AppText>
            ))}
          </View>
        );
      })}
      {movements.withoutDaylightCount > 0 && (
        <AppText variant="caption" testID="statistics-without-daylight">
          {t('statistics.withoutDaylight', {
            number: formatNumber(movements.withoutDaylightCount),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  cell: { width: '26%' },
  columnTitle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  count: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
