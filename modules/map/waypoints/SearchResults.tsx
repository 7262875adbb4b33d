import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/ui/DividedList';
import { LoadErrorView, LoadingView, StateView } from '@/components/ui/StateView';
import { useStorage } from '@/providers/ServicesContext';
import type { Waypoint } from '@/types/airport';

import { useSearchOrigin } from './useSearchOrigin';
import { type RowAction, type WaypointActions, WaypointRow } from './WaypointRow';
import { formatNavaidFrequency, formatNavaidType, joinDetails } from './waypointText';

const MAX_RESULT_COUNT = 20;

type Props = WaypointActions & { query: string; rowAction: RowAction };

function describeWaypoint(waypoint: Waypoint): string {
  return joinDetails(
    waypoint.kind === 'airport'
      ? [waypoint.airport.municipality, waypoint.airport.countryCode]
      : [formatNavaidType(waypoint.navaid), formatNavaidFrequency(waypoint.navaid).text]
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
          details={describeWaypoint(waypoint)}
          {...rowProps}
        />
      ))}
    </DividedList>
  );
}
