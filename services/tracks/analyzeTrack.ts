import { analyzeFlights } from '@/aviation/flight-analysis/analyzeFlights';
import { cleanTrack } from '@/aviation/flight-analysis/cleanTrack';
import type { AnalyzedFlight, TrackPoint } from '@/types/track';

import { findAirportsAlongTrack } from './findAirportsAlongTrack';
import type { AviationRepository } from '../aviation-data/AviationRepository';
import { getStageOptions, runSteps, type TaskOptions } from '../longTask';

/** The fraction that is done after each stage. Finding the flights takes the rest. */
const PROGRESS = { cleaned: 0.35, airportsFound: 0.55 };

/** Returns the flights in a track, in time order, each with its own points. */
export async function analyzeTrack(
  points: TrackPoint[],
  aviation: AviationRepository,
  options: TaskOptions = {}
): Promise<AnalyzedFlight[]> {
  const cleanPoints = await runSteps(
    cleanTrack(points),
    getStageOptions(options, 0, PROGRESS.cleaned)
  );
  const airports = await findAirportsAlongTrack(
    cleanPoints,
    aviation,
    getStageOptions(options, PROGRESS.cleaned, PROGRESS.airportsFound)
  );
  return runSteps(
    analyzeFlights(cleanPoints, airports),
    getStageOptions(options, PROGRESS.airportsFound, 1)
  );
}
