import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DividedList } from '@/components/ui/DividedList';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import { useFormatter } from '@/providers/FormatterContext';
import { useStorage } from '@/providers/ServicesContext';
import type { Airport } from '@/types/airport';

import { findContactFrequency } from './findContactFrequency';
import { useSearchOrigin } from './useSearchOrigin';
import { type RowAction, type WaypointActions, WaypointRow } from './WaypointRow';
import { formatComFrequency, joinDetails } from './waypointText';

const AIRPORT_COUNT = 12;

type Props = WaypointActions & { rowAction: RowAction };

export function NearestList(rowProps: Props): ReactElement {
  const { aviation } = useStorage();
  const formatter = useFormatter();
  const origin = useSearchOrigin();
  const airports = useQuery({
    queryKey: ['nearestAirports', origin.lat, origin.lon],
    async queryFn() {
      const summaries = await aviation.findNearestAirports(origin, AIRPORT_COUNT);
      return aviation.getAirports(summaries.map(({ ident }) => ident));
    },
    placeholderData: keepPreviousData,
  });

  function describeAirport({ longestRunwayM, freqs }: Airport): string {
    const frequency = findContactFrequency(freqs);
    return joinDetails([
      formatter.formatRunwayLength(longestRunwayM).text,
      frequency && `${frequency.type} ${formatComFrequency(frequency)}`,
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
