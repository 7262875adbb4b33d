import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/providers/FormatterContext';
import type { FlightTimeBucket } from '@/services/statistics/flightTimeSeries';
import type { EpochMs } from '@/types/time';

type Props = { unit: 'month' | 'year'; buckets: FlightTimeBucket[]; caption?: string };

export function FlightTimeCard({ unit, buckets, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();

  function formatStart(startsAt: EpochMs, monthStyle: 'month' | 'monthWithYear'): string {
    return unit === 'month'
      ? formatDate(startsAt, monthStyle)
      : moment.utc(startsAt).format('YYYY');
  }

  const spokenValues = buckets
    .filter(({ flightMin }) => flightMin > 0)
    .map(
      ({ startsAt, flightMin }) =>
        `${formatStart(startsAt, 'monthWithYear')}, ${formatDuration(flightMin).text}`
    );

  return (
    <Card>
      <ChartHeader
        title={unit === 'month' ? t('statistics.hoursPerMonth') : t('statistics.hoursPerYear')}
      />
      {spokenValues.length === 0 ? (
        <AppText variant="caption">{t('statistics.noFlightTime')}</AppText>
      ) : (
        <BarChart
          bars={buckets.map(({ startsAt, flightMin }) => ({
            label: formatStart(startsAt, 'month'),
            value: flightMin / 60,
          }))}
          valueUnit={t('common.duration.hourUnit')}
          summary={t('statistics.hoursSummary', { values: spokenValues.join('; ') })}
          testID={`statistics-${unit}-chart`}
        />
      )}
      {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
    </Card>
  );
}
