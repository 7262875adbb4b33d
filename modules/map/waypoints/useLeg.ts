import { getAngleDifference } from '@/aviation/angles';
import { computeEteMin, computeLeg } from '@/aviation/bearings';
import { getBearingTrueDeg } from '@/aviation/geodesy';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';
import type { Quantity } from '@/services/formatting/quantity';
import type { LatLon } from '@/types/geo';

type DisplayedLeg = {
  distance: Quantity;
  bearing: Quantity;
  ete: Quantity;
  /** Positive to the right of the track; `null` without a track. */
  relativeBearingDeg: number | null;
};

/** Returns the way from the ownship to `destination`, and re-renders the caller on every fix. */
export function useLeg(destination: LatLon): DisplayedLeg {
  const formatter = useFormatter();
  const fix = usePosition((state) => state.fix);
  const declinationDeg = usePosition((state) => state.declinationDeg);
  const leg = fix && computeLeg(fix, destination, declinationDeg);
  return {
    distance: formatter.formatDistance(leg?.distanceNm ?? null),
    bearing: formatter.formatBearing(leg?.courseMagneticDeg ?? null, 'magnetic'),
    ete: formatter.formatDuration(leg && computeEteMin(leg.distanceNm, fix.speedKt)),
    relativeBearingDeg:
      fix?.trackTrueDeg == null
        ? null
        : getAngleDifference(fix.trackTrueDeg, getBearingTrueDeg(fix, destination)),
  };
}
