import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createScenery, type Route, type Scenery } from '@/aviation/perspective/scenery';
import { usePosition } from '@/modules/position/positionStore';
import { useStorage } from '@/providers/ServicesContext';
import type { LatLon } from '@/types/geo';

const NEARBY_AIRPORT_COUNT = 12;

/** Rebuilds only when the route or `origin` changes. A failed read leaves out the airports. */
export function useScenery({ lat, lon }: LatLon, route: Route): Scenery {
  const { aviation } = useStorage();
  const declinationDeg = usePosition((state) =>
    state.declinationDeg === null ? null : Math.round(state.declinationDeg * 10) / 10
  );
  const { data: airports } = useQuery({
    queryKey: ['sceneryAirports', lat, lon],
    queryFn: async () => {
      const nearest = await aviation.findNearestAirports({ lat, lon }, NEARBY_AIRPORT_COUNT);
      return aviation.getAirports(nearest.map(({ ident }) => ident));
    },
    placeholderData: keepPreviousData,
  });
  return useMemo(
    () => createScenery({ lat, lon }, route, airports ?? [], declinationDeg),
    [lat, lon, route, airports, declinationDeg]
  );
}
