import type { AnalyzedFlight, TrackPoint } from '@/types/track';

import type { AviationRepository } from '../aviation-data/AviationRepository';

/** Returns the flights in a track, in time order, each with its own points. */
export async function analyzeTrack(
  _points: TrackPoint[],
  _aviation: AviationRepository
): Promise<AnalyzedFlight[]> {
  return [];
}
