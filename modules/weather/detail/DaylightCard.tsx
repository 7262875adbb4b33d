import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSunTimes, SUN_EVENTS } from '@/aviation/sunTimes';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { useFormatter } from '@/providers/FormatterContext';
import type { LatLon } from '@/types/geo';
import type { EpochMs } from '@/types/time';

import { FactRow } from './FactRow';
import { HeaderRow } from '../HeaderRow';

type Props = { position: LatLon; now: EpochMs };

export function DaylightCard({ position, now }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const times = getSunTimes(position, now);
  return (
    <Card style={styles.card} testID="daylight-card">
      <HeaderRow
        trailing={
          <AppText variant="caption">{formatter.formatDate(times.sunrise ?? now, 'day')}</AppText>
        }>
        <AppText variant="heading" role="heading">
          {t('weather.sun.title')}
        </AppText>
      </HeaderRow>
      <DividedList>
        {SUN_EVENTS.map((event) => (
          <FactRow
            key={event}
            label={t(`weather.sun.${event}`)}
            value={formatter.formatTime(times[event]).text}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});
