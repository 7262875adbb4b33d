import type { LatLon } from '@/types/geo';
import type { Approach } from '@/types/navigation';

import { getAngleDifference, toDegrees, toRadians } from '../angles';
import { getCourseOffset, getDestination } from '../geodesy';
import { clamp } from '../math';
import { FEET_PER_NM } from '../units';

export const GLIDEPATH_DEG = 3;
export const GLIDEPATH_SLOPE = Math.tan(toRadians(GLIDEPATH_DEG));
/** The height of one vertical dot per unit of distance from the threshold. */
export const VERTICAL_DOT_SLOPE = Math.tan(toRadians(0.7));
export const DEFAULT_THRESHOLD_CROSSING_HEIGHT_FT = 50;
export const FULL_SCALE_DOTS = 2.5;
export const FINAL_LENGTH_NM = 15;

const LATERAL_DOT_DEG = 2.5;
/** Closer in, an angular scale would turn GPS noise into full deflection. */
const MIN_SENSITIVITY_DISTANCE_NM = 0.1;
const FEET_PER_MINUTE_PER_KNOT = 101.27;
const FINAL_HALF_ANGLE_DEG = 10;
const FINAL_MIN_HALF_WIDTH_FT = 500;
const FINAL_MAX_TRACK_ERROR_DEG = 45;

export type Centreline = Pick<Approach, 'threshold' | 'courseTrueDeg'>;

export type ThresholdOffset = {
  /** Along the course: positive before the threshold, negative past it. */
  distanceNm: number;
  /** Positive to the right of the centreline, looking along the course. */
  crossTrackNm: number;
};

export function getThresholdOffset(centreline: Centreline, position: LatLon): ThresholdOffset {
  const offset = getCourseOffset(centreline.threshold, centreline.courseTrueDeg, position);
  return { distanceNm: -offset.alongTrackNm, crossTrackNm: offset.crossTrackNm };
}

/** The inverse of `getThresholdOffset` for a point on the centreline. */
export function getCentrelinePoint(centreline: Centreline, distanceNm: number): LatLon {
  return getDestination(centreline.threshold, centreline.courseTrueDeg, -distanceNm);
}

/** Returns the glidepath's height above the threshold. */
export function getTargetHeightFt(distanceNm: number, thresholdCrossingHeightFt: number): number {
  return thresholdCrossingHeightFt + distanceNm * FEET_PER_NM * GLIDEPATH_SLOPE;
}

export function getVerticalDotFt(distanceNm: number): number {
  return Math.max(distanceNm, MIN_SENSITIVITY_DISTANCE_NM) * FEET_PER_NM * VERTICAL_DOT_SLOPE;
}

/** Positive above the path. */
export function getVerticalDeviationDots(pathErrorFt: number, distanceNm: number): number {
  return clamp(pathErrorFt / getVerticalDotFt(distanceNm), -FULL_SCALE_DOTS, FULL_SCALE_DOTS);
}

/** Positive to the right of the centreline. */
export function getLateralDeviationDots({ distanceNm, crossTrackNm }: ThresholdOffset): number {
  const angleDeg = toDegrees(
    Math.atan2(crossTrackNm, Math.max(distanceNm, MIN_SENSITIVITY_DISTANCE_NM))
  );
  return clamp(angleDeg / LATERAL_DOT_DEG, -FULL_SCALE_DOTS, FULL_SCALE_DOTS);
}

/** Returns the rate of descent that holds the path, without its fraction: 477 at 90 kt. */
export function getRequiredVerticalSpeedFpm(groundSpeedKt: number): number {
  return Math.trunc(groundSpeedKt * FEET_PER_MINUTE_PER_KNOT * GLIDEPATH_SLOPE);
}

/** Returns the angle between track and course, from 0° to 180°; `null` without a track. */
export function getTrackErrorDeg(
  { courseTrueDeg }: Centreline,
  trackTrueDeg: number | null
): number | null {
  return trackTrueDeg === null ? null : Math.abs(getAngleDifference(courseTrueDeg, trackTrueDeg));
}

export function isOnFinal(offset: ThresholdOffset, trackErrorDeg: number | null): boolean {
  const halfWidthNm = Math.max(
    offset.distanceNm * Math.tan(toRadians(FINAL_HALF_ANGLE_DEG)),
    FINAL_MIN_HALF_WIDTH_FT / FEET_PER_NM
  );
  return (
    offset.distanceNm > 0 &&
    offset.distanceNm <= FINAL_LENGTH_NM &&
    Math.abs(offset.crossTrackNm) <= halfWidthNm &&
    trackErrorDeg !== null &&
    trackErrorDeg <= FINAL_MAX_TRACK_ERROR_DEG
  );
}
