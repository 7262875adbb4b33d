import { MS_PER_MINUTE } from '@/constants/time';
import type { EpochMs } from '@/types/time';

import type { HealthReading } from './HealthReading';
import type { FlightTimes } from '../logbook/flightTimes';

/** Both ends are included. */
export type ReadingWindow = { from: EpochMs; to: EpochMs };

const WINDOW_MARGIN_MS = 10 * MS_PER_MINUTE;

/** Block times stand in for a missing takeoff or landing time. Returns `null` without either. */
export function getReadingWindow(flight: FlightTimes): ReadingWindow | null {
  const startedAt = flight.takeoffAt ?? flight.blockOff;
  const endedAt = flight.landingAt ?? flight.blockOn;
  if (startedAt === null || endedAt === null) return null;
  return { from: startedAt - WINDOW_MARGIN_MS, to: endedAt + WINDOW_MARGIN_MS };
}

export function selectInWindow(
  readings: HealthReading[],
  { from, to }: ReadingWindow
): HealthReading[] {
  return readings.filter(({ t }) => t >= from && t <= to);
}
