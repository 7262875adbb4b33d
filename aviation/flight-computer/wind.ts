import { normalizeBearing, toDegrees, toRadians } from '../angles';

const MIN_SPEED_KT = 0.5;

export type Wind = { fromDeg: number; speedKt: number };

/** A tailwind is a negative headwind. The crosswind is positive from the right. */
export type WindComponents = { headwindKt: number; crosswindKt: number };

/** `wind` and `directionDeg` must use the same north. */
export function getWindComponents(wind: Wind, directionDeg: number): WindComponents {
  const angle = toRadians(wind.fromDeg - directionDeg);
  return {
    headwindKt: wind.speedKt * Math.cos(angle),
    crosswindKt: wind.speedKt * Math.sin(angle),
  };
}

export type HeadingSolution =
  | { status: 'solved'; headingDeg: number; correctionDeg: number; groundSpeedKt: number }
  | { status: 'crosswindTooStrong' | 'headwindTooStrong' };

/** The wind correction angle is positive to the right. */
export function solveHeading(courseDeg: number, tasKt: number, wind: Wind): HeadingSolution {
  const { headwindKt, crosswindKt } = getWindComponents(wind, courseDeg);
  if (Math.abs(crosswindKt) >= tasKt) return { status: 'crosswindTooStrong' };
  const correction = Math.asin(crosswindKt / tasKt);
  const groundSpeedKt = tasKt * Math.cos(correction) - headwindKt;
  if (groundSpeedKt < MIN_SPEED_KT) return { status: 'headwindTooStrong' };
  const correctionDeg = toDegrees(correction);
  const headingDeg = normalizeBearing(courseDeg + correctionDeg);
  return { status: 'solved', headingDeg, correctionDeg, groundSpeedKt };
}

export type WindTriangle = {
  headingDeg: number;
  tasKt: number;
  trackDeg: number;
  groundSpeedKt: number;
};

/** Returns `null` for a calm, which has no direction. */
export function solveWind({
  headingDeg,
  tasKt,
  trackDeg,
  groundSpeedKt,
}: WindTriangle): Wind | null {
  const correction = toRadians(headingDeg - trackDeg);
  const headwindKt = tasKt * Math.cos(correction) - groundSpeedKt;
  const crosswindKt = tasKt * Math.sin(correction);
  const speedKt = Math.hypot(headwindKt, crosswindKt);
  if (speedKt < MIN_SPEED_KT) return null;
  const fromDeg = normalizeBearing(trackDeg + toDegrees(Math.atan2(crosswindKt, headwindKt)));
  return { fromDeg, speedKt };
}
