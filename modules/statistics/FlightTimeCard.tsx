import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Axis } from '@/components/charts/axes';
import { BarChart } from '@/components/charts/BarChart';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/providers/FormatterContext';
import { useTheme } from '@/providers/ThemeContext';
import type { FlightTimeBucket } from '@/services/statistics/flightTimeSeries';
import type { EpochMs } from '@/types/time';

type Props = { unit: 'month' | 'year'; buckets: FlightTimeBucket[]; caption?: string };

export function FlightTimeCard({ unit, buckets, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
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

  const xAxis: Axis = {
    domain: [-0.5, buckets.length - 0.5],
    ticks: buckets.map(({ startsAt }, index) => ({
      value: index,
      label: formatStart(startsAt, 'month'),
    })),
  };

  return (
    <Card>
      <ChartHeader
        title={unit === 'month' ? t('statistics.hoursPerMonth') : t('statistics.hoursPerYear')}
      />
      {spokenValues.length === 0 ? (
        <AppText variant="caption">{t('statistics.noFlightTime')}</AppText>
      ) : (
        <BarChart
          bars={buckets.map(({ flightMin }, index) => ({ x: index, durationMin: flightMin }))}
          xAxis={xAxis}
          spacing={1}
          color={colors.accent}
          summary={t('statistics.hoursSummary', { values: spokenValues.join('; ') })}
          testID={`statistics-${unit}-chart`}
        />
      )}
      {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
    </Card>
  );
}
