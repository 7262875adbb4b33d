import { MS_PER_DAY, MS_PER_MINUTE } from '@/constants/time';
import type { FlightRecord } from '@/types/flight';
import type { EpochMs } from '@/types/time';
import type { FlightSummary } from '@/types/track';

/** In the order in which they occur. */
export const TIME_FIELDS = ['blockOff', 'takeoffAt', 'landingAt', 'blockOn'] as const;
export type TimeField = (typeof TIME_FIELDS)[number];

export type FlightTimes = Pick<FlightSummary, TimeField>;
type Durations = Pick<FlightSummary, 'blockMin' | 'flightMin' | 'taxiMin'>;
type Span = { from: EpochMs | null; to: EpochMs | null };

const MINUTES_PER_DAY = MS_PER_DAY / MS_PER_MINUTE;

export function getDepartureTime(flight: FlightSummary): EpochMs {
  return flight.blockOff ?? flight.takeoffAt ?? flight.startedAt;
}

/** The difference between two times as they are shown, without their seconds. */
function getSpanMin({ from, to }: Span): number | null {
  if (from === null || to === null) return null;
  return Math.floor(to / MS_PER_MINUTE) - Math.floor(from / MS_PER_MINUTE);
}

/** How far a time moved on the clock face, whatever its date. It is 0 if either time is unknown. */
function getClockShiftMin(previousTime: EpochMs | null, time: EpochMs | null): number {
  const shiftMin = getSpanMin({ from: previousTime, to: time }) ?? 0;
  return shiftMin - Math.round(shiftMin / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

/**
 * Returns whole-minute durations that agree with `times`. `previous` supplies the time spent on the
 * ground between a full stop and the next takeoff, and a duration whose times were never known.
 */
export function getDurations(times: FlightTimes, previous: FlightTimes & Durations): Durations {
  const flightMin = adjustDuration(
    previous.flightMin,
    { from: previous.takeoffAt, to: previous.landingAt },
    { from: times.takeoffAt, to: times.landingAt }
  );
  const blockMin = adjustDuration(
    previous.blockMin,
    { from: previous.blockOff, to: previous.blockOn },
    { from: times.blockOff, to: times.blockOn }
  );
  const taxiMin =
    blockMin === null || flightMin === null ? null : Math.max(0, blockMin - flightMin);
  return { blockMin, flightMin, taxiMin };
}

/** Keeps the whole minutes of the previous span that did not count towards the duration. */
function adjustDuration(previousMin: number | null, previousSpan: Span, span: Span): number | null {
  const spanMin = getSpanMin(span);
  const previousSpanMin = getSpanMin(previousSpan);
  if (previousMin === null) return spanMin;
  const startShiftMin = getClockShiftMin(previousSpan.from, span.from);
  const endShiftMin = getClockShiftMin(previousSpan.to, span.to);
  if (previousSpanMin === null) {
    return spanMin ?? Math.max(0, Math.round(previousMin) + endShiftMin - startShiftMin);
  }
  if (spanMin === null) return null;

  const excludedMin = Math.trunc(previousSpanMin - previousMin);
  // A recording that ends in the air also counts the minutes after its last landing. A corrected
  // landing time includes them.
  if (excludedMin < 0 && endShiftMin !== 0) return spanMin;
  return Math.max(0, spanMin - excludedMin);
}

export function roundMinutes(durationMin: number | null): number | null {
  return durationMin === null ? null : Math.round(durationMin);
}

/** A record that was never edited is older than any edit, whenever it was logged. */
export function getEditTime({ createdAt, updatedAt }: FlightRecord): EpochMs {
  return updatedAt > createdAt ? updatedAt : 0;
}
