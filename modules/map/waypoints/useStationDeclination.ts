import { useMemo } from 'react';

import { getDeclinationDeg } from '@/aviation/declination';
import { useServices } from '@/providers/ServicesContext';
import type { LatLon } from '@/types/geo';

/** Returns today's model declination at an airport or a navaid. */
export function useStationDeclination(station: LatLon): number | null {
  const { clock } = useServices();
  return useMemo(() => getDeclinationDeg(station, clock.now()), [station, clock]);
}
