import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/providers/FormatterContext';
import type { LogbookEntry } from '@/services/logbook/logbookQueries';

type Props = { firstEntry: LogbookEntry; hasTotal: boolean };

export function MonthHeader({ firstEntry, hasTotal }: Props): ReactElement {
  const { formatDate, formatHoursMinutes } = useFormatter();
  const title = formatDate(firstEntry.departedAt, 'monthWithYear');
  return (
    <View style={styles.header}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {hasTotal && (
        <AppText variant="label" testID={`month-total-${firstEntry.month}`}>
          {formatHoursMinutes(firstEntry.monthFlightMin)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    paddingTop: 8,
    paddingBottom: 10,
  },
});
