import { MS_PER_MINUTE } from '@/constants/time';
import type { EpochMs } from '@/types/time';

import type { WeatherReport } from './WeatherSource';

const STALE_AFTER_MS = 90 * MS_PER_MINUTE;

export function isMetarStale({ issuedAt }: WeatherReport, now: EpochMs): boolean {
  return now - issuedAt > STALE_AFTER_MS;
}

/** A TAF is issued only every few hours, so the time since it was fetched counts. */
export function isTafStale(
  { fetchedAt }: WeatherReport,
  validUntil: EpochMs | null,
  now: EpochMs
): boolean {
  return now - fetchedAt > STALE_AFTER_MS || (validUntil !== null && now >= validUntil);
}
