import { MS_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';

import { getDistanceNm } from '../geodesy';
import type { AirfieldIndex } from './airfields';
import { findRunwayTransition } from './findRunwayTransition';
import { getArrivalEnd, isFlightSegment, risesFromSite, type Segment } from './flightEvidence';
import { removeAirborneStops } from './removeAirborneStops';
import { getAltitudes, type Sample, sliceByTime } from './samples';
import { getMinimum, splitBetweenInSteps } from './series';
import { findStops, type Stop } from './stops';
import { LANDING_SPEED_KT, MIN_PARKED_DURATION_MS } from './thresholds';
import type { Steps } from '../steps';

/** A gap this long between two airborne points separates two recordings. */
const MIN_INTERRUPTION_MS = 30 * MS_PER_MINUTE;
/** Where the elevation is unknown, a stop is on the ground if nothing this close in time is lower. */
const OUTLANDING_WINDOW_MS = 2 * MS_PER_MINUTE;
const OUTLANDING_ALTITUDE_TOLERANCE_FT = 100;

/** From one liftoff to the next full stop. `samples` hold that part only. */
export type Leg = Segment & {
  /** `null` when the track starts in the air. */
  liftoff: Sample | null;
  /** `null` when the track ends in the air. */
  touchdown: Sample | null;
};

function isInterruption(previous: Sample, next: Sample): boolean {
  const gapMs = next.t - previous.t;
  return (
    gapMs >= MIN_INTERRUPTION_MS &&
    Math.min(previous.speedKt, next.speedKt) >= LANDING_SPEED_KT &&
    (getDistanceNm(previous, next) / gapMs) * MS_PER_HOUR < LANDING_SPEED_KT
  );
}

/** Tells a stop on the ground from flight into a wind as fast as the aircraft. */
function isLanding(stop: Stop, samples: Sample[]): boolean {
  const { start, end, durationMs, hasStandstill, lastIndex } = stop;
  const isParked = durationMs >= MIN_PARKED_DURATION_MS;
  if (start.altitudeFt === null) return start.airport !== null || isParked;
  if (start.airport && start.airport.elevFt !== null) return true;

  // A glider that starts to circle in a thermal is slow and at a low point too, but keeps moving.
  if (!hasStandstill && lastIndex < samples.length - 1) return false;

  const stopTime = start.sample.t;
  const before = sliceByTime(samples, stopTime - OUTLANDING_WINDOW_MS, stopTime);
  const after = sliceByTime(samples, stopTime, stopTime + OUTLANDING_WINDOW_MS);
  const lowestFt = getMinimum(getAltitudes([...before, ...after])) ?? start.altitudeFt;
  const isLowest = start.altitudeFt - lowestFt <= OUTLANDING_ALTITUDE_TOLERANCE_FT;
  const isLevel =
    Math.abs((end.altitudeFt ?? start.altitudeFt) - start.altitudeFt) <=
    OUTLANDING_ALTITUDE_TOLERANCE_FT;
  if (isParked) return isLowest || isLevel;
  return isLowest && isLevel && risesFromSite(getArrivalEnd(start, before));
}

function createLeg(segment: Segment): Leg {
  const { samples, arrival } = segment;
  const departureEnd = segment.departure && { site: segment.departure, samples };
  // Away from airfields, a stop without a climb after it is slow flight at the start of the track.
  const isTakeoff = departureEnd && (departureEnd.site.airport || risesFromSite(departureEnd));
  const liftoff = isTakeoff ? findRunwayTransition(departureEnd) : null;
  const touchdown = arrival && findRunwayTransition(getArrivalEnd(arrival, samples));
  return {
    samples: sliceByTime(samples, liftoff?.t ?? -Infinity, touchdown?.t ?? Infinity),
    departure: isTakeoff ? departureEnd.site : null,
    arrival,
    liftoff,
    touchdown,
  };
}

function* findRecordingLegs(samples: Sample[], airfields: AirfieldIndex): Steps<Leg[]> {
  const legs: Leg[] = [];
  let lastGroundStop: Stop | null = null;
  let isAirborne = false;

  const stops = removeAirborneStops(yield* findStops(samples, airfields), samples);
  // The final `null` stands for the end of the track, which closes the last segment.
  for (const stop of [...stops, null]) {
    yield;
    if (isAirborne && stop && !isLanding(stop, samples)) continue;
    const segment: Segment = {
      samples: samples.slice(lastGroundStop?.lastIndex, stop ? stop.firstIndex + 1 : undefined),
      departure: lastGroundStop?.end ?? null,
      arrival: stop?.start ?? null,
    };
    if (isAirborne || (yield* isFlightSegment(segment))) {
      isAirborne = stop !== null && !isLanding(stop, samples);
      if (isAirborne) continue;
      legs.push(createLeg(segment));
    }
    lastGroundStop = stop;
  }
  return legs;
}

export function* findLegs(samples: Sample[], airfields: AirfieldIndex): Steps<Leg[]> {
  const legs: Leg[][] = [];
  for (const recording of yield* splitBetweenInSteps(samples, isInterruption)) {
    legs.push(yield* findRecordingLegs(recording, airfields));
  }
  return legs.flat().filter((leg) => leg.samples.length > 1);
}
