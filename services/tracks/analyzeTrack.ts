import { analyzeFlights } from '@/aviation/flight-analysis/analyzeFlights';
import { cleanTrack } from '@/aviation/flight-analysis/cleanTrack';
import type { AnalyzedFlight, TrackPoint } from '@/types/track';

import { findAirportsAlongTrack } from './findAirportsAlongTrack';
import type { AviationRepository } from '../aviation-data/AviationRepository';
import { getStageOptions, runSteps, type TaskOptions } from '../longTask';

/** The share of the time that cleaning the points takes. */
const CLEANING_SHARE = 0.45;

/** Returns the flights in a track, in time order, each with its own points. */
export async function analyzeTrack(
  points: TrackPoint[],
  aviation: AviationRepository,
  options: TaskOptions = {}
): Promise<AnalyzedFlight[]> {
  const cleanPoints = await runSteps(
    cleanTrack(points),
    getStageOptions(options, 0, CLEANING_SHARE)
  );
  const airports = await findAirportsAlongTrack(cleanPoints, aviation);
  return runSteps(
    analyzeFlights(cleanPoints, airports),
    getStageOptions(options, CLEANING_SHARE, 1)
  );
}
