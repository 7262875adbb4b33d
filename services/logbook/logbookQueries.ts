import { splitIntoBatches } from '@/aviation/steps';
import type { Flight, FuelType } from '@/types/flight';
import type { EpochMs } from '@/types/time';

import { COUNTED_FLIGHTS_SINCE, getRecentPeriodStart } from './countedFlights';
import { convertRowToFlight, FLIGHT_COLUMNS, type FlightRow } from './flightRows';
import { normalizeSearchText } from './searchText';
import { createPlaceholders, getFirstRow, type SqlExecutor } from '../database/SqlDatabase';

export const PAGE_SIZE = 30;
/** The rows of a result become objects on the JavaScript thread, without a pause. */
const FLIGHTS_PER_QUERY = 200;

const ENTRY_COLUMNS = [
  'id',
  'source',
  'departedAt',
  'fromIdent',
  'toIdent',
  'flightMin',
  'distanceNm',
  'takeoffs',
  'landings',
  'patternCount',
  'thumbnail',
] as const satisfies (keyof Flight)[];

/** What a row of the list shows. */
export type LogbookEntry = Pick<Flight, (typeof ENTRY_COLUMNS)[number] | 'isCounted'> & {
  /** `YYYY-MM`. */
  month: string;
  monthFlightMin: number;
};

export type PageCursor = Pick<Flight, 'departedAt' | 'id'>;

const FIRST_PAGE_CURSOR: PageCursor = { departedAt: Number.MAX_SAFE_INTEGER, id: '' };

/** Returns the entries that follow `cursor`, newest first, and that contain every word of `query`. */
export async function getEntryPage(
  database: SqlExecutor,
  query: string,
  cursor: PageCursor | null
): Promise<LogbookEntry[]> {
  const { departedAt, id } = cursor ?? FIRST_PAGE_CURSOR;
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const rows = await database.getAll<Omit<LogbookEntry, 'isCounted'> & { isCounted: number }>(
    `SELECT ${ENTRY_COLUMNS.map((column) => `flights.${column}`).join(', ')},
       isCounted, month, monthTotals.flightMin AS monthFlightMin
     FROM flights
     LEFT JOIN monthTotals ON month = strftime('%Y-%m', departedAt / 1000, 'unixepoch')
     WHERE (departedAt, id) < (?, ?) ${words.map(() => 'AND instr(searchText, ?)').join(' ')}
     ORDER BY departedAt DESC, id DESC
     LIMIT ?`,
    [departedAt, id, ...words, PAGE_SIZE]
  );
  return rows.map((row) => ({ ...row, isCounted: row.isCounted === 1 }));
}

export type LogbookTotals = {
  /** Includes the entries that do not count in the other totals. */
  entryCount: number;
  flightMin: number;
  landings: number;
  recentLandings: number;
};

export async function getLogbookTotals(
  database: SqlExecutor,
  now: EpochMs
): Promise<LogbookTotals> {
  const [totals] = await database.getAll<LogbookTotals>(
    `SELECT total(entryCount) AS entryCount, total(flightMin) AS flightMin, total(landings) AS landings,
       (SELECT total(landings) FROM ${COUNTED_FLIGHTS_SINCE}) AS recentLandings
     FROM monthTotals`,
    [getRecentPeriodStart(now)]
  );
  return totals;
}

export type RecentAircraft = Pick<Flight, 'aircraftType' | 'role'> & { registration: string };

/** Returns each aircraft as on its latest flight, the most recently flown first. */
export function getRecentAircraft(database: SqlExecutor, limit: number): Promise<RecentAircraft[]> {
  // With a single max(), SQLite takes the other columns from the row that holds the maximum.
  return database.getAll<RecentAircraft>(
    `SELECT registration, aircraftType, role FROM (
       SELECT registration, aircraftType, role, max(departedAt) AS lastDepartedAt
       FROM flights WHERE registration IS NOT NULL GROUP BY registration
     ) ORDER BY lastDepartedAt DESC LIMIT ?`,
    [limit]
  );
}

/** Prefers the fuel that the aircraft with `registration` took last. */
export async function getLatestFuelType(
  database: SqlExecutor,
  registration: string | null
): Promise<FuelType | null> {
  const row = await getFirstRow<{ fuelType: FuelType }>(
    database,
    `SELECT fuelType FROM flights WHERE fuelType IS NOT NULL
     ORDER BY registration IS ? DESC, departedAt DESC LIMIT 1`,
    [registration]
  );
  return row?.fuelType ?? null;
}

/** Returns every entry, oldest first, without tracks. */
export async function getAllFlights(database: SqlExecutor): Promise<Flight[]> {
  // The ids come from one query, so that an edit between two batches cannot skip or repeat a flight.
  const idRows = await database.getAll<{ id: string }>(
    'SELECT id FROM flights ORDER BY departedAt, id'
  );
  const batches: Flight[][] = [];
  for (const ids of splitIntoBatches(
    idRows.map(({ id }) => id),
    FLIGHTS_PER_QUERY
  )) {
    const rows = await database.getAll<FlightRow>(
      `SELECT ${FLIGHT_COLUMNS} FROM flights WHERE id IN (${createPlaceholders(ids)})
       ORDER BY departedAt, id`,
      ids
    );
    batches.push(rows.map(convertRowToFlight));
  }
  return batches.flat();
}
