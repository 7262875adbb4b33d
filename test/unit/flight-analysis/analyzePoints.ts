import { analyzeFlights } from '@/aviation/flight-analysis/analyzeFlights';
import { cleanTrack } from '@/aviation/flight-analysis/cleanTrack';
import { runWithoutPause } from '@/aviation/steps';
import { createAirfield } from '@/test/support/buildTrack';
import type { TrackPoint } from '@/types/track';

export function analyzePoints(points: TrackPoint[], airports = [createAirfield()]) {
  return runWithoutPause(analyzeFlights(runWithoutPause(cleanTrack(points)), airports));
}

/** Fails unless the track holds exactly one flight. */
export function summarizeFlight(points: TrackPoint[], airports = [createAirfield()]) {
  const flights = analyzePoints(points, airports);
  expect(flights).toHaveLength(1);
  return flights[0].summary;
}

export function getEventKinds(points: TrackPoint[], airports = [createAirfield()]) {
  return summarizeFlight(points, airports).events.map(({ kind }) => kind);
}

export function expectWithinSeconds(actual: number | null, expected: number, seconds: number) {
  expect(Math.abs(actual! - expected)).toBeLessThanOrEqual(seconds * 1000);
}
