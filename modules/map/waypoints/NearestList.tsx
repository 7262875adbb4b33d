import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/ui/DividedList';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import { useStorage } from '@/providers/ServicesContext';
import type { Airport } from '@/types/airport';

import { useRunwayText } from './useRunwayText';
import { useSearchOrigin } from './useSearchOrigin';
import { type RowAction, type WaypointActions, WaypointRow } from './WaypointRow';
import { formatComFrequency, joinDetails } from './waypointText';

const AIRPORT_COUNT = 20;

type Props = WaypointActions & { rowAction: RowAction };

export function NearestList(rowProps: Props): ReactElement {
  const { aviation } = useStorage();
  const { t } = useTranslation();
  const formatRunway = useRunwayText();
  const origin = useSearchOrigin();
  const airports = useQuery({
    queryKey: ['nearestAirports', origin.lat, origin.lon],
    async queryFn() {
      const summaries = await aviation.findNearestAirports(origin, AIRPORT_COUNT);
      return aviation.getAirports(summaries.map(({ ident }) => ident));
    },
    placeholderData: keepPreviousData,
  });

  function describeAirport({ runways, freqs }: Airport): string {
    // The repository lists the longest runway and the frequency to call first.
    const runway = runways.at(0);
    const frequency = freqs.at(0);
    return joinDetails([
      runway ? formatRunway(runway) : t('navigation.nearest.noRunway'),
      frequency ? `${frequency.type}\u00A0${formatComFrequency(frequency)}` : null,
    ]);
  }

  if (airports.isPending) return <LoadingView />;
  if (airports.isError) return <LoadErrorView onRetry={airports.refetch} />;
  return (
    <DividedList>
      {airports.data.map((airport) => (
        <WaypointRow
          key={airport.ident}
          waypoint={{ kind: 'airport', airport }}
          details={describeAirport(airport)}
          {...rowProps}
        />
      ))}
    </DividedList>
  );
}
