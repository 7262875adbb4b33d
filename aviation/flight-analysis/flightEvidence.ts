// Separates flying from driving, rail travel and fast taxiing, which reach the same speeds.
import { MS_PER_MINUTE } from '@/constants/time';

import { canBeOnRunway } from './airfields';
import {
  findTakeoffSpeedSample,
  getAltitudes,
  getDurationMs,
  getSpeeds,
  getTurnRangeDeg,
  type Sample,
} from './samples';
import { getMaximum, getMedian } from './series';
import { isSameAirfield, type StopSite } from './stops';
import { FULL_STOP_SPEED_KT, MIN_CLIMB_FT } from './thresholds';
import type { Steps } from '../steps';

/** At 60 kt this is an 8% gradient, which roads and railways built for that speed do not have. */
const MIN_AIRCRAFT_VERTICAL_SPEED_FPM = 500;
/** Two in a row, since one step in the altitude of a receiver leaving a tunnel fills only one. */
const VERTICAL_SPEED_INTERVAL_MS = 30_000;
const MAX_VERTICAL_SPEED_INTERVAL_MS = 90_000;
/** The time in which even a weak climb or a shallow approach covers `MIN_CLIMB_FT`. */
const CLIMB_WINDOW_MS = 90_000;
/** Without altitude, only a whole flight between runways counts: at least the shortest circuit. */
const MIN_FLIGHT_DURATION_MS = 2 * MS_PER_MINUTE;
/** Above the speed limit of country roads. */
const MIN_CRUISE_SPEED_KT = 50;
/** Two circuits. No road turns this far in one direction at cruise speed. */
const MIN_CIRCUITS_TURN_DEG = 720;

/** The samples between two stops, from the last of one to the first of the next. */
export type Segment = {
  samples: Sample[];
  /** `null` when the track starts within the segment. */
  departure: StopSite | null;
  /** `null` when the track ends within the segment. */
  arrival: StopSite | null;
};

/** One end of a segment. `samples` lead away from `site`, so backwards in time at an arrival. */
export type SegmentEnd = { site: StopSite; samples: Sample[] };

export function getArrivalEnd(site: StopSite, samples: Sample[]): SegmentEnd {
  return { site, samples: [...samples].reverse() };
}

/** True for a climb after a departure, and for a descent before an arrival. */
export function risesFromSite({ site, samples }: SegmentEnd): boolean {
  const fastSample = findTakeoffSpeedSample(samples);
  if (!fastSample || site.altitudeFt === null) return false;
  const fastIndex = samples.indexOf(fastSample);
  const endIndex = samples.findIndex(
    ({ t }, index) => index > fastIndex && Math.abs(t - fastSample.t) >= CLIMB_WINDOW_MS
  );
  // The sample that ends the window is included, since a gap may hide the climb before it.
  const nearSamples = samples.slice(fastIndex, endIndex === -1 ? undefined : endIndex + 1);
  return (getMaximum(getAltitudes(nearSamples)) ?? -Infinity) - site.altitudeFt >= MIN_CLIMB_FT;
}

function usesRunway({ site, samples }: SegmentEnd): boolean {
  const trackDeg = findTakeoffSpeedSample(samples)?.trackDeg ?? null;
  return site.airport !== null && canBeOnRunway(site.airport, trackDeg);
}

function hasAircraftVerticalSpeed(samples: Sample[]): boolean {
  let intervalStart: { t: number; altMsl: number } | null = null;
  let previousDirection = 0;
  for (const { t, altMsl, speedKt } of samples) {
    if (altMsl === null) continue;
    if (!intervalStart || speedKt < FULL_STOP_SPEED_KT) {
      intervalStart = { t, altMsl };
      previousDirection = 0;
    }
    const intervalMs = t - intervalStart.t;
    if (intervalMs < VERTICAL_SPEED_INTERVAL_MS) continue;

    const verticalSpeedFpm = ((altMsl - intervalStart.altMsl) / intervalMs) * MS_PER_MINUTE;
    const isSteep =
      Math.abs(verticalSpeedFpm) >= MIN_AIRCRAFT_VERTICAL_SPEED_FPM &&
      intervalMs <= MAX_VERTICAL_SPEED_INTERVAL_MS;
    const direction = isSteep ? Math.sign(verticalSpeedFpm) : 0;
    if (direction !== 0 && direction === previousDirection) return true;
    previousDirection = direction;
    intervalStart = { t, altMsl };
  }
  return false;
}

/** Sources drop the altitude of single fixes; a track counts as without when most lack it. */
export function hasAltitudeProfile(samples: Sample[]): boolean {
  return getAltitudes(samples).length > samples.length / 2;
}

export function* isFlightSegment({ samples, departure, arrival }: Segment): Steps<boolean> {
  if (!findTakeoffSpeedSample(samples)) return false;
  const ends = [
    departure && { site: departure, samples },
    arrival && getArrivalEnd(arrival, samples),
  ].filter((end) => end !== null);
  const hasCruiseSpeed = (getMedian(getSpeeds(samples)) ?? 0) >= MIN_CRUISE_SPEED_KT;
  yield;

  // Circuits show in the ground track alone, even where the altitude is unusable.
  const isAtRunway = ends.some(usesRunway);
  if (hasCruiseSpeed && isAtRunway && getTurnRangeDeg(samples) >= MIN_CIRCUITS_TURN_DEG)
    return true;
  yield;

  if (!hasAltitudeProfile(samples)) {
    const isBetweenRunways = ends.filter(usesRunway).length === 2;
    return hasCruiseSpeed && isBetweenRunways && getDurationMs(samples) >= MIN_FLIGHT_DURATION_MS;
  }
  if (hasAircraftVerticalSpeed(samples)) return true;

  // A road can match a gentle climb, so it counts only together with the other evidence.
  const isRoundTrip = departure !== null && arrival !== null && isSameAirfield(departure, arrival);
  return hasCruiseSpeed && (isRoundTrip || isAtRunway) && ends.every(risesFromSite);
}
