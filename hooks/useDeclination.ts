import { useMemo } from 'react';

import { getDeclinationDeg } from '@/aviation/declination';
import { useServices } from '@/providers/ServicesContext';
import type { LatLon } from '@/types/geo';

/** Returns today's model declination at a fixed position. */
export function useDeclination({ lat, lon }: LatLon): number | null {
  const { clock } = useServices();
  return useMemo(() => getDeclinationDeg({ lat, lon }, clock.now()), [lat, lon, clock]);
}
