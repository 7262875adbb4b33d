import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';

import {
  AIRPORT_COLUMNS,
  type AirportRow,
  NAVAID_COLUMNS,
  type NavaidRow,
  toAirportSummary,
  toNavaid,
} from './schema';
import { getSearchTerms, MATCH_RANK } from './searchTokens';
import { createDistanceOrder, type SqlFragment } from './spatialIndex';
import type { SqlExecutor } from '../database/SqlDatabase';

type Source = { table: string; tokenTable: string; columns: string };
type Search = { terms: string[]; origin: LatLon | null; limit: number };
type SortKeys = { matchRank: number; distanceOrder: number };

const AIRPORTS = { table: 'airports', tokenTable: 'airportTokens', columns: AIRPORT_COLUMNS };
const NAVAIDS = { table: 'navaids', tokenTable: 'navaidTokens', columns: NAVAID_COLUMNS };
const NO_DISTANCE_ORDER: SqlFragment = { sql: '0', parameters: [] };
const MAX_TERM_COUNT = 8;
/** Sorts after every character that a token can contain. */
const PREFIX_END = '~';

/** Selects the ids that match every term, each with the rank of its worst term. */
function createMatchQuery(tokenTable: string, terms: string[]): SqlFragment {
  const termQuery = `
    SELECT id, MIN(CASE token WHEN ? THEN matchRank ELSE ? END) AS matchRank
    FROM ${tokenTable} WHERE token BETWEEN ? AND ? GROUP BY id`;
  const parameters = terms.flatMap((term) => [term, MATCH_RANK.prefix, term, term + PREFIX_END]);
  if (terms.length === 1) return { sql: termQuery, parameters };
  return {
    sql: `SELECT id, MAX(matchRank) AS matchRank
      FROM (${terms.map(() => termQuery).join(' UNION ALL ')}) GROUP BY id HAVING COUNT(*) = ?`,
    parameters: [...parameters, terms.length],
  };
}

function findMatches<Row>(
  database: SqlExecutor,
  { table, tokenTable, columns }: Source,
  { terms, origin, limit }: Search
): Promise<(Row & SortKeys)[]> {
  const matches = createMatchQuery(tokenTable, terms);
  const order = origin ? createDistanceOrder(origin) : NO_DISTANCE_ORDER;
  return database.getAll(
    `SELECT ${columns}, matchRank, ${order.sql} AS distanceOrder
     FROM (${matches.sql}) CROSS JOIN ${table} USING (id)
     ORDER BY matchRank, distanceOrder, id LIMIT ?`,
    [...order.parameters, ...matches.parameters, limit]
  );
}

export async function searchWaypoints(
  database: SqlExecutor,
  query: string,
  origin: LatLon | null,
  limit: number
): Promise<Waypoint[]> {
  const terms = getSearchTerms(query).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return [];
  const search = { terms, origin, limit };
  const airportRows = await findMatches<AirportRow>(database, AIRPORTS, search);
  const navaidRows = await findMatches<NavaidRow>(database, NAVAIDS, search);
  return [...airportRows, ...navaidRows]
    .sort((a, b) => a.matchRank - b.matchRank || a.distanceOrder - b.distanceOrder)
    .slice(0, limit)
    .map((row) =>
      'freq' in row
        ? { kind: 'navaid', navaid: toNavaid(row) }
        : { kind: 'airport', airport: toAirportSummary(row) }
    );
}
