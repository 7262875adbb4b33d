import { AIRFIELD_SEARCH_RADIUS_NM } from '@/aviation/flight-analysis/airfields';
import { getBoundsAround, getDistanceNm } from '@/aviation/geodesy';
import type { Airport } from '@/types/airport';
import type { LatLon } from '@/types/geo';

import type { AviationRepository } from '../aviation-data/AviationRepository';

/** One query covers the track for this distance. */
const QUERY_SPACING_NM = 5;
const MAX_AIRPORTS_PER_QUERY = 200;

/** Returns at least the airports within `AIRFIELD_SEARCH_RADIUS_NM` of any position. */
export async function findAirportsAlongTrack(
  positions: LatLon[],
  aviation: AviationRepository
): Promise<Airport[]> {
  const idents = new Set<string>();
  let center: LatLon | null = null;
  for (const position of positions) {
    if (center && getDistanceNm(center, position) <= QUERY_SPACING_NM) continue;
    center = position;
    const bounds = getBoundsAround(center, QUERY_SPACING_NM + AIRFIELD_SEARCH_RADIUS_NM);
    const airports = await aviation.findAirportsInBounds(bounds, MAX_AIRPORTS_PER_QUERY);
    airports.forEach(({ ident }) => idents.add(ident));
  }
  return aviation.getAirports([...idents]);
}
