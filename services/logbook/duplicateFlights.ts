import { MS_PER_DAY } from '@/constants/time';
import type { Flight } from '@/types/flight';
import type { EpochMs } from '@/types/time';

import type { SqlExecutor } from '../database/SqlDatabase';

/** Two entries are one flight when they share more than this part of the shorter airborne time. */
const MIN_OVERLAP_FRACTION = 0.5;
/** No flight is longer, so entries that depart further apart do not overlap. */
const OVERLAP_RANGE_MS = MS_PER_DAY;

type Interval = { id: string; departedAt: EpochMs; isCounted: number; from: EpochMs; to: EpochMs };

/** In order of precedence: the pilot's latest choice, then the entry that was logged first. */
function getIntervalsAround(
  executor: SqlExecutor,
  time: EpochMs,
  rangeMs: number
): Promise<Interval[]> {
  return executor.getAll<Interval>(
    `SELECT id, departedAt, isCounted,
       coalesce(takeoffAt, departedAt) AS "from", coalesce(landingAt, blockOn, endedAt) AS "to"
     FROM flights
     WHERE departedAt BETWEEN ? AND ? AND coalesce(flightMin, blockMin) IS NOT NULL
     ORDER BY chosenAt DESC, createdAt, rowid`,
    [time - rangeMs, time + rangeMs]
  );
}

function isSameFlight(first: Interval, second: Interval): boolean {
  const overlapMs = Math.min(first.to, second.to) - Math.max(first.from, second.from);
  const shorterMs = Math.min(first.to - first.from, second.to - second.from);
  return overlapMs > shorterMs * MIN_OVERLAP_FRACTION;
}

/** Returns the ids of the other recordings of `flight`. */
export async function findDuplicateIds(executor: SqlExecutor, flight: Flight): Promise<string[]> {
  const intervals = await getIntervalsAround(executor, flight.departedAt, OVERLAP_RANGE_MS);
  const ownInterval = intervals.find(({ id }) => id === flight.id);
  if (!ownInterval) return [];
  return intervals
    .filter((interval) => interval !== ownInterval && isSameFlight(interval, ownInterval))
    .map(({ id }) => id);
}

/** Sets `isCounted` on the entries that a change at `departedAt` affects: each flight counts once. */
export async function updateCountedFlights(
  executor: SqlExecutor,
  departedAt: EpochMs
): Promise<void> {
  // An affected entry can have a duplicate that lies one more range away.
  const intervals = await getIntervalsAround(executor, departedAt, 2 * OVERLAP_RANGE_MS);
  const countedIntervals: Interval[] = [];
  for (const interval of intervals) {
    const isCounted = Number(!countedIntervals.some((other) => isSameFlight(interval, other)));
    if (isCounted) countedIntervals.push(interval);
    const isAffected = Math.abs(interval.departedAt - departedAt) <= OVERLAP_RANGE_MS;
    if (isAffected && isCounted !== interval.isCounted) {
      await executor.run('UPDATE flights SET isCounted = ? WHERE id = ?', [isCounted, interval.id]);
    }
  }
}
