import type { Airport, AirportSummary, Navaid, Waypoint } from '@/types/airport';
import type { GeoBounds, LatLon } from '@/types/geo';

import { getAirports } from './getAirports';
import { searchWaypoints } from './searchWaypoints';
import { findAirportsInBounds, findNavaidsInBounds, findNearestAirports } from './spatialQueries';
import type { SqlExecutor } from '../database/SqlDatabase';

export type AviationDataInfo = {
  version: string;
  /** ISO date of the oldest source. */
  dataDate: string;
  airportCount: number;
  navaidCount: number;
};

export type AviationRepository = {
  getInfo(): Promise<AviationDataInfo>;
  /** Runways come longest first, and frequencies with the one to call first. */
  getAirport(ident: string): Promise<Airport | null>;
  /** Loads runways and frequencies for many airports at once, in the order of `idents`. */
  getAirports(idents: string[]): Promise<Airport[]>;
  /** Best match first; nearest to `origin` first among equals. */
  searchWaypoints(query: string, origin: LatLon | null, limit: number): Promise<Waypoint[]>;
  /** Nearest first, however far away. */
  findNearestAirports(position: LatLon, limit: number): Promise<AirportSummary[]>;
  /** Most important first. */
  findAirportsInBounds(bounds: GeoBounds, limit: number): Promise<AirportSummary[]>;
  /** VORs first. */
  findNavaidsInBounds(bounds: GeoBounds, limit: number): Promise<Navaid[]>;
};

export function createAviationRepository(database: SqlExecutor): AviationRepository {
  return {
    getInfo: async () => (await database.getAll<AviationDataInfo>('SELECT * FROM dataInfo'))[0],
    getAirport: async (ident) => (await getAirports(database, [ident]))[0] ?? null,
    getAirports: (idents) => getAirports(database, idents),
    searchWaypoints: (query, origin, limit) => searchWaypoints(database, query, origin, limit),
    findNearestAirports: (position, limit) => findNearestAirports(database, position, limit),
    findAirportsInBounds: (bounds, limit) => findAirportsInBounds(database, bounds, limit),
    findNavaidsInBounds: (bounds, limit) => findNavaidsInBounds(database, bounds, limit),
  };
}
