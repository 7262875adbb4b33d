import { MS_PER_MINUTE } from '@/constants/time';
import type { EpochMs } from '@/types/time';

import type { WeatherReport } from './WeatherSource';

const STALE_AFTER_MS = 90 * MS_PER_MINUTE;

/** Stations send a report some minutes before its nominal time. */
const MAX_EARLY_ISSUE_MS = 30 * MS_PER_MINUTE;

/** Returns `null` for a `time` in the future, which means that the device clock is behind. */
export function getAgeMs(time: EpochMs, now: EpochMs): number | null {
  return time - now > MAX_EARLY_ISSUE_MS ? null : Math.max(0, now - time);
}

function isOlderThanLimit(time: EpochMs, now: EpochMs): boolean {
  return (getAgeMs(time, now) ?? Infinity) > STALE_AFTER_MS;
}

/** A report of unknown age is stale. */
export function isMetarStale({ issuedAt }: WeatherReport, now: EpochMs): boolean {
  return isOlderThanLimit(issuedAt, now);
}

/** A TAF is issued only every few hours, so the time since it was fetched counts. */
export function isTafStale(
  { issuedAt, fetchedAt }: WeatherReport,
  validUntil: EpochMs | null,
  now: EpochMs
): boolean {
  const isExpired = validUntil !== null && now >= validUntil;
  return isExpired || isOlderThanLimit(fetchedAt, now) || getAgeMs(issuedAt, now) === null;
}
