import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DividedList } from '@/components/ui/DividedList';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import { useStorage } from '@/providers/ServicesContext';

import { AirportDetails } from './AirportDetails';
import { RunwayFilter } from './RunwayFilter';
import { NEAREST_COUNT, selectNearest } from './runwayMinimum';
import { useSearchOrigin } from './useSearchOrigin';
import { type RowAction, type WaypointActions, WaypointRow } from './WaypointRow';
import { useMapLayers } from '../mapLayersStore';

/** Fills the list even where four of five airports are too short. */
const CANDIDATE_COUNT = 5 * NEAREST_COUNT;

type Props = WaypointActions & { rowAction: RowAction };

export function NearestList(rowProps: Props): ReactElement {
  const { aviation } = useStorage();
  const origin = useSearchOrigin();
  const minRunwayM = useMapLayers((state) => state.minRunwayM);
  const [includesShorter, setIncludesShorter] = useState(false);
  const candidates = useQuery({
    queryKey: ['nearestAirports', origin.lat, origin.lon],
    async queryFn() {
      const summaries = await aviation.findNearestAirports(origin, CANDIDATE_COUNT);
      return aviation.getAirports(summaries.map(({ ident }) => ident));
    },
    placeholderData: keepPreviousData,
  });

  if (candidates.isPending) return <LoadingView />;
  if (candidates.isError) return <LoadErrorView onRetry={candidates.refetch} />;
  const { airports, shorterCount } = selectNearest(candidates.data, minRunwayM, includesShorter);
  return (
    <View>
      <RunwayFilter
        shorterCount={shorterCount}
        includesShorter={includesShorter}
        onToggleShorter={() => setIncludesShorter(!includesShorter)}
      />
      <DividedList>
        {airports.map((airport) => (
          <WaypointRow key={airport.ident} waypoint={{ kind: 'airport', airport }} {...rowProps}>
            <AirportDetails airport={airport} />
          </WaypointRow>
        ))}
      </DividedList>
    </View>
  );
}
