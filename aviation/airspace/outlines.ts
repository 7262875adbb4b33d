import type { LatLon } from '@/types/geo';

import { getAngleDifference, normalizeBearing, toDegrees, toRadians } from '../angles';
import { getBearingTrueDeg, getDestination } from '../geodesy';
import { interpolate } from '../math';
import { METERS_PER_NM } from '../units';

const MAX_CHORD_ERROR_NM = 10 / METERS_PER_NM;
const MAX_ARC_STEP_DEG = 10;
/** Limits how far a corridor's corner reaches at a sharp turn, in half widths. */
const MAX_MITER_RATIO = 3;

type Arc = {
  center: LatLon;
  startBearingDeg: number;
  /** Positive clockwise. */
  sweepDeg: number;
  /** Published end points are rounded, so their distances from the centre differ a little. */
  startRadiusNm: number;
  endRadiusNm: number;
};

/** Returns the signed angle from one bearing to another in the given direction. */
export function getSweepDeg(startDeg: number, endDeg: number, isClockwise: boolean): number {
  if (startDeg === endDeg) return 0;
  const direction = isClockwise ? 1 : -1;
  return direction * (normalizeBearing(direction * (endDeg - startDeg)) || 360);
}

/** Returns points along the arc, both ends included. */
export function createArcPoints(arc: Arc): LatLon[] {
  const { center, startBearingDeg, sweepDeg, startRadiusNm, endRadiusNm } = arc;
  const radiusNm = Math.max(startRadiusNm, endRadiusNm, MAX_CHORD_ERROR_NM);
  const stepDeg = toDegrees(2 * Math.acos(1 - MAX_CHORD_ERROR_NM / radiusNm));
  const stepCount = Math.ceil(Math.abs(sweepDeg) / Math.min(stepDeg, MAX_ARC_STEP_DEG)) || 1;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getDestination(
      center,
      startBearingDeg + (sweepDeg * index) / stepCount,
      interpolate(startRadiusNm, endRadiusNm, index / stepCount)
    )
  );
}

function offsetToRight(centerline: LatLon[], offsetNm: number): LatLon[] {
  return centerline.map((point, index) => {
    const previous = centerline[index - 1] as LatLon | undefined;
    const next = centerline[index + 1] as LatLon | undefined;
    const inboundDeg = previous && getBearingTrueDeg(point, previous) + 180;
    const outboundDeg = next && getBearingTrueDeg(point, next);
    const courseDeg = inboundDeg ?? outboundDeg ?? 0;
    const halfTurnDeg = getAngleDifference(courseDeg, outboundDeg ?? courseDeg) / 2;
    const miterRatio = Math.min(1 / Math.cos(toRadians(halfTurnDeg)), MAX_MITER_RATIO);
    return getDestination(point, courseDeg + halfTurnDeg + 90, offsetNm * miterRatio);
  });
}

/** Returns the boundary of an airway. */
export function createCorridorPoints(centerline: LatLon[], widthNm: number): LatLon[] {
  return [
    ...offsetToRight(centerline, widthNm / 2),
    ...offsetToRight([...centerline].reverse(), widthNm / 2),
  ];
}
