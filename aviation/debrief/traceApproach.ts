import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

import { type Centreline, getThresholdOffset, type ThresholdOffset } from '../approach/glidepath';
import { sliceByTime } from '../flight-analysis/samples';
import { findMinimumBy } from '../flight-analysis/series';
import { getDistanceNm } from '../geodesy';

export const DEBRIEF_LENGTH_NM = 2;
export const ROLLOUT_LENGTH_NM = 0.3;

/** A low approach passes 500 ft before the part that is drawn. */
const TRACE_LENGTH_NM = 4;
const MIN_TRACE_LENGTH_NM = 0.5;
/** At 70 kt, this is a quarter of a mile in which nothing is known. */
const MAX_APPROACH_STEP_MS = 12_000;
/** Further to the side, the aircraft was over another runway or none. */
const MAX_CROSSING_OFFSET_NM = 0.1;
/** A long landing follows its threshold, and the lowest point of a go-around can precede it. */
const SEARCH_WINDOW_MS = { before: 420_000, after: 90_000 };
const MAX_CROSSING_TIME_DIFFERENCE_MS = 120_000;

export type TracePoint = TrackPoint &
  ThresholdOffset & {
    /** Along the path flown, so that a base leg has length. Negative past the threshold. */
    distanceToGoNm: number;
  };

export type TraceProblem = 'tooSparse' | 'thresholdNotCrossed';

/** Returns the index of the last point before the threshold. */
function findCrossingIndex(points: TracePoint[], arrivalAt: EpochMs): number | null {
  const getTimeDifferenceMs = (index: number): number => Math.abs(points[index].t - arrivalAt);
  const indexes = points.slice(1).flatMap((next, index) => {
    const isCrossing =
      points[index].distanceNm > 0 &&
      next.distanceNm <= 0 &&
      Math.abs(next.crossTrackNm) <= MAX_CROSSING_OFFSET_NM &&
      getTimeDifferenceMs(index) <= MAX_CROSSING_TIME_DIFFERENCE_MS;
    return isCrossing ? [index] : [];
  });
  return indexes.length > 0 ? findMinimumBy(indexes, getTimeDifferenceMs) : null;
}

function isLongStep(from: TrackPoint, to: TrackPoint): boolean {
  return Math.abs(to.t - from.t) > MAX_APPROACH_STEP_MS;
}

/** `points` lead away from the threshold. The result ends at the first gap or beyond `lengthNm`. */
function measurePath(points: TracePoint[], sign: 1 | -1, lengthNm: number): TracePoint[] {
  const path = [points[0]];
  for (const point of points.slice(1)) {
    const last = path[path.length - 1];
    if (Math.abs(last.distanceToGoNm) > lengthNm || isLongStep(last, point)) break;
    path.push({
      ...point,
      distanceToGoNm: last.distanceToGoNm + sign * getDistanceNm(last, point),
    });
  }
  return path;
}

/** Returns the unbroken part of the track that leads over the threshold, in time order. */
export function traceApproach(
  track: TrackPoint[],
  centreline: Centreline,
  arrivalAt: EpochMs
): TracePoint[] | TraceProblem {
  const { before, after } = SEARCH_WINDOW_MS;
  const points = sliceByTime(track, arrivalAt - before, arrivalAt + after).map((point) => {
    const offset = getThresholdOffset(centreline, point);
    return { ...point, ...offset, distanceToGoNm: offset.distanceNm };
  });
  const index = findCrossingIndex(points, arrivalAt);
  if (index === null) {
    const hasGap = points
      .slice(1)
      .some((next, previousIndex) => isLongStep(points[previousIndex], next));
    return hasGap || points.length < 2 ? 'tooSparse' : 'thresholdNotCrossed';
  }
  if (isLongStep(points[index], points[index + 1])) return 'tooSparse';

  const final = measurePath(points.slice(0, index + 1).reverse(), 1, TRACE_LENGTH_NM).reverse();
  if (final[0].distanceToGoNm < MIN_TRACE_LENGTH_NM) return 'tooSparse';
  return [...final, ...measurePath(points.slice(index + 1), -1, ROLLOUT_LENGTH_NM)];
}
