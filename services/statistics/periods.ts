import moment from 'moment';

import type { EpochMs } from '@/types/time';

import { getRecentPeriodStart } from '../logbook/countedFlights';

export const PERIODS = ['recent', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** Before any powered flight. */
const EARLIEST_TIME = Date.UTC(1900, 0);

/** A flight belongs to the period that holds its departure. */
export function getPeriodStart(period: Period, now: EpochMs): EpochMs {
  switch (period) {
    case 'recent':
      return getRecentPeriodStart(now);
    case 'year':
      return moment.utc(now).startOf('year').valueOf();
    case 'all':
      return EARLIEST_TIME;
  }
}
