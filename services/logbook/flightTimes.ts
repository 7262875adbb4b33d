import { MS_PER_MINUTE } from '@/constants/time';
import type { FlightRecord } from '@/types/flight';
import type { EpochMs } from '@/types/time';
import type { FlightSummary } from '@/types/track';

export type FlightTimes = Pick<FlightSummary, 'blockOff' | 'takeoffAt' | 'landingAt' | 'blockOn'>;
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
 * ground between a full stop and the next takeoff, and any duration whose times were never known.
 */
export function getDurations(
  times: FlightTimes,
  previous: (FlightTimes & Durations) | null
): Durations {
  const hadFlightTimes =
    previous !== null && previous.takeoffAt !== null && previous.landingAt !== null;
  const hadBlockTimes =
    previous !== null && previous.blockOff !== null && previous.blockOn !== null;
  const groundMin = hadFlightTimes ? getIntermediateGroundMin(previous) : 0;
  const elapsedMin = getMinutesBetween(times.takeoffAt, times.landingAt);

  const flightMin =
    elapsedMin === null
      ? roundMinutes(hadFlightTimes ? null : (previous?.flightMin ?? null))
      : Math.max(0, elapsedMin - groundMin);
  const blockMin =
    getMinutesBetween(times.blockOff, times.blockOn) ??
    roundMinutes(hadBlockTimes ? null : (previous?.blockMin ?? null));
  const taxiMin =
    blockMin === null || flightMin === null ? null : Math.max(0, blockMin - flightMin);
  return { blockMin, flightMin, taxiMin };
}

function getIntermediateGroundMin({
  takeoffAt,
  landingAt,
  flightMin,
}: FlightTimes & Durations): number {
  const elapsedMin = getMinutesBetween(takeoffAt, landingAt);
  return elapsedMin === null || flightMin === null
    ? 0
    : Math.max(0, Math.trunc(elapsedMin - flightMin));
}

export function roundMinutes(durationMin: number | null): number | null {
  return durationMin === null ? null : Math.round(durationMin);
}

/** A record that was never edited is older than any edit, whenever it was logged. */
export function getEditTime({ createdAt, updatedAt }: FlightRecord): EpochMs {
  return updatedAt > createdAt ? updatedAt : 0;
}
