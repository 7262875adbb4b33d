import type { AnalyzedFlight, TrackPoint } from '@/types/track';

import { createEmptySummary } from '../createEmptySummary';
import { cleanTrack } from './cleanTrack';

/**
 * Describes a recording that the pilot keeps although it holds no flight. It adds nothing to any
 * total. Returns `null` when no point has a time and a position.
 */
export function summarizeTrackWithoutFlight(sourcePoints: TrackPoint[]): AnalyzedFlight | null {
  const points = cleanTrack(sourcePoints);
  if (points.length === 0) return null;
  return { points, summary: createEmptySummary(points[0].t, points[points.length - 1].t) };
}
