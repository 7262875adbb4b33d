import {
  canEndInTakeoff,
  findLiveTakeoff,
  type LiveTakeoff,
} from '@/aviation/flight-analysis/findLiveTakeoff';
import type { TrackPoint } from '@/types/track';

import { findAirportsAlongTrack } from './findAirportsAlongTrack';
import type { AviationRepository } from '../aviation-data/AviationRepository';
import { runSteps } from '../longTask';

/** Returns the takeoff that `recentPoints` end in. They are in time order, and include the taxi. */
export async function detectTakeoff(
  recentPoints: TrackPoint[],
  aviation: AviationRepository
): Promise<LiveTakeoff | null> {
  if (!canEndInTakeoff(recentPoints)) return null;
  const airports = await findAirportsAlongTrack(recentPoints, aviation);
  return runSteps(findLiveTakeoff(recentPoints, airports));
}
