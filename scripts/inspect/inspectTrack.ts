import { analyzeTrack } from '@/services/tracks/analyzeTrack';
import { readTrackFile } from '@/services/tracks/readTrackFile';
import type { EpochMs } from '@/types/time';
import type { AnalyzedFlight } from '@/types/track';

import type { Inspector } from './Inspector';
import { openBundledRepository } from '../sqlite/openBundledRepository';

function formatTime(time: EpochMs | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

function roundToTenths(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}

function describeFlight({ summary, points }: AnalyzedFlight): object {
  return {
    takeoffs: summary.takeoffs,
    landings: summary.landings,
    patternCount: summary.patternCount,
    takeoffAt: formatTime(summary.takeoffAt),
    landingAt: formatTime(summary.landingAt),
    fromIdent: summary.fromIdent,
    toIdent: summary.toIdent,
    blockOff: formatTime(summary.blockOff),
    blockOn: formatTime(summary.blockOn),
    blockMin: roundToTenths(summary.blockMin),
    flightMin: roundToTenths(summary.flightMin),
    taxiMin: roundToTenths(summary.taxiMin),
    nightMin: roundToTenths(summary.nightMin),
    distanceNm: roundToTenths(summary.distanceNm),
    maxAltMsl: roundToTenths(summary.maxAltMsl),
    maxSpeedKt: roundToTenths(summary.maxSpeedKt),
    pointCount: points.length,
    events: summary.events.map(({ kind, t, airportIdent, runwayEndIdent, isNight }) => ({
      kind,
      at: formatTime(t),
      airportIdent,
      runwayEndIdent,
      isNight,
    })),
  };
}

export const inspectTrack: Inspector = async (text) => {
  const flights = await analyzeTrack(await readTrackFile(text), openBundledRepository());
  return { flights: flights.map(describeFlight) };
};
