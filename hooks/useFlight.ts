import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useStorage } from '@/providers/ServicesContext';
import type { Flight } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

/** Every query whose key starts with this is refetched when the logbook changes. */
export const LOGBOOK_QUERY_KEY = 'logbook';

export function useFlight(flightId: string): UseQueryResult<Flight | null> {
  const { logbook } = useStorage();
  return useQuery({
    queryKey: [LOGBOOK_QUERY_KEY, 'flight', flightId],
    queryFn: () => logbook.getFlight(flightId),
  });
}

/** A stored track never changes, so a change to the logbook does not read it again. */
export function useTrack(flightId: string): UseQueryResult<TrackPoint[]> {
  const { logbook } = useStorage();
  return useQuery({ queryKey: ['track', flightId], queryFn: () => logbook.getTrack(flightId) });
}
