import { MS_PER_MINUTE } from '@/constants/time';
import type { TrackPoint } from '@/types/track';

import { filterInSteps, forEachInSteps, mapInSteps, type Steps } from '../steps';
import { splitBetweenInSteps } from './series';
import { MAX_OUTLIER_COUNT } from './thresholds';

/** Faster than a spin. */
const MAX_VERTICAL_SPEED_FPM = 10_000;
/** Altitude noise, which at a high sampling rate would imply any vertical speed. */
const ALTITUDE_NOISE_FT = 100;

type PointWithAltitude = TrackPoint & { altMsl: number };

function hasAltitude(point: TrackPoint): point is PointWithAltitude {
  return point.altMsl !== null;
}

function isAltitudeJump(from: PointWithAltitude, to: PointWithAltitude): boolean {
  const reachableFt = (MAX_VERTICAL_SPEED_FPM * (to.t - from.t)) / MS_PER_MINUTE;
  return Math.abs(to.altMsl - from.altMsl) > reachableFt + ALTITUDE_NOISE_FT;
}

/**
 * Sets `altMsl` to `null` in spikes, and in the runs of 0 that loggers write without a 3D fix.
 * Either would look like a descent to a runway.
 */
export function* removeAltitudeDropouts(points: TrackPoint[]): Steps<TrackPoint[]> {
  const pointsWithAltitude = yield* filterInSteps(points, hasAltitude);
  const groups = yield* splitBetweenInSteps(pointsWithAltitude, isAltitudeJump);
  const dropouts = new Set<TrackPoint>();
  for (const group of groups) {
    const isSpike = groups.length > 1 && group.length <= MAX_OUTLIER_COUNT;
    if (isSpike || group.every(({ altMsl }) => altMsl === 0)) {
      yield* forEachInSteps(group, (point) => dropouts.add(point));
    }
  }
  if (dropouts.size === 0) return points;
  return yield* mapInSteps(points, (point) =>
    dropouts.has(point) ? { ...point, altMsl: null } : point
  );
}
