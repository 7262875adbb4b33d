import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { DividedList } from '@/components/ui/DividedList';
import { LoadErrorView, LoadingView, StateView } from '@/components/ui/StateView';
import { useFormatter } from '@/providers/FormatterContext';
import { useStorage } from '@/providers/ServicesContext';
import type { Waypoint } from '@/types/airport';

import { useSearchOrigin } from './useSearchOrigin';
import { type RowAction, type WaypointActions, WaypointRow } from './WaypointRow';
import { KeyFact } from './WaypointSummary';
import { formatNavaidFrequency, formatNavaidType, joinDetails } from './waypointText';

const MAX_RESULT_COUNT = 20;

type Props = WaypointActions & { query: string; rowAction: RowAction };

function WaypointDetails({ waypoint }: { waypoint: Waypoint }): ReactElement {
  const { formatRunwayLength } = useFormatter();
  if (waypoint.kind === 'navaid') {
    const { navaid } = waypoint;
    return (
      <>
        <KeyFact>{formatNavaidFrequency(navaid).text}</KeyFact>
        <AppText variant="caption">{formatNavaidType(navaid)}</AppText>
      </>
    );
  }
  const { longestRunwayM, municipality, countryCode } = waypoint.airport;
  return (
    <>
      {longestRunwayM !== null && <KeyFact>{formatRunwayLength(longestRunwayM).text}</KeyFact>}
      <AppText variant="caption">{joinDetails([municipality, countryCode])}</AppText>
    </>
  );
}

export function SearchResults({ query, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { aviation } = useStorage();
  const origin = useSearchOrigin();
  const results = useQuery({
    queryKey: ['waypointSearch', query, origin.lat, origin.lon],
    queryFn: () => aviation.searchWaypoints(query, origin, MAX_RESULT_COUNT),
    placeholderData: keepPreviousData,
  });

  if (results.isPending) return <LoadingView />;
  if (results.isError) return <LoadErrorView onRetry={results.refetch} />;
  if (results.data.length === 0) {
    return (
      <StateView
        icon="search"
        title={t('navigation.search.emptyTitle')}
        message={t('navigation.search.emptyMessage')}
        testID="search-empty"
      />
    );
  }
  return (
    <DividedList>
      {results.data.map((waypoint) => (
        <WaypointRow
          key={waypoint.kind === 'airport' ? waypoint.airport.ident : `#${waypoint.navaid.id}`}
          waypoint={waypoint}
          {...rowProps}>
          <WaypointDetails waypoint={waypoint} />
        </WaypointRow>
      ))}
    </DividedList>
  );
}
