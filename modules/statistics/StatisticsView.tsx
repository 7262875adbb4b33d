import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import { RECENT_DAY_COUNT } from '@/services/logbook/countedFlights';
import { type Period, PERIODS } from '@/services/statistics/periods';

import { AirportsCard } from './AirportsCard';
import { ExtremesCard } from './ExtremesCard';
import { FlightTimeCard } from './FlightTimeCard';
import { FuelCard } from './FuelCard';
import { PeriodTotalsCard } from './PeriodTotalsCard';
import { RecentMovementsCard } from './RecentMovementsCard';
import { SpeedProfileCard } from './SpeedProfileCard';
import { useStatistics } from './useStatistics';

type Props = { onOpenFlight(flightId: string): void };

export function StatisticsView({ onOpenFlight }: Props): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('all');
  const { data: statistics, isError, refetch } = useStatistics(period);

  if (isError) return <LoadErrorView onRetry={refetch} />;
  if (!statistics) return <LoadingView />;

  const { totals, recentTotals, extremes, fuelSums, months, years, airports } = statistics;
  return (
    <ScrollContent testID="statistics">
      <SegmentedControl<Period>
        label={t('statistics.period.label')}
        options={PERIODS.map((value) => ({
          value,
          label: t(`statistics.period.${value}`, { days: RECENT_DAY_COUNT }),
        }))}
        value={period}
        onChange={setPeriod}
        testID="statistics-period"
      />
      <PeriodTotalsCard totals={totals} />
      {totals.flightCount === 0 && (
        <Notice
          tone="accent"
          icon="airplane-outline"
          title={t('statistics.emptyTitle')}
          message={t('statistics.emptyMessage')}
          testID="statistics-empty"
        />
      )}
      <RecentMovementsCard totals={recentTotals} />
      <FlightTimeCard
        unit="month"
        buckets={months}
        caption={years.length > 0 ? t('statistics.lastTwelveMonths') : undefined}
      />
      {years.length > 0 && <FlightTimeCard unit="year" buckets={years} />}
      <SpeedProfileCard speedBandSeconds={totals.speedBandSeconds} />
      <ExtremesCard extremes={extremes} onOpenFlight={onOpenFlight} />
      <AirportsCard airports={airports} />
      <FuelCard fuelSums={fuelSums} />
    </ScrollContent>
  );
}
