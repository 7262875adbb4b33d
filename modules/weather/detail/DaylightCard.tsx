import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSunTimes, SUN_EVENTS } from '@/aviation/sunTimes';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { MS_PER_DAY } from '@/constants/time';
import { useFormatter } from '@/providers/FormatterContext';
import type { LatLon } from '@/types/geo';
import type { EpochMs } from '@/types/time';

type Props = { position: LatLon; now: EpochMs };

/** Today and tomorrow. The dates are those at the airport, where a day may span two UTC dates. */
export function DaylightCard({ position, now }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const solarOffsetMs = (position.lon / 360) * MS_PER_DAY;
  const days = [now, now + MS_PER_DAY].map((time) => ({
    date: formatter.formatDate(time + solarOffsetMs, 'day'),
    times: getSunTimes(position, time),
  }));
  return (
    <Card style={styles.card} testID="daylight-card">
      <AppText variant="heading" role="heading">
        {t('weather.sun.title')}
      </AppText>
      <DividedList>
        <View style={styles.row} aria-hidden>
          <AppText variant="label" style={styles.label}>
            {formatter.formatTime(now).unit}
          </AppText>
          {days.map(({ date }) => (
            <AppText key={date} variant="label" style={styles.time}>
              {date}
            </AppText>
          ))}
        </View>
        {SUN_EVENTS.map((event) => (
          <View key={event} style={styles.row}>
            <AppText variant="caption" style={styles.label}>
              {t(`weather.sun.${event}`)}
            </AppText>
            {days.map(({ date, times }) => (
              <AppText
                key={date}
                variant="captionStrong"
                accessibilityLabel={`${date}: ${formatter.formatTime(times[event]).text}`}
                style={styles.time}>
                {formatter.formatTime(times[event]).value}
              </AppText>
            ))}
          </View>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 9 },
  label: { flex: 1 },
  time: { width: '27%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
