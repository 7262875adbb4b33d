import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import type { Period } from '@/services/statistics/periods';

import { AirportsCard } from './AirportsCard';
import { ExtremesCard } from './ExtremesCard';
import { FlightTimeCard } from './FlightTimeCard';
import { FuelCard } from './FuelCard';
import { PeriodPicker } from './PeriodPicker';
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

  const { totals, recentMovements, extremes, fuelSums, months, years, airports } = statistics;
  return (
    <ScrollContent testID="statistics">
      <PeriodPicker period={period} onChange={setPeriod} />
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
      <RecentMovementsCard movements={recentMovements} />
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
