import type { Airport } from '@/types/airport';

import { getDistanceNm } from '../geodesy';
import { AIRFIELD_MARGIN_NM, type AirfieldIndex } from './airfields';
import { getAltitudes, getDurationMs, type Sample, sliceByTime } from './samples';
import { findRuns, findRunsInSteps, getMedian, type IndexRange, sliceRange } from './series';
import {
  FULL_STOP_SPEED_KT,
  LANDING_SPEED_DURATION_MS,
  LANDING_SPEED_KT,
  MAX_ALTITUDE_ERROR_FT,
  MOVEMENT_SPEED_KT,
} from './thresholds';
import type { Steps } from '../steps';

const GROUND_ALTITUDE_WINDOW_MS = 15_000;

export type Site = {
  sample: Sample;
  /** `null` away from airfields, and high above one. */
  airport: Airport | null;
};

/** Where a stop begins or ends. */
export type StopSite = Site & {
  /** As recorded, so with the error of the source. */
  altitudeFt: number | null;
};

/** A period at taxi speed or less. It may be in the air, as when a glider soars in a strong wind. */
export type Stop = IndexRange & {
  start: StopSite;
  end: StopSite;
  durationMs: number;
  hasStandstill: boolean;
};

/** A strip that the database lacks is identified by its position. */
export function isSameAirfield(a: Site, b: Site): boolean {
  if (a.airport || b.airport) return a.airport === b.airport;
  return getDistanceNm(a.sample, b.sample) <= AIRFIELD_MARGIN_NM;
}

function createSite(stopSamples: Sample[], index: number, airfields: AirfieldIndex): StopSite {
  const sample = stopSamples[index];
  const nearSamples = sliceByTime(
    stopSamples,
    sample.t - GROUND_ALTITUDE_WINDOW_MS,
    sample.t + GROUND_ALTITUDE_WINDOW_MS
  );
  const altitudeFt = getMedian(getAltitudes(nearSamples));
  const airport = airfields.findAirport(sample);
  const elevationFt = airport?.elevFt ?? null;
  const isAboveAirfield =
    altitudeFt !== null && elevationFt !== null && altitudeFt - elevationFt > MAX_ALTITUDE_ERROR_FT;
  return { sample, altitudeFt, airport: isAboveAirfield ? null : airport };
}

/** Returns the part of a run under `LANDING_SPEED_KT` that is a stop, if any. */
function findStopRange(samples: Sample[], slowRun: IndexRange): IndexRange | null {
  const slowSamples = sliceRange(samples, slowRun);
  const isAtTrackEdge = slowRun.firstIndex === 0 || slowRun.lastIndex === samples.length - 1;
  const taxiRuns = findRuns(slowSamples, ({ speedKt }) => speedKt < FULL_STOP_SPEED_KT);
  if (taxiRuns.length === 0) return isAtTrackEdge ? slowRun : null;
  if (!isAtTrackEdge && getDurationMs(slowSamples) < LANDING_SPEED_DURATION_MS) return null;
  return {
    firstIndex: slowRun.firstIndex + taxiRuns[0].firstIndex,
    lastIndex: slowRun.firstIndex + taxiRuns[taxiRuns.length - 1].lastIndex,
  };
}

export function* findStops(samples: Sample[], airfields: AirfieldIndex): Steps<Stop[]> {
  const stops: Stop[] = [];
  const slowRuns = yield* findRunsInSteps(samples, ({ speedKt }) => speedKt < LANDING_SPEED_KT);
  for (const slowRun of slowRuns) {
    yield;
    const range = findStopRange(samples, slowRun);
    if (!range) continue;
    const stopSamples = sliceRange(samples, range);
    stops.push({
      ...range,
      start: createSite(stopSamples, 0, airfields),
      end: createSite(stopSamples, stopSamples.length - 1, airfields),
      durationMs: getDurationMs(stopSamples),
      hasStandstill: stopSamples.some(({ speedKt }) => speedKt <= MOVEMENT_SPEED_KT),
    });
  }
  return stops;
}
