import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

import { getAngleDifference } from '../angles';
import { filterInSteps, mapInSteps, type Steps } from '../steps';
import { getMovingMedians } from './series';
import { TAKEOFF_SPEED_DURATION_MS, TAKEOFF_SPEED_KT } from './thresholds';

/** A track point with smoothed altitude and speed: what the detectors work on. */
export type Sample = TrackPoint & { speedKt: number };

/** Bounds the size of every time window, whatever the sampling rate of the source. */
const MIN_SAMPLE_STEP_MS = 500;
/** Long enough for a median to remove spikes, short enough to keep a touch-and-go's speed dip. */
const SMOOTHING_HALF_WINDOW_MS = 2_500;

/** Returns the points from `from` to `to`, both included, by binary search. */
export function sliceByTime<Point extends TrackPoint>(
  points: Point[],
  from: EpochMs,
  to: EpochMs
): Point[] {
  const countWhile = (predicate: (time: EpochMs) => boolean): number => {
    let low = 0;
    let high = points.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (predicate(points[middle].t)) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  return points.slice(
    countWhile((time) => time < from),
    countWhile((time) => time <= to)
  );
}

/** Works in either time direction. */
export function getDurationMs(points: TrackPoint[]): number {
  return points.length === 0 ? 0 : Math.abs(points[points.length - 1].t - points[0].t);
}

export function getAltitudes(points: TrackPoint[]): number[] {
  return points.map(({ altMsl }) => altMsl).filter((altMsl) => altMsl !== null);
}

export function getSpeeds(points: TrackPoint[]): number[] {
  return points.map(({ speedKt }) => speedKt).filter((speedKt) => speedKt !== null);
}

/** Returns the range of the accumulated turn, which an orbit the other way does not cancel. */
export function getTurnRangeDeg(samples: Sample[]): number {
  const tracksDeg = samples.map(({ trackDeg }) => trackDeg).filter((track) => track !== null);
  let turnDeg = 0;
  let minTurnDeg = 0;
  let maxTurnDeg = 0;
  for (let index = 1; index < tracksDeg.length; index++) {
    turnDeg += getAngleDifference(tracksDeg[index - 1], tracksDeg[index]);
    minTurnDeg = Math.min(minTurnDeg, turnDeg);
    maxTurnDeg = Math.max(maxTurnDeg, turnDeg);
  }
  return maxTurnDeg - minTurnDeg;
}

/** Returns the first sample of the first run at takeoff speed. Works in either time direction. */
export function findTakeoffSpeedSample(samples: Sample[]): Sample | null {
  let runStart: Sample | null = null;
  for (const sample of samples) {
    runStart = sample.speedKt > TAKEOFF_SPEED_KT ? (runStart ?? sample) : null;
    if (runStart && Math.abs(sample.t - runStart.t) >= TAKEOFF_SPEED_DURATION_MS) return runStart;
  }
  return null;
}

/** `points` come from `cleanTrack`. */
export function* createSamples(points: TrackPoint[]): Steps<Sample[]> {
  const times: EpochMs[] = [];
  const spacedPoints = yield* filterInSteps(points, ({ t }) => {
    const isSpaced = times.length === 0 || t - times[times.length - 1] >= MIN_SAMPLE_STEP_MS;
    if (isSpaced) times.push(t);
    return isSpaced;
  });
  function* smoothField(field: 'altMsl' | 'speedKt'): Steps<(number | null)[]> {
    const values = yield* mapInSteps(spacedPoints, (point) => point[field]);
    return yield* getMovingMedians(times, values, SMOOTHING_HALF_WINDOW_MS);
  }
  const altitudesFt = yield* smoothField('altMsl');
  const speedsKt = yield* smoothField('speedKt');
  let speedKt = 0;
  return yield* mapInSteps(spacedPoints, ({ t, lat, lon, groundElev, trackDeg }, index) => {
    // Across a position jump no speed can be derived. Taken as 0, it would be a standstill.
    speedKt = speedsKt[index] ?? speedKt;
    return { t, lat, lon, altMsl: altitudesFt[index], groundElev, speedKt, trackDeg };
  });
}
