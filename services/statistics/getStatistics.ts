import type { FuelEntry } from '@/types/flight';
import type { EpochMs } from '@/types/time';

import { createMonthSeries, createYearSeries, type FlightTimeBucket } from './flightTimeSeries';
import { getPeriodStart, type Period } from './periods';
import {
  type AirportFlightCount,
  type Extreme,
  getAirportFlightCounts,
  getExtremes,
  getFuelSums,
  getMonthFlightTimes,
  getMovements,
  getTotals,
  type Movements,
  type Totals,
} from './statisticsQueries';
import type { Storage } from '../Storage';

const AIRPORT_LIMIT = 5;

export type VisitedAirport = AirportFlightCount & { name: string | null };

export type Statistics = {
  totals: Totals;
  /** Of the recent period, whichever period was requested. */
  recentMovements: Movements;
  extremes: Extreme[];
  fuelSums: FuelEntry[];
  months: FlightTimeBucket[];
  years: FlightTimeBucket[];
  airports: VisitedAirport[];
};

/** Reads the flights' stored summaries, and never their tracks. */
export async function getStatistics(
  { userDatabase, aviation }: Pick<Storage, 'userDatabase' | 'aviation'>,
  period: Period,
  now: EpochMs
): Promise<Statistics> {
  const since = getPeriodStart(period, now);
  const [totals, recentMovements, extremes, fuelSums, monthTimes, airportCounts] =
    await Promise.all([
      getTotals(userDatabase, since),
      getMovements(userDatabase, getPeriodStart('recent', now)),
      getExtremes(userDatabase, since),
      getFuelSums(userDatabase, since),
      getMonthFlightTimes(userDatabase, since),
      getAirportFlightCounts(userDatabase, since, AIRPORT_LIMIT),
    ]);
  const knownAirports = await aviation.getAirports(airportCounts.map(({ ident }) => ident));
  return {
    totals,
    recentMovements,
    extremes,
    fuelSums,
    months: createMonthSeries(monthTimes, period, now),
    years: createYearSeries(monthTimes, now),
    airports: airportCounts.map((airport) => ({
      ...airport,
      name: knownAirports.find(({ ident }) => ident === airport.ident)?.name ?? null,
    })),
  };
}
