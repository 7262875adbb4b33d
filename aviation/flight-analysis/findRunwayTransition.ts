import { MS_PER_HOUR } from '@/constants/time';

import { getDistanceNm } from '../geodesy';
import type { SegmentEnd } from './flightEvidence';
import { findTakeoffSpeedSample, type Sample } from './samples';
import { LANDING_SPEED_KT, MAX_STEP_MS, MIN_CLIMB_FT, TAKEOFF_SPEED_KT } from './thresholds';

/** Certainly in the air, whatever the noise and the slope of the runway. */
const AIRBORNE_HEIGHT_FT = 100;
const RUNWAY_HEIGHT_TOLERANCE_FT = 20;
/** The longest ground roll above `TAKEOFF_SPEED_KT`. */
const MAX_FAST_ROLL_MS = 25_000;

/** Returns the index of the last sample at runway height; `null` without an altitude profile. */
function findLastRunwayIndex({ site, samples }: SegmentEnd): number | null {
  const groundFt = site.altitudeFt;
  if (groundFt === null) return null;
  let runwayIndex = 0;
  for (const [index, { altMsl }] of samples.entries()) {
    if (altMsl === null) continue;
    if (altMsl - groundFt > AIRBORNE_HEIGHT_FT) return runwayIndex;
    if (altMsl - groundFt <= RUNWAY_HEIGHT_TOLERANCE_FT) runwayIndex = index;
  }
  return null;
}

/** Assumes a direct flight at the last known speed. The direction on the runway is unknown. */
function estimateWithinGap(ground: Sample, airborne: Sample): Sample {
  const gapMs = ground.t - airborne.t;
  const speedKt = Math.max(airborne.speedKt, TAKEOFF_SPEED_KT);
  const flyingMs = (getDistanceNm(ground, airborne) / speedKt) * MS_PER_HOUR;
  const t = airborne.t + Math.sign(gapMs) * Math.round(Math.min(flyingMs, Math.abs(gapMs)));
  return { ...ground, t, trackDeg: null };
}

/**
 * Returns the liftoff at a departure, or the touchdown at an arrival. The altitude gives the time,
 * within the limits that the speed sets, since the altitude of a phone can lag by half a minute.
 */
export function findRunwayTransition(end: SegmentEnd): Sample {
  const { site, samples } = end;
  // Into a strong wind, the aircraft is still slower than `LANDING_SPEED_KT` in the climb.
  const isRolling = ({ speedKt, altMsl }: Sample): boolean =>
    speedKt < LANDING_SPEED_KT &&
    (altMsl === null || site.altitudeFt === null || altMsl - site.altitudeFt < MIN_CLIMB_FT);
  const fastSample = findTakeoffSpeedSample(samples) ?? samples[0];
  const fastIndex = samples.indexOf(fastSample);
  let index = findLastRunwayIndex(end) ?? fastIndex;
  while (index > fastIndex && Math.abs(samples[index].t - fastSample.t) > MAX_FAST_ROLL_MS) index--;
  while (index < fastIndex && isRolling(samples[index])) index++;

  const slowIndex = Math.min(index, fastIndex) - 1;
  const isInGap =
    slowIndex >= 0 && Math.abs(samples[slowIndex + 1].t - samples[slowIndex].t) > MAX_STEP_MS;
  return isInGap ? estimateWithinGap(samples[slowIndex], samples[slowIndex + 1]) : samples[index];
}
