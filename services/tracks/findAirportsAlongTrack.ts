import { AIRFIELD_SEARCH_RADIUS_NM } from '@/aviation/flight-analysis/airfields';
import { getBoundsAround, getDistanceNm } from '@/aviation/geodesy';
import { filterInSteps, splitIntoBatches, type Steps } from '@/aviation/steps';
import type { Airport } from '@/types/airport';
import type { LatLon } from '@/types/geo';

import type { AviationRepository } from '../aviation-data/AviationRepository';
import { finishStep, runSteps, type TaskOptions } from '../longTask';

/** One query covers the track for this distance. */
const QUERY_SPACING_NM = 5;
const MAX_AIRPORTS_PER_QUERY = 200;

function selectQueryCenters(positions: LatLon[]): Steps<LatLon[]> {
  let center: LatLon | null = null;
  return filterInSteps(positions, (position) => {
    if (center && getDistanceNm(center, position) <= QUERY_SPACING_NM) return false;
    center = position;
    return true;
  });
}

/** Returns at least the airports within `AIRFIELD_SEARCH_RADIUS_NM` of any position. */
export async function findAirportsAlongTrack(
  positions: LatLon[],
  aviation: AviationRepository,
  options: TaskOptions = {}
): Promise<Airport[]> {
  const idents = new Set<string>();
  const centers = await runSteps(selectQueryCenters(positions), options);
  for (const [index, center] of centers.entries()) {
    const bounds = getBoundsAround(center, QUERY_SPACING_NM + AIRFIELD_SEARCH_RADIUS_NM);
    const airports = await aviation.findAirportsInBounds(bounds, MAX_AIRPORTS_PER_QUERY);
    airports.forEach(({ ident }) => idents.add(ident));
    await finishStep(options, (index + 1) / centers.length);
  }
  const batches: Airport[][] = [];
  for (const batch of splitIntoBatches([...idents], MAX_AIRPORTS_PER_QUERY)) {
    batches.push(await aviation.getAirports(batch));
  }
  return batches.flat();
}
