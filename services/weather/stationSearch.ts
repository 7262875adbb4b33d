import type { AirportSummary } from '@/types/airport';

import type { AviationRepository } from '../aviation-data/AviationRepository';

const STATION_CODE = /^[A-Z][A-Z0-9]{3}$/;
const MAX_NAME_MATCH_COUNT = 12;
const NEARBY_AIRPORT_COUNT = 120;

export type StationSearchResult = {
  /** What submitting the query adds. */
  idents: string[];
  /** Airports to choose from. */
  airports: AirportSummary[];
  /** Words of an ident list that are neither an airport nor a station code. */
  unknownWords: string[];
};

/** Reads `query` as a list of idents if each word is one, and otherwise as an airport's name. */
export async function searchStations(
  aviation: AviationRepository,
  query: string
): Promise<StationSearchResult> {
  const words = [
    ...new Set(
      query
        .normalize('NFKC')
        .toUpperCase()
        .match(/[^\s,;、]+/g)
    ),
  ];
  const airports = await aviation.getAirports(words);
  if (airports.length === words.length) return { idents: words, airports, unknownWords: [] };

  const waypoints = await aviation.searchWaypoints(query, null, MAX_NAME_MATCH_COUNT);
  const matches = waypoints.flatMap((match) => (match.kind === 'airport' ? [match.airport] : []));
  if (matches.length > 0)
    return { idents: [matches[0].ident], airports: matches, unknownWords: [] };

  const idents = words.filter(
    (word) => STATION_CODE.test(word) || airports.some(({ ident }) => ident === word)
  );
  return { idents, airports, unknownWords: words.filter((word) => !idents.includes(word)) };
}

/** The database does not list stations, but larger airports with an ICAO code usually have one. */
export async function findNearbyStations(
  aviation: AviationRepository,
  airport: AirportSummary
): Promise<AirportSummary[]> {
  const nearby = await aviation.findNearestAirports(airport, NEARBY_AIRPORT_COUNT);
  return nearby.filter(
    ({ ident, icaoCode, size }) => ident !== airport.ident && icaoCode !== null && size !== 'small'
  );
}
