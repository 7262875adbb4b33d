import type { EpochMs } from '@/types/time';

import { getDistanceNm } from '../geodesy';
import type { AirfieldIndex } from './airfields';
import { getDurationMs, type Sample } from './samples';
import { findMinimumBy, findRuns, sliceRange, splitBetween } from './series';
import { MAX_STEP_MS, MIN_PARKED_DURATION_MS, MOVEMENT_SPEED_KT } from './thresholds';

/** Walking stays below this, and position noise exceeds it only for a few seconds. */
const TAXI_SPEED_KT = 5;
const MIN_TAXI_SPEED_DURATION_MS = 5_000;
/** Movement farther than this from the runways, or from the strip, is driving. */
const MAX_TAXI_DISTANCE_NM = 1;

type Pause = { start: EpochMs; durationMs: number };

function findMovements(samples: Sample[]): Sample[][] {
  return splitBetween(samples, (previous, next) => Math.abs(next.t - previous.t) > MAX_STEP_MS)
    .flatMap((part) =>
      findRuns(part, ({ speedKt }) => speedKt > MOVEMENT_SPEED_KT).map((run) =>
        sliceRange(part, run)
      )
    )
    .filter((movement) =>
      findRuns(movement, ({ speedKt }) => speedKt > TAXI_SPEED_KT).some(
        (run) => getDurationMs(sliceRange(movement, run)) >= MIN_TAXI_SPEED_DURATION_MS
      )
    );
}

/**
 * Follows the taxi from `runway` to the parking position, and returns the time of arrival there.
 * `groundSamples` lead away from `runway`: forwards in time from a touchdown for block on, and
 * backwards from a liftoff for block off. `isParked` is false when they run out first.
 */
export function findTaxiLimit(
  runway: Sample,
  groundSamples: Sample[],
  airfields: AirfieldIndex
): { time: EpochMs; isParked: boolean } {
  const airport = airfields.findAirport(runway);
  const isOnAirfield = (sample: Sample): boolean =>
    getDistanceNm(runway, sample) <= MAX_TAXI_DISTANCE_NM ||
    (airport !== null && airfields.findAirport(sample, MAX_TAXI_DISTANCE_NM) === airport);

  const pauses: Pause[] = [];
  let time = runway.t;
  for (const movement of findMovements(groundSamples)) {
    const pause = { start: time, durationMs: Math.abs(movement[0].t - time) };
    if (pause.durationMs >= MIN_PARKED_DURATION_MS) return { time, isParked: true };
    pauses.push(pause);
    if (!movement.every(isOnAirfield)) {
      // The pilot changed between aircraft and car during the longest pause.
      return { time: findMinimumBy(pauses, ({ durationMs }) => -durationMs).start, isParked: true };
    }
    time = movement[movement.length - 1].t;
  }
  const lastTime = groundSamples.at(-1)?.t ?? time;
  return { time, isParked: Math.abs(lastTime - time) >= MIN_PARKED_DURATION_MS };
}
