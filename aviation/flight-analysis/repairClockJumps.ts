import { MS_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';
import type { TrackPoint } from '@/types/track';

import { getDistanceNm } from '../geodesy';
import { MAX_STEP_MS, TAKEOFF_SPEED_KT } from './thresholds';
import { mapInSteps, type Steps } from '../steps';

const MIN_CLOCK_JUMP_MS = MS_PER_MINUTE;
/** How far the position may move on during a clock jump, beyond two ordinary steps. */
const POSITION_TOLERANCE_NM = 0.02;

function isOrdinaryStep(from: TrackPoint, to: TrackPoint): boolean {
  return to.t > from.t && to.t - from.t <= MAX_STEP_MS;
}

function isFlyingStep(from: TrackPoint, to: TrackPoint): boolean {
  return (getDistanceNm(from, to) / (to.t - from.t)) * MS_PER_HOUR > TAKEOFF_SPEED_KT;
}

/** In a clock jump the time leaps between `index - 1` and `index` while the position continues. */
function isClockJump(points: TrackPoint[], index: number): boolean {
  const jumpMs = points[index].t - points[index - 1].t;
  if (Math.abs(jumpMs) < MIN_CLOCK_JUMP_MS || index < 2 || index === points.length - 1) {
    return false;
  }
  const [earlier, before, after, later] = points.slice(index - 2, index + 2);
  if (!isOrdinaryStep(earlier, before) || !isOrdinaryStep(after, later)) return false;

  const stepNm = getDistanceNm(earlier, before);
  if (getDistanceNm(before, after) > 2 * stepNm + POSITION_TOLERANCE_NM) return false;

  // One fast step can be the position noise of a parked receiver, so both sides must be fast.
  const isFlying = isFlyingStep(earlier, before) && isFlyingStep(after, later);
  // On the ground, a leap forward is a pause and a leap to before the start is an older recording.
  return isFlying || (jumpMs < 0 && after.t > points[0].t);
}

/** Shifts the points after each clock jump, so that they continue the time before it. */
export function repairClockJumps(points: TrackPoint[]): Steps<TrackPoint[]> {
  let offsetMs = 0;
  return mapInSteps(points, (point, index) => {
    if (index > 0 && isClockJump(points, index)) {
      const stepMs = points[index - 1].t - points[index - 2].t;
      offsetMs += points[index - 1].t + stepMs - point.t;
    }
    return offsetMs === 0 ? point : { ...point, t: point.t + offsetMs };
  });
}
