import { MS_PER_MINUTE, MS_PER_SECOND } from '@/constants/time';
import { type FlightSummary, SPEED_BAND_WIDTH_KT, type TrackPoint } from '@/types/track';

import { isNight } from '../daylight';
import { getDistanceNm } from '../geodesy';
import { isPositionJump } from './cleanTrack';
import { getAltitudes, getSpeeds, type Sample } from './samples';
import { getMaximum, getMinimum } from './series';
import { MAX_STEP_MS } from './thresholds';

const DAYLIGHT_CHECK_INTERVAL_MS = 20_000;

type Extremes = Pick<
  FlightSummary,
  'minAltMsl' | 'maxAltMsl' | 'minAltAgl' | 'maxAltAgl' | 'minSpeedKt' | 'maxSpeedKt'
>;

export function measureDistanceNm(samples: Sample[]): number {
  let distanceNm = 0;
  for (let index = 1; index < samples.length; index++) {
    const [from, to] = [samples[index - 1], samples[index]];
    if (!isPositionJump(from, to)) distanceNm += getDistanceNm(from, to);
  }
  return distanceNm;
}

function getHeightsFt(samples: Sample[]): number[] {
  return samples
    .map(({ altMsl, groundElev }) =>
      altMsl === null || groundElev === null ? null : Math.max(0, altMsl - groundElev)
    )
    .filter((heightFt) => heightFt !== null);
}

export function measureExtremes(samples: Sample[]): Extremes {
  const altitudesFt = getAltitudes(samples);
  const heightsFt = getHeightsFt(samples);
  const speedsKt = getSpeeds(samples);
  const maxAltMsl = getMaximum(altitudesFt);
  const isGroundKnownAtHighest = samples.some(
    ({ altMsl, groundElev }) => altMsl === maxAltMsl && groundElev !== null
  );
  return {
    minAltMsl: getMinimum(altitudesFt),
    maxAltMsl,
    minAltAgl: getMinimum(heightsFt),
    maxAltAgl: isGroundKnownAtHighest ? getMaximum(heightsFt) : null,
    minSpeedKt: getMinimum(speedsKt),
    maxSpeedKt: getMaximum(speedsKt),
  };
}

/** Gaps count for no band. */
export function measureSpeedBands(legs: Sample[][]): number[] {
  const bandSeconds: number[] = [];
  for (const samples of legs) {
    for (let index = 1; index < samples.length; index++) {
      const stepMs = samples[index].t - samples[index - 1].t;
      if (stepMs > MAX_STEP_MS) continue;
      const bandIndex = Math.floor(samples[index].speedKt / SPEED_BAND_WIDTH_KT);
      while (bandSeconds.length <= bandIndex) bandSeconds.push(0);
      bandSeconds[bandIndex] += stepMs / MS_PER_SECOND;
    }
  }
  return bandSeconds.map(Math.round);
}

export function measureNightMin(points: TrackPoint[]): number {
  let nightMs = 0;
  let intervalStart = points[0];
  points.forEach((point, index) => {
    const intervalMs = point.t - intervalStart.t;
    if (intervalMs < DAYLIGHT_CHECK_INTERVAL_MS && index < points.length - 1) return;
    if (isNight(point, point.t - intervalMs / 2)) nightMs += intervalMs;
    intervalStart = point;
  });
  return nightMs / MS_PER_MINUTE;
}
