import { createEmptySummary } from '@/aviation/createEmptySummary';
import type { FlightRecord, FlightSource, MovementCounts } from '@/types/flight';
import type { EpochMs } from '@/types/time';
import type { FlightEventKind, FlightSummary } from '@/types/track';

import { getDurations, roundMinutes } from './flightTimes';

function countMovements({ events, takeoffs }: FlightSummary): MovementCounts {
  const nightEvents = events.filter(({ isNight }) => isNight);
  const countAtNight = (...kinds: FlightEventKind[]): number =>
    nightEvents.filter(({ kind }) => kinds.includes(kind)).length;
  return {
    // A track that ends on a touch-and-go may not count its liftoff.
    nightTakeoffs: Math.min(takeoffs, countAtNight('takeoff', 'touchAndGo')),
    nightLandings: countAtNight('fullStop', 'touchAndGo'),
    fullStops: events.filter(({ kind }) => kind === 'fullStop').length,
    nightFullStops: countAtNight('fullStop'),
  };
}

type Origin = { id: string; source: FlightSource; createdAt: EpochMs };

export function createFlightRecord(summary: FlightSummary, origin: Origin): FlightRecord {
  const durations = getDurations(summary, summary);
  const nightMin = roundMinutes(summary.nightMin);
  return {
    ...summary,
    ...durations,
    ...countMovements(summary),
    ...origin,
    // Rounding must not make the night longer than the block time.
    nightMin: nightMin && Math.min(nightMin, durations.blockMin ?? nightMin),
    registration: null,
    aircraftType: null,
    role: null,
    fuel: null,
    notes: '',
    isNightCorrected: false,
    chosenAt: null,
    updatedAt: origin.createdAt,
  };
}

/** The starting point for a flight entered by hand: one takeoff and one full stop, today. */
export function createManualRecord(id: string, now: EpochMs): FlightRecord {
  const record = createFlightRecord(createEmptySummary(now, now), {
    id,
    source: 'manual',
    createdAt: now,
  });
  return { ...record, takeoffs: 1, landings: 1, fullStops: 1 };
}
