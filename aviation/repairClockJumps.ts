import { MS_PER_MINUTE, MS_PER_SECOND } from '@/constants/time';
import type { TrackPoint } from '@/types/track';

import { getDistanceNm } from './geodesy';

const MIN_JUMP_MS = MS_PER_MINUTE;
/** More than a light aeroplane covers between two consecutive fixes. */
const MAX_STEP_NM = 0.1;
/** At this speed a minute cannot pass within `MAX_STEP_NM`. */
const MIN_MOVING_SPEED_KT = 30;

function isClockJump(earlier: TrackPoint, later: TrackPoint): boolean {
  const intervalMs = later.t - earlier.t;
  if (Math.abs(intervalMs) < MIN_JUMP_MS || getDistanceNm(earlier, later) > MAX_STEP_NM) {
    return false;
  }
  const isMoving = Math.min(earlier.speedKt ?? 0, later.speedKt ?? 0) >= MIN_MOVING_SPEED_KT;
  return intervalMs < 0 || isMoving;
}

/**
 * Takes points in their order of arrival, and redates those before each change of the device's
 * clock. A clock is changed to correct it, so the latest times are the ones to keep.
 */
export function repairClockJumps(points: TrackPoint[]): TrackPoint[] {
  const repairedPoints = points.slice();
  let offsetMs = 0;
  for (let index = points.length - 2; index >= 0; index--) {
    const point = points[index];
    const nextPoint = points[index + 1];
    if (isClockJump(point, nextPoint)) offsetMs += nextPoint.t - MS_PER_SECOND - point.t;
    if (offsetMs !== 0) repairedPoints[index] = { ...point, t: point.t + offsetMs };
  }
  return repairedPoints;
}
