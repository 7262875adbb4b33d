import { analyzeFlights } from '@/aviation/flight-analysis/analyzeFlights';
import { cleanTrack } from '@/aviation/flight-analysis/cleanTrack';
import type { AnalyzedFlight, TrackPoint } from '@/types/track';

import { findAirportsAlongTrack } from './findAirportsAlongTrack';
import type { AviationRepository } from '../aviation-data/AviationRepository';

/** Returns the flights in a track, in time order, each with its own points. */
export async function analyzeTrack(
  points: TrackPoint[],
  aviation: AviationRepository
): Promise<AnalyzedFlight[]> {
  const cleanPoints = cleanTrack(points);
  return analyzeFlights(cleanPoints, await findAirportsAlongTrack(cleanPoints, aviation));
}
