import moment from 'moment';

import type { Flight, FuelEntry } from '@/types/flight';
import type { EpochMs } from '@/types/time';

import { SPEED_BAND_COLUMNS } from '../database/schema/logbook';
import type { SqlExecutor } from '../database/SqlDatabase';
import { COUNTED_FLIGHTS_SINCE } from '../logbook/countedFlights';

/** False for a recording that the pilot kept although the aircraft never took off. */
const IS_FLIGHT = '(takeoffs + landings > 0 OR coalesce(flightMin, blockMin) IS NOT NULL)';

/** A sum is `null` when no flight has its value. */
export type Totals = Pick<
  Flight,
  'flightMin' | 'blockMin' | 'distanceNm' | 'takeoffs' | 'landings' | 'patternCount'
> & {
  flightCount: number;
  withoutBlockTimeCount: number;
  withoutDistanceCount: number;
  /** As in `FlightSummary`, with an entry for every band. */
  speedBandSeconds: number[];
};

export async function getTotals(database: SqlExecutor, since: EpochMs): Promise<Totals> {
  type Row = Omit<Totals, 'speedBandSeconds'> & { speedBandsJson: string };
  const [{ speedBandsJson, ...totals }] = await database.getAll<Row>(
    `SELECT count(*) AS flightCount,
       count(*) - count(blockMin) AS withoutBlockTimeCount,
       count(*) - count(distanceNm) AS withoutDistanceCount,
       sum(flightMin) AS flightMin, sum(blockMin) AS blockMin, sum(distanceNm) AS distanceNm,
       total(takeoffs) AS takeoffs, total(landings) AS landings,
       total(patternCount) AS patternCount,
       json_array(${SPEED_BAND_COLUMNS.map((column) => `total(${column})`).join(', ')}) AS speedBandsJson
     FROM ${COUNTED_FLIGHTS_SINCE} AND ${IS_FLIGHT}`,
    [since]
  );
  const emptySums = totals.flightCount === 0 && { flightMin: 0, blockMin: 0, distanceNm: 0 };
  return { ...totals, ...emptySums, speedBandSeconds: JSON.parse(speedBandsJson) };
}

export type Movements = {
  dayTakeoffs: number;
  nightTakeoffs: number;
  dayLandings: number;
  nightLandings: number;
  /** Flights without a night time, such as one between unlisted strips. They count as neither. */
  withoutDaylightCount: number;
};

export async function getMovements(database: SqlExecutor, since: EpochMs): Promise<Movements> {
  const [movements] = await database.getAll<Movements>(
    `SELECT total(takeoffs - nightTakeoffs) FILTER (WHERE nightMin IS NOT NULL) AS dayTakeoffs,
       total(landings - nightLandings) FILTER (WHERE nightMin IS NOT NULL) AS dayLandings,
       total(nightTakeoffs) AS nightTakeoffs, total(nightLandings) AS nightLandings,
       count(*) - count(nightMin) AS withoutDaylightCount
     FROM ${COUNTED_FLIGHTS_SINCE} AND takeoffs + landings > 0`,
    [since]
  );
  return movements;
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
