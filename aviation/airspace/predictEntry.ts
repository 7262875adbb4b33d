import type { AirspaceDefinition } from '@/types/airspace';
import type { LatLon } from '@/types/geo';

import { normalizeSignedAngle } from '../angles';
import { interpolate } from '../math';
import { getPossibleAltitudeRange } from './limits';
import { containsPosition, findCrossingFractions } from './rings';

/** A straight flight at a constant rate of climb. */
export type PredictedPath = {
  from: LatLon;
  to: LatLon;
  /** Above MSL, at `from`. */
  altitudeFt: number | null;
  altitudeChangeFt: number;
};

type Interval = { start: number; end: number };

/** Returns the fractions of the path between which it may be within the vertical limits. */
function getVerticalInterval(airspace: AirspaceDefinition, path: PredictedPath): Interval | null {
  const { altitudeFt, altitudeChangeFt } = path;
  if (altitudeFt === null) return { start: 0, end: 1 };
  const { lowestFt, highestFt } = getPossibleAltitudeRange(airspace);
  if (altitudeChangeFt === 0) {
    return altitudeFt >= lowestFt && altitudeFt <= highestFt ? { start: 0, end: 1 } : null;
  }
  const floorFraction = (lowestFt - altitudeFt) / altitudeChangeFt;
  const ceilingFraction = (highestFt - altitudeFt) / altitudeChangeFt;
  const start = Math.max(0, Math.min(floorFraction, ceilingFraction));
  const end = Math.min(1, Math.max(floorFraction, ceilingFraction));
  return start <= end ? { start, end } : null;
}

function getPathPosition({ from, to }: PredictedPath, fraction: number): LatLon {
  return {
    lat: interpolate(from.lat, to.lat, fraction),
    lon: from.lon + normalizeSignedAngle(to.lon - from.lon) * fraction,
  };
}

/** Returns the fraction of `path` at which it first may be inside `airspace`, or `null`. */
export function predictEntryFraction(
  airspace: AirspaceDefinition,
  path: PredictedPath
): number | null {
  const vertical = getVerticalInterval(airspace, path);
  if (!vertical) return null;

  // Between two crossings the path is wholly inside or wholly outside the boundary.
  const fractions = [0, ...findCrossingFractions(airspace, path.from, path.to), 1];
  for (let index = 1; index < fractions.length; index++) {
    const start = Math.max(fractions[index - 1], vertical.start);
    const end = Math.min(fractions[index], vertical.end);
    if (start < end && containsPosition(airspace, getPathPosition(path, (start + end) / 2))) {
      return start;
    }
  }
  return null;
}
