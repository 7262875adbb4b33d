import moment from 'moment';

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

const EXTREME_ORDERS = {
  maxAltMsl: 'DESC',
  minAltMsl: 'ASC',
  maxAltAgl: 'DESC',
  minAltAgl: 'ASC',
  maxSpeedKt: 'DESC',
  minSpeedKt: 'ASC',
} as const satisfies Partial<Record<keyof Flight, 'ASC' | 'DESC'>>;

export type ExtremeName = keyof typeof EXTREME_ORDERS;
export type Extreme = { name: ExtremeName; value: number; flightId: string; departedAt: EpochMs };

/** Leaves out an extreme that no flight has a value for. */
export function getExtremes(database: SqlExecutor, since: EpochMs): Promise<Extreme[]> {
  const selects = Object.entries(EXTREME_ORDERS).map(
    ([column, order]) => `SELECT * FROM (
       SELECT '${column}' AS name, ${column} AS value, id AS flightId, departedAt
       FROM ${COUNTED_FLIGHTS_SINCE} AND ${column} IS NOT NULL
       ORDER BY ${column} ${order} LIMIT 1
     )`
  );
  return database.getAll<Extreme>(
    selects.join(' UNION ALL '),
    selects.map(() => since)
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
  const firstMonth = moment.utc(since).format('YYYY-MM');
  return database.getAll<MonthFlightTime>(
    // The logbook keeps totals of whole months. Only the period's first month can be partial.
    `SELECT month, flightMin FROM (
       SELECT ? AS month, total(flightMin) AS flightMin
       FROM ${COUNTED_FLIGHTS_SINCE} AND departedAt <= ?
       UNION ALL SELECT month, flightMin FROM monthTotals WHERE month > ?
     ) WHERE flightMin > 0 ORDER BY month`,
    [firstMonth, since, moment.utc(since).endOf('month').valueOf(), firstMonth]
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
    `WITH routes AS MATERIALIZED (
       SELECT fromIdent, toIdent, count(*) AS routeCount FROM ${COUNTED_FLIGHTS_SINCE}
       GROUP BY fromIdent, toIdent
     )
     SELECT ident, sum(routeCount) AS flightCount FROM (
       SELECT fromIdent AS ident, routeCount FROM routes
       UNION ALL SELECT toIdent, routeCount FROM routes WHERE toIdent IS NOT fromIdent
     )
     WHERE ident IS NOT NULL
     GROUP BY ident ORDER BY flightCount DESC, ident LIMIT ?`,
    [since, limit]
  );
}
