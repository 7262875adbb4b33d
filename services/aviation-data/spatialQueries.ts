import { getBoundsAround, getDistanceNm, NM_PER_DEGREE } from '@/aviation/geodesy';
import type { AirportSummary, Navaid } from '@/types/airport';
import type { GeoBounds, LatLon } from '@/types/geo';

import {
  AIRPORT_COLUMNS,
  AIRPORT_SIZES,
  type AirportRow,
  NAVAID_COLUMNS,
  type NavaidRow,
  toAirportSummary,
  toNavaid,
} from './schema';
import { createBoundsClauses, createDistanceOrder } from './spatialIndex';
import { createPlaceholders, type SqlExecutor } from '../database/SqlDatabase';

const SIZE_RANKS = AIRPORT_SIZES.map((_, sizeRank) => sizeRank);
const INITIAL_RADIUS_NM = 50;
const RADIUS_GROWTH_FACTOR = 4;
const ANTIPODE_DISTANCE_NM = 180 * NM_PER_DEGREE;

async function findNearestInBounds(
  database: SqlExecutor,
  position: LatLon,
  bounds: GeoBounds,
  limit: number
): Promise<AirportRow[]> {
  const clauses = createBoundsClauses('airports', bounds);
  const order = createDistanceOrder(position);
  return database.getAll<AirportRow>(
    `SELECT ${AIRPORT_COLUMNS} ${clauses.sql} AND sizeRank IN (${createPlaceholders(SIZE_RANKS)})
     ORDER BY ${order.sql} LIMIT ?`,
    [...clauses.parameters, ...SIZE_RANKS, ...order.parameters, limit]
  );
}

export async function findNearestAirports(
  database: SqlExecutor,
  position: LatLon,
  limit: number
): Promise<AirportSummary[]> {
  for (let radiusNm = INITIAL_RADIUS_NM; ; radiusNm *= RADIUS_GROWTH_FACTOR) {
    const bounds = getBoundsAround(position, radiusNm);
    const rows = await findNearestInBounds(database, position, bounds, limit);
    // An airport in a corner of the bounds may be further away than one just outside them.
    const isComplete =
      rows.length === limit && rows.every((row) => getDistanceNm(position, row) <= radiusNm);
    if (isComplete || radiusNm >= ANTIPODE_DISTANCE_NM) return rows.map(toAirportSummary);
  }
}

/** Queries one size at a time, so that wide bounds never read the many small airports. */
export async function findAirportsInBounds(
  database: SqlExecutor,
  bounds: GeoBounds,
  limit: number
): Promise<AirportSummary[]> {
  const clauses = createBoundsClauses('airports', bounds);
  let airports: AirportSummary[] = [];
  for (const sizeRank of SIZE_RANKS) {
    if (airports.length >= limit) break;
    const rows = await database.getAll<AirportRow>(
      `SELECT ${AIRPORT_COLUMNS} ${clauses.sql} AND sizeRank = ? ORDER BY id LIMIT ?`,
      [...clauses.parameters, sizeRank, limit - airports.length]
    );
    airports = airports.concat(rows.map(toAirportSummary));
  }
  return airports;
}

export async function findNavaidsInBounds(
  database: SqlExecutor,
  bounds: GeoBounds,
  limit: number
): Promise<Navaid[]> {
  const clauses = createBoundsClauses('navaids', bounds);
  const rows = await database.getAll<NavaidRow>(
    `SELECT ${NAVAID_COLUMNS} ${clauses.sql} ORDER BY type = 'VOR' DESC, id LIMIT ?`,
    [...clauses.parameters, limit]
  );
  return rows.map(toNavaid);
}
