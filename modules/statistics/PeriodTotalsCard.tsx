import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { Totals } from '@/services/statistics/statisticsQueries';

/** From 100 hours, the three amounts fit one line only in a smaller size. */
const LONG_FLIGHT_TIME_MIN = 100 * 60;

type Props = { totals: Totals };

export function PeriodTotalsCard({ totals }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatHoursMinutes, formatNumber } = useFormatter();
  const { isNarrow } = useWindowLayout();

  const hasLongAmounts = (totals.flightMin ?? 0) >= LONG_FLIGHT_TIME_MIN;

  const amounts = [
    ['flightMin', t('logbook.field.flightTime'), formatHoursMinutes(totals.flightMin)],
    ['blockMin', t('statistics.blockTime'), formatHoursMinutes(totals.blockMin)],
    ['distanceNm', t('logbook.field.distance'), formatDistance(totals.distanceNm, 0)],
  ] as const;
  const counts = [
    ['flightCount', t('statistics.flights')],
    ['takeoffs', t('logbook.field.takeoffs')],
    ['landings', t('logbook.field.landings')],
    ['patternCount', t('logbook.field.patternCount')],
  ] as const;
  const omissions = [
    { name: 'withoutBlockTime', flightCount: totals.withoutBlockTimeCount } as const,
    { name: 'withoutDistance', flightCount: totals.withoutDistanceCount } as const,
  ].filter(({ flightCount }) => flightCount > 0);

  return (
    <Card>
      <View style={styles.row}>
        {amounts.map(([name, label, quantity]) => (
          <Readout
            key={name}
            label={label}
            quantity={quantity}
            fontSize={isNarrow || hasLongAmounts ? 22 : 26}
            style={isNarrow && hasLongAmounts && styles.halfWidth}
            color={name === 'flightMin' ? 'accent' : 'text'}
            testID={`statistics-${name}`}
          />
        ))}
      </View>
      <View style={[styles.row, styles.counts, { borderTopColor: colors.divider }]}>
        {counts.map(([name, label]) => (
          <Readout
            key={name}
            label={label}
            quantity={formatNumber(totals[name])}
            fontSize={20}
            style={isNarrow && styles.halfWidth}
            testID={`statistics-${name}`}
          />
        ))}
      </View>
      {omissions.length > 0 && (
        <View>
          {omissions.map(({ name, flightCount }) => (
            <AppText key={name} variant="caption">
              {t(`statistics.${name}`, { number: formatNumber(flightCount) })}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 10 },
  halfWidth: { width: '47%' },
  counts: { paddingTop: 12, borderTopWidth: 1 },
});
