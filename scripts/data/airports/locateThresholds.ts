import { getBearingTrueDeg, getDestination, getDistanceNm } from '@/aviation/geodesy';
import { interpolate } from '@/aviation/math';
import { FEET_PER_NM } from '@/aviation/units';
import type { LatLon } from '@/types/geo';

import { roundPosition } from './rounding';
import type { SourceRunway } from './SourceRunway';

export type Threshold = LatLon & { courseTrueDeg: number; elevationFt: number | null };

const MAX_DISTANCE_FROM_AIRPORT_NM = 5;
/** Ends whose distance differs from the stated length by more than this factor are misplaced. */
const MAX_LENGTH_FACTOR = 2;

/**
 * Returns how far each end's coordinates lie before its threshold. Some coordinates are already
 * displaced, which shows as a distance between the ends that falls short of the length.
 */
function getShiftsFt({ lengthFt, ends }: SourceRunway, distanceFt: number): number[] {
  const [firstFt, secondFt] = ends.map(({ displacementFt }) => displacementFt);
  if (!lengthFt) return [firstFt, secondFt];
  const landingSpanFt = lengthFt - firstFt - secondFt;
  const getErrorFt = (shiftsFt: number[]): number =>
    Math.abs(distanceFt - shiftsFt[0] - shiftsFt[1] - landingSpanFt);
  const candidates = [
    [firstFt, secondFt],
    [0, 0],
    [firstFt, 0],
    [0, secondFt],
  ];
  return candidates.sort((a, b) => getErrorFt(a) - getErrorFt(b))[0];
}

/** Returns the landing threshold of each end; `null` without two plausible end positions. */
export function locateThresholds(runway: SourceRunway, airport: LatLon): Threshold[] | null {
  const positions = runway.ends.flatMap(({ position }) => position ?? []);
  if (positions.length !== 2) return null;
  const distanceFt = getDistanceNm(positions[0], positions[1]) * FEET_PER_NM;
  const lengthRatio = distanceFt / (runway.lengthFt || distanceFt);
  const isPlausible =
    lengthRatio >= 1 / MAX_LENGTH_FACTOR &&
    lengthRatio <= MAX_LENGTH_FACTOR &&
    positions.every((position) => getDistanceNm(position, airport) <= MAX_DISTANCE_FROM_AIRPORT_NM);
  if (!isPlausible) return null;

  const shiftsFt = getShiftsFt(runway, distanceFt);
  return runway.ends.map((end, index) => {
    const courseTrueDeg = getBearingTrueDeg(positions[index], positions[1 - index]);
    const shiftFt = shiftsFt[index];
    const oppositeElevationFt = runway.ends[1 - index].elevationFt;
    const slopeElevationFt =
      end.elevationFt === null || oppositeElevationFt === null
        ? end.elevationFt
        : interpolate(end.elevationFt, oppositeElevationFt, shiftFt / distanceFt);
    return {
      ...roundPosition(getDestination(positions[index], courseTrueDeg, shiftFt / FEET_PER_NM)),
      courseTrueDeg,
      elevationFt: end.displacedElevationFt ?? slopeElevationFt,
    };
  });
}
