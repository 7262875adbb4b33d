import { MS_PER_MINUTE } from '@/constants/time';
import type { FlightRecord } from '@/types/flight';
import type { EpochMs } from '@/types/time';
import type { FlightSummary } from '@/types/track';

/** In the order in which they occur. */
export const TIME_FIELDS = ['blockOff', 'takeoffAt', 'landingAt', 'blockOn'] as const;
export type TimeField = (typeof TIME_FIELDS)[number];

export type FlightTimes = Pick<FlightSummary, TimeField>;
type Durations = Pick<FlightSummary, 'blockMin' | 'flightMin' | 'taxiMin'>;

export function getDepartureTime(flight: FlightSummary): EpochMs {
  return flight.blockOff ?? flight.takeoffAt ?? flight.startedAt;
}

/** The difference between two times as they are shown, without their seconds. */
function getMinutesBetween(from: EpochMs | null, to: EpochMs | null): number | null {
  if (from === null || to === null) return null;
  return Math.floor(to / MS_PER_MINUTE) - Math.floor(from / MS_PER_MINUTE);
}

/**
 * Returns whole-minute durations that agree with `times`. `previous` supplies the time spent on the
 * ground between a full stop and the next takeoff, and a duration whose times were never known.
 */
export function getDurations(times: FlightTimes, previous: FlightTimes & Durations): Durations {
  const flightMin = adjustDuration(
    previous.flightMin,
    getMinutesBetween(previous.takeoffAt, previous.landingAt),
    getMinutesBetween(times.takeoffAt, times.landingAt)
  );
  const blockMin = adjustDuration(
    previous.blockMin,
    getMinutesBetween(previous.blockOff, previous.blockOn),
    getMinutesBetween(times.blockOff, times.blockOn)
  );
  const taxiMin =
    blockMin === null || flightMin === null ? null : Math.max(0, blockMin - flightMin);
  return { blockMin, flightMin, taxiMin };
}

/** Keeps the whole minutes of the previous span that did not count towards the duration. */
function adjustDuration(
  previousMin: number | null,
  previousSpanMin: number | null,
  spanMin: number | null
): number | null {
  if (spanMin === null) return previousSpanMin === null ? roundMinutes(previousMin) : null;
  if (previousMin === null || previousSpanMin === null) return spanMin;
  return Math.max(0, spanMin - Math.trunc(previousSpanMin - previousMin));
}

export function roundMinutes(durationMin: number | null): number | null {
  return durationMin === null ? null : Math.round(durationMin);
}

/** A record that was never edited is older than any edit, whenever it was logged. */
export function getEditTime({ createdAt, updatedAt }: FlightRecord): EpochMs {
  return updatedAt > createdAt ? updatedAt : 0;
}
