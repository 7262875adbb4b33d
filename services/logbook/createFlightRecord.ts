import type { FlightRecord, FlightSource, MovementCounts } from '@/types/flight';
import type { EpochMs } from '@/types/time';
import type { FlightEventKind, FlightSummary } from '@/types/track';

import { getDurations, roundMinutes } from './flightTimes';

/** The summary of an entry for which nothing was measured. */
export function createEmptySummary(startedAt: EpochMs, endedAt: EpochMs): FlightSummary {
  return {
    startedAt,
    endedAt,
    blockOff: null,
    blockOn: null,
    takeoffAt: null,
    landingAt: null,
    taxiMin: null,
    flightMin: null,
    blockMin: null,
    nightMin: null,
    takeoffs: 0,
    landings: 0,
    patternCount: 0,
    distanceNm: null,
    minAltMsl: null,
    maxAltMsl: null,
    minAltAgl: null,
    maxAltAgl: null,
    minSpeedKt: null,
    maxSpeedKt: null,
    fromIdent: null,
    toIdent: null,
    events: [],
    speedBandSeconds: [],
  };
}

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
  return {
    ...summary,
    ...getDurations(summary, summary),
    ...countMovements(summary),
    ...origin,
    nightMin: roundMinutes(summary.nightMin),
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
