import type { TrackPoint } from '@/types/track';

import { getMedian } from './flight-analysis/series';
import { MAX_STEP_MS } from './flight-analysis/thresholds';

const GAP_TO_MEDIAN_STEP_RATIO = 3;

/** Returns the longest step that is drawn as a line. A slow logger's regular step is not a gap. */
export function getMaxDrawnStepMs(points: TrackPoint[]): number {
  const stepsMs = points.slice(1).map((point, index) => point.t - points[index].t);
  return Math.max(MAX_STEP_MS, GAP_TO_MEDIAN_STEP_RATIO * (getMedian(stepsMs) ?? 0));
}
