import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createRequiredContext } from '@/providers/createRequiredContext';
import { useServices } from '@/providers/ServicesContext';
import type { FlightHealth, FlightReadings } from '@/services/health/FlightHealth';
import type { HealthAccess } from '@/services/health/HealthSource';
import { getReadingWindow } from '@/services/health/readingWindow';
import type { Flight } from '@/types/flight';

/** Invalidating this key asks the hub again for the access and the readings. */
export const HEALTH_QUERY_KEY = 'health';

const [FlightHealthProvider, useFlightHealth] = createRequiredContext<FlightHealth>('FlightHealth');

export { FlightHealthProvider };

export function useHealthAccess(): UseQueryResult<HealthAccess> {
  const { health } = useServices();
  return useQuery({ queryKey: [HEALTH_QUERY_KEY, 'access'], queryFn: () => health.getAccess() });
}

/** Reads the hub each time that the flight is opened or its times change. */
export function useFlightReadings(flight: Flight): UseQueryResult<FlightReadings> {
  const flightHealth = useFlightHealth();
  return useQuery({
    queryKey: [HEALTH_QUERY_KEY, 'readings', flight.id, getReadingWindow(flight)],
    queryFn: () => flightHealth.refreshReadings(flight),
    staleTime: 0,
  });
}
