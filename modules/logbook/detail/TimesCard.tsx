import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADIUS } from '@/constants/theme';
import { MS_PER_DAY } from '@/constants/time';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import { TIME_FIELDS } from '@/services/logbook/flightTimes';
import type { Flight } from '@/types/flight';
import type { EpochMs } from '@/types/time';

type Props = { flight: Flight };

/** Returns `+1` for a time on the UTC day after the flight's date, and otherwise nothing. */
function formatDayOffset(time: EpochMs | null, { departedAt }: Flight): string {
  if (time === null) return '';
  const dayCount = Math.floor(time / MS_PER_DAY) - Math.floor(departedAt / MS_PER_DAY);
  return dayCount > 0 ? `+${dayCount}` : '';
}

/** Taxi out, flight and taxi in, to scale. */
function PhaseBar({ flight }: Props): ReactElement {
  const { blockOff, takeoffAt, landingAt, blockOn, startedAt, endedAt } = flight;
  const { colors } = useTheme();
  const phases = [
    { from: blockOff, to: takeoffAt, color: colors.divider },
    { from: takeoffAt ?? startedAt, to: landingAt ?? endedAt, color: colors.accent },
    { from: landingAt, to: blockOn, color: colors.divider },
  ];
  return (
    <View style={styles.bar}>
      {phases.map(
        ({ from, to, color }, index) =>
          from !== null &&
          to !== null && (
            <View
              key={index}
              style={[styles.phase, { flexGrow: Math.max(1, to - from), backgroundColor: color }]}
            />
          )
      )}
    </View>
  );
}

export function TimesCard({ flight }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatHoursMinutes, formatDistance, formatTime } = useFormatter();
  const fontSize = useWindowLayout().isNarrow ? 20 : 24;
  return (
    <Card>
      <View style={styles.row}>
        <Readout
          fontSize={fontSize}
          label={t('logbook.field.block')}
          quantity={formatHoursMinutes(flight.blockMin)}
          testID="flight-block-time"
        />
        <Readout
          fontSize={fontSize}
          color="accent"
          label={t('logbook.field.flight')}
          quantity={formatHoursMinutes(flight.flightMin)}
          testID="flight-flight-time"
        />
        <Readout
          fontSize={fontSize}
          label={t('logbook.field.taxi')}
          quantity={formatHoursMinutes(flight.taxiMin)}
          testID="flight-taxi-time"
        />
        <Readout
          fontSize={fontSize}
          label={t('logbook.field.distance')}
          quantity={formatDistance(flight.distanceNm, 0)}
          testID="flight-distance"
        />
      </View>
      {flight.flightMin !== null && <PhaseBar flight={flight} />}
      <View style={styles.times}>
        {TIME_FIELDS.map((field, index) => {
          const { value, unit } = formatTime(flight[field]);
          const isLast = index === TIME_FIELDS.length - 1;
          return (
            <View
              key={field}
              accessible
              style={[index === 0 && styles.firstTime, isLast && styles.lastTime]}>
              <AppText variant="caption" style={styles.timeLabel}>
                {t(`logbook.field.${field}`)}
              </AppText>
              <AppText variant="captionStrong" testID={`flight-${field}`}>
                {value}
                <AppText variant="label" color="accent">
                  {formatDayOffset(flight[field], flight)}
                </AppText>
                {isLast && <AppText variant="label">{` ${unit}`}</AppText>}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  bar: { flexDirection: 'row', gap: 2 },
  phase: { minWidth: 8, height: 8, borderRadius: RADIUS.pill },
  times: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 6,
    marginTop: -4,
  },
  // The other cells would break inside a word or a time.
  firstTime: { flexShrink: 1 },
  lastTime: { alignItems: 'flex-end' },
  timeLabel: { fontSize: 12, lineHeight: 16 },
});
