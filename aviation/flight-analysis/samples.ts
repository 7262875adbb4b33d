import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

import { expandRange, findRuns, getMedian, type IndexRange, sliceRange } from './series';
import { TAKEOFF_SPEED_DURATION_MS, TAKEOFF_SPEED_KT } from './thresholds';

/** A track point with smoothed altitude and speed: what the detectors work on. */
export type Sample = TrackPoint & { speedKt: number };

/** Bounds the size of every time window, whatever the sampling rate of the source. */
const MIN_SAMPLE_STEP_MS = 500;
/** Long enough for a median to remove spikes, short enough to keep a touch-and-go's speed dip. */
const SMOOTHING_HALF_WINDOW_MS = 2_500;

/** Returns the range of the points within `halfWindowMs` of the one at `index`. */
export function getTimeWindow(
  points: TrackPoint[],
  index: number,
  halfWindowMs: number
): IndexRange {
  const centerTime = points[index].t;
  return expandRange(points, index, ({ t }) => Math.abs(t - centerTime) <= halfWindowMs);
}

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

/** Returns the first sample of the first run at takeoff speed. Works in either time direction. */
export function findTakeoffSpeedSample(samples: Sample[]): Sample | null {
  const run = findRuns(samples, ({ speedKt }) => speedKt > TAKEOFF_SPEED_KT).find(
    (range) => getDurationMs(sliceRange(samples, range)) >= TAKEOFF_SPEED_DURATION_MS
  );
  return run ? samples[run.firstIndex] : null;
}

/** `points` come from `cleanTrack`. */
export function createSamples(points: TrackPoint[]): Sample[] {
  const spacedPoints: TrackPoint[] = [];
  for (const point of points) {
    const previous = spacedPoints.at(-1);
    if (!previous || point.t - previous.t >= MIN_SAMPLE_STEP_MS) spacedPoints.push(point);
  }
  return spacedPoints.map((point, index) => {
    const window = getTimeWindow(spacedPoints, index, SMOOTHING_HALF_WINDOW_MS);
    const neighbours = sliceRange(spacedPoints, window);
    return {
      ...point,
      altMsl: getMedian(getAltitudes(neighbours)),
      speedKt: getMedian(getSpeeds(neighbours)) ?? 0,
    };
  });
}
