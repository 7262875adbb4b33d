import type { AnalyzedFlight, TrackPoint } from '@/types/track';

import { createEmptySummary } from '../createEmptySummary';
import { cleanTrack } from './cleanTrack';
import type { Steps } from '../steps';

/**
 * Describes a recording that the pilot keeps although it holds no flight. It adds nothing to any
 * total. Returns `null` when no point has a time and a position.
 */
export function* summarizeTrackWithoutFlight(
  sourcePoints: TrackPoint[]
): Steps<AnalyzedFlight | null> {
  const points = yield* cleanTrack(sourcePoints);
  if (points.length === 0) return null;
  return { points, summary: createEmptySummary(points[0].t, points[points.length - 1].t) };
}
