import { MS_PER_MINUTE, MS_PER_SECOND } from '@/constants/time';
import { type FlightSummary, SPEED_BAND_WIDTH_KT, type TrackPoint } from '@/types/track';

import { isNight } from '../daylight';
import { getDistanceNm } from '../geodesy';
import { isPositionJump } from './cleanTrack';
import { getAltitudes, getSpeeds, type Sample } from './samples';
import { getMaximum, getMinimum } from './series';
import { MAX_STEP_MS } from './thresholds';
import { forEachInSteps, type Steps } from '../steps';

const DAYLIGHT_CHECK_INTERVAL_MS = 20_000;

type Extremes = Pick<
  FlightSummary,
  'minAltMsl' | 'maxAltMsl' | 'minAltAgl' | 'maxAltAgl' | 'minSpeedKt' | 'maxSpeedKt'
>;

/** Visits every two successive samples of a leg. */
function* forEachPair(legs: Sample[][], visit: (from: Sample, to: Sample) => void): Steps<void> {
  for (const samples of legs) {
    yield* forEachInSteps(samples, (sample, index) => {
      if (index > 0) visit(samples[index - 1], sample);
    });
  }
}

export function* measureDistanceNm(legs: Sample[][]): Steps<number> {
  let distanceNm = 0;
  yield* forEachPair(legs, (from, to) => {
    if (!isPositionJump(from, to)) distanceNm += getDistanceNm(from, to);
  });
  return distanceNm;
}

function getHeightsFt(samples: Sample[]): number[] {
  return samples
    .map(({ altMsl, groundElev }) =>
      altMsl === null || groundElev === null ? null : Math.max(0, altMsl - groundElev)
    )
    .filter((heightFt) => heightFt !== null);
}

export function* measureExtremes(samples: Sample[]): Steps<Extremes> {
  const altitudesFt = getAltitudes(samples);
  const heightsFt = getHeightsFt(samples);
  yield;
  const speedsKt = getSpeeds(samples);
  const maxAltMsl = getMaximum(altitudesFt);
  const isGroundKnownAtHighest = samples.some(
    ({ altMsl, groundElev }) => altMsl === maxAltMsl && groundElev !== null
  );
  yield;
  return {
    minAltMsl: getMinimum(altitudesFt),
    maxAltMsl,
    minAltAgl: getMinimum(heightsFt),
    maxAltAgl: isGroundKnownAtHighest ? getMaximum(heightsFt) : null,
    minSpeedKt: getMinimum(speedsKt),
    maxSpeedKt: getMaximum(speedsKt),
  };
}

/** Gaps and `rollSamples` count for no band. */
export function* measureSpeedBands(legs: Sample[][], rollSamples: Set<Sample>): Steps<number[]> {
  const bandSeconds: number[] = [];
  yield* forEachPair(legs, (from, to) => {
    const stepMs = to.t - from.t;
    if (stepMs > MAX_STEP_MS || rollSamples.has(to)) return;
    const bandIndex = Math.floor(to.speedKt / SPEED_BAND_WIDTH_KT);
    while (bandSeconds.length <= bandIndex) bandSeconds.push(0);
    bandSeconds[bandIndex] += stepMs / MS_PER_SECOND;
  });
  return bandSeconds.map(Math.round);
}

export function* measureNightMin(points: TrackPoint[]): Steps<number> {
  let nightMs = 0;
  let intervalStart = points[0];
  yield* forEachInSteps(points, (point, index) => {
    const intervalMs = point.t - intervalStart.t;
    if (intervalMs < DAYLIGHT_CHECK_INTERVAL_MS && index < points.length - 1) return;
    if (isNight(point, point.t - intervalMs / 2)) nightMs += intervalMs;
    intervalStart = point;
  });
  return nightMs / MS_PER_MINUTE;
}
