import type { Airport, AirportSummary, Navaid, Waypoint } from '@/types/airport';
import type { GeoBounds, LatLon } from '@/types/geo';

import type { SqlDatabase } from '../database/SqlDatabase';

export type AviationDataInfo = {
  version: string;
  /** ISO date of the oldest source. */
  dataDate: string;
  airportCount: number;
  navaidCount: number;
};

export type AviationRepository = {
  getInfo(): Promise<AviationDataInfo>;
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

export function createAviationRepository(_database: SqlDatabase): AviationRepository {
  return {
    getInfo: async () => ({ version: '', dataDate: '', airportCount: 0, navaidCount: 0 }),
    getAirport: async () => null,
    getAirports: async () => [],
    searchWaypoints: async () => [],
    findNearestAirports: async () => [],
    findAirportsInBounds: async () => [],
    findNavaidsInBounds: async () => [],
  };
}
