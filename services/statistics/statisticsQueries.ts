import type { Flight, FuelEntry } from '@/types/flight';
import type { EpochMs } from '@/types/time';

import { SPEED_BAND_COLUMNS } from '../database/schema/logbook';
import type { SqlExecutor } from '../database/SqlDatabase';
import { COUNTED_FLIGHTS_SINCE } from '../logbook/countedFlights';

const SUMMED_COLUMNS = [
  'distanceNm',
  'blockMin',
  'flightMin',
  'takeoffs',
  'nightTakeoffs',
  'landings',
  'nightLandings',
  'patternCount',
] as const satisfies (keyof Flight)[];

/** False for a recording that the pilot kept although the aircraft never took off. */
const IS_FLIGHT = '(takeoffs + landings > 0 OR coalesce(flightMin, blockMin) IS NOT NULL)';

export type Totals = Record<(typeof SUMMED_COLUMNS)[number] | 'flightCount', number> & {
  /** As in `FlightSummary`, with an entry for every band. */
  speedBandSeconds: number[];
};

export async function getTotals(database: SqlExecutor, since: EpochMs): Promise<Totals> {
  type Row = Omit<Totals, 'speedBandSeconds'> & { speedBandsJson: string };
  const [{ speedBandsJson, ...totals }] = await database.getAll<Row>(
    `SELECT total(${IS_FLIGHT}) AS flightCount,
       ${SUMMED_COLUMNS.map((column) => `total(${column}) AS ${column}`).join(', ')},
       json_array(${SPEED_BAND_COLUMNS.map((column) => `total(${column})`).join(', ')}) AS speedBandsJson
     FROM ${COUNTED_FLIGHTS_SINCE}`,
    [since]
  );
  return { ...totals, speedBandSeconds: JSON.parse(speedBandsJson) };
}

const EXTREME_AGGREGATES = {
  maxAltMsl: 'max',
  minAltMsl: 'min',
  maxAltAgl: 'max',
  minAltAgl: 'min',
  maxSpeedKt: 'max',
  minSpeedKt: 'min',
} as const satisfies Partial<Record<keyof Flight, 'min' | 'max'>>;

export type ExtremeName = keyof typeof EXTREME_AGGREGATES;
export type Extreme = { name: ExtremeName; value: number; flightId: string; departedAt: EpochMs };

/** Leaves out an extreme that no flight has a value for. */
export function getExtremes(database: SqlExecutor, since: EpochMs): Promise<Extreme[]> {
  // With a single min() or max(), SQLite takes the other columns from the row that holds it.
  const selects = Object.entries(EXTREME_AGGREGATES).map(
    ([column, aggregate]) =>
      `SELECT '${column}' AS name, ${aggregate}(${column}) AS value, id AS flightId, departedAt
       FROM counted`
  );
  return database.getAll<Extreme>(
    `WITH counted AS MATERIALIZED (
       SELECT id, departedAt, ${Object.keys(EXTREME_AGGREGATES).join(', ')}
       FROM ${COUNTED_FLIGHTS_SINCE}
     )
     SELECT * FROM (${selects.join(' UNION ALL ')}) WHERE value IS NOT NULL`,
    [since]
  );
}

/** Returns one sum for each combination of type and unit. */
export function getFuelSums(database: SqlExecutor, since: EpochMs): Promise<FuelEntry[]> {
  return database.getAll<FuelEntry>(
    `SELECT fuelType AS type, fuelUnit AS unit, total(fuelAmount) AS amount
     FROM ${COUNTED_FLIGHTS_SINCE} AND fuelAmount IS NOT NULL
     GROUP BY fuelType, fuelUnit`,
    [since]
  );
}

/** `month` is `YYYY-MM`. */
export type MonthFlightTime = { month: string; flightMin: number };

/** Returns the months that have flights, oldest first. */
export function getMonthFlightTimes(
  database: SqlExecutor,
  since: EpochMs
): Promise<MonthFlightTime[]> {
  return database.getAll<MonthFlightTime>(
    `SELECT strftime('%Y-%m', departedAt / 1000, 'unixepoch') AS month, total(flightMin) AS flightMin
     FROM ${COUNTED_FLIGHTS_SINCE} AND flightMin > 0
     GROUP BY month ORDER BY month`,
    [since]
  );
}

export type AirportFlightCount = { ident: string; flightCount: number };

/** A flight counts once for each airport that it departs from or arrives at. */
export function getAirportFlightCounts(
  database: SqlExecutor,
  since: EpochMs,
  limit: number
): Promise<AirportFlightCount[]> {
  return database.getAll<AirportFlightCount>(
    `WITH counted AS MATERIALIZED (
       SELECT fromIdent, toIdent FROM ${COUNTED_FLIGHTS_SINCE} AND ${IS_FLIGHT}
     )
     SELECT ident, count(*) AS flightCount FROM (
       SELECT fromIdent AS ident FROM counted
       UNION ALL SELECT toIdent FROM counted WHERE toIdent IS NOT fromIdent
     )
     WHERE ident IS NOT NULL
     GROUP BY ident ORDER BY flightCount DESC, ident LIMIT ?`,
    [since, limit]
  );
}
