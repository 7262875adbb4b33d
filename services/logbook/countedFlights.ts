import { MS_PER_DAY } from '@/constants/time';
import type { EpochMs } from '@/types/time';

export const RECENT_DAY_COUNT = 90;

/** Selects the entries that count in totals. Its parameter is the earliest departure time. */
export const COUNTED_FLIGHTS_SINCE = 'flights WHERE isCounted AND departedAt >= ?';

/** The recent period is the UTC day of `now` and the `RECENT_DAY_COUNT` days before it. */
export function getRecentPeriodStart(now: EpochMs): EpochMs {
  return (Math.floor(now / MS_PER_DAY) - RECENT_DAY_COUNT) * MS_PER_DAY;
}
