import type { AnalyzedFlight, TrackPoint } from '@/types/track';

import { cleanTrack } from './cleanTrack';
import { measureExtremes } from './measurements';

/**
 * Describes a recording that the pilot keeps although it holds no flight. It adds nothing to any
 * total. Returns `null` when no point has a time and a position.
 */
export function summarizeTrackWithoutFlight(sourcePoints: TrackPoint[]): AnalyzedFlight | null {
  const points = cleanTrack(sourcePoints);
  if (points.length === 0) return null;
  return {
    points,
    summary: {
      startedAt: points[0].t,
      endedAt: points[points.length - 1].t,
      blockOff: null,
      blockOn: null,
      takeoffAt: null,
      landingAt: null,
      taxiMin: null,
      flightMin: null,
      blockMin: null,
      nightMin: null,
      takeoffs: 0,
      landings: 0,
      patternCount: 0,
      distanceNm: null,
      ...measureExtremes([]),
      fromIdent: null,
      toIdent: null,
      events: [],
      speedBandSeconds: [],
    },
  };
}
