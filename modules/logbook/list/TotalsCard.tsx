import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Readout } from '@/components/Readout';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import { createQuantity } from '@/services/formatting/quantity';
import { RECENT_DAY_COUNT } from '@/services/logbook/countedFlights';
import type { LogbookTotals } from '@/services/logbook/logbookQueries';

const DAY_COLORS = {
  background: 'accent',
  color: 'onAccent',
  secondaryColor: 'accentTint',
} as const;
/** The night accent is light, and would glare as a whole card. */
const NIGHT_COLORS = { background: 'accentTint', color: 'text', secondaryColor: 'accent' } as const;

type Props = { totals: LogbookTotals };

export function TotalsCard({ totals }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, isNight } = useTheme();
  const { formatHoursMinutes, formatNumber } = useFormatter();
  const { background, ...appearance } = isNight ? NIGHT_COLORS : DAY_COLORS;
  const recentUnit = t('logbook.list.landingUnit', { count: totals.recentLandings });
  return (
    <Card style={[styles.card, { backgroundColor: colors[background] }]}>
      <Readout
        {...appearance}
        label={t('logbook.field.flightTime')}
        quantity={formatHoursMinutes(totals.flightMin)}
        style={styles.growing}
        testID="logbook-flight-time"
      />
      <Readout
        {...appearance}
        label={t('logbook.field.landings')}
        quantity={formatNumber(totals.landings)}
        style={styles.growing}
        testID="logbook-landings"
      />
      <Readout
        {...appearance}
        label={t('logbook.list.recentDays', { days: RECENT_DAY_COUNT })}
        quantity={createQuantity(formatNumber(totals.recentLandings), recentUnit)}
        testID="logbook-recent-landings"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  growing: { flexGrow: 1 },
});
