import { computeLeg } from '@/aviation/bearings';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';
import type { Quantity } from '@/services/formatting/quantity';
import type { LatLon } from '@/types/geo';

/** Returns the way from the ownship to `destination`, and re-renders the caller on every fix. */
export function useLeg(destination: LatLon): { distance: Quantity; bearing: Quantity } {
  const formatter = useFormatter();
  const fix = usePosition((state) => state.fix);
  const declinationDeg = usePosition((state) => state.declinationDeg);
  const leg = fix && computeLeg(fix, destination, declinationDeg);
  return {
    distance: formatter.formatDistance(leg?.distanceNm ?? null),
    bearing: formatter.formatBearing(leg?.courseMagneticDeg ?? null, 'magnetic'),
  };
}
