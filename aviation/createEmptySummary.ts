import type { EpochMs } from '@/types/time';
import type { FlightSummary } from '@/types/track';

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
