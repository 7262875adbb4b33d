import { toTrueBearing } from '@/aviation/declination';
import { getDestination } from '@/aviation/geodesy';
import type { PositionState } from '@/modules/position/positionStore';
import type { LatLon } from '@/types/geo';
import type { Fix } from '@/types/position';

const TRACK_VECTOR_MIN = 5;
/** Keeps the handset's compass noise from redrawing the map. */
const COMPASS_STEP_DEG = 5;

/** The direction of the ownship: its last track, or the compass while it is slow. */
export function selectOwnshipTrueDeg(state: PositionState): number | null {
  const { lastFix, compassHeadingMagneticDeg, declinationDeg } = state;
  if (lastFix?.trackTrueDeg != null) return lastFix.trackTrueDeg;
  const compassTrueDeg = toTrueBearing(compassHeadingMagneticDeg, declinationDeg);
  if (compassTrueDeg === null) return null;
  return Math.round(compassTrueDeg / COMPASS_STEP_DEG) * COMPASS_STEP_DEG;
}

/** Returns the line that the aircraft flies in the next five minutes; `null` without a track. */
export function buildTrackVector({ lat, lon, speedKt, trackTrueDeg }: Fix): LatLon[] | null {
  if (speedKt === null || trackTrueDeg === null) return null;
  const start = { lat, lon };
  return [start, getDestination(start, trackTrueDeg, (speedKt * TRACK_VECTOR_MIN) / 60)];
}
