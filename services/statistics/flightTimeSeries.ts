import moment from 'moment';

import type { EpochMs } from '@/types/time';

import { getPeriodStart, type Period } from './periods';
import type { MonthFlightTime } from './statisticsQueries';

/** The flight time of the calendar month or year that starts at `startsAt`. */
export type FlightTimeBucket = { startsAt: EpochMs; flightMin: number };

const KEY_FORMATS = { month: 'YYYY-MM', year: 'YYYY' };

function createBuckets(
  months: MonthFlightTime[],
  unit: keyof typeof KEY_FORMATS,
  from: moment.Moment,
  to: moment.Moment
): FlightTimeBucket[] {
  const buckets: FlightTimeBucket[] = [];
  for (const start = from.clone().startOf(unit); !start.isAfter(to); start.add(1, unit)) {
    const key = start.format(KEY_FORMATS[unit]);
    const flightMin = months
      .filter(({ month }) => month.startsWith(key))
      .reduce((sum, month) => sum + month.flightMin, 0);
    buckets.push({ startsAt: start.valueOf(), flightMin });
  }
  return buckets;
}

function getLastTwelveMonthsStart(now: EpochMs): moment.Moment {
  return moment.utc(now).subtract(11, 'months').startOf('month');
}

/** Returns every month of the period, flown or not. For `all`, these are the last twelve. */
export function createMonthSeries(
  months: MonthFlightTime[],
  period: Period,
  now: EpochMs
): FlightTimeBucket[] {
  const from =
    period === 'all' ? getLastTwelveMonthsStart(now) : moment.utc(getPeriodStart(period, now));
  const to = period === 'year' ? moment.utc(now).endOf('year') : moment.utc(now);
  return createBuckets(months, 'month', from, to);
}

/** Returns every year since the first flight, or none if the last twelve months hold them all. */
export function createYearSeries(months: MonthFlightTime[], now: EpochMs): FlightTimeBucket[] {
  if (months.length === 0) return [];
  const from = moment.utc(months[0].month, KEY_FORMATS.month);
  if (!from.isBefore(getLastTwelveMonthsStart(now))) return [];
  return createBuckets(months, 'year', from, moment.utc(now));
}
