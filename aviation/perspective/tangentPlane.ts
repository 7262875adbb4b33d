import type { LatLon } from '@/types/geo';

import { toRadians } from '../angles';
import { EARTH_RADIUS_NM } from '../geodesy';
import { FEET_PER_NM } from '../units';
import type { WorldPoint } from './projection';

export const RADIANS_PER_DEGREE = toRadians(1);
const EARTH_RADIUS_FT = EARTH_RADIUS_NM * FEET_PER_NM;

/** A vertical plane through `origin`, such as the one that contains a runway's centreline. */
export type Axis = { origin: WorldPoint; sinBearing: number; cosBearing: number };

/**
 * Projects onto the plane that touches the earth at `origin`. The altitude is kept as it is,
 * because the glidepath formula also ignores the earth's curvature.
 */
export function toWorldPoint(origin: LatLon, position: LatLon, altitudeFt: number): WorldPoint {
  'worklet';
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = position.lat * RADIANS_PER_DEGREE;
  const lonDifference = (position.lon - origin.lon) * RADIANS_PER_DEGREE;
  const north =
    Math.sin(lat) * Math.cos(originLat) -
    Math.cos(lat) * Math.sin(originLat) * Math.cos(lonDifference);
  return {
    x: EARTH_RADIUS_FT * Math.cos(lat) * Math.sin(lonDifference),
    y: EARTH_RADIUS_FT * north,
    z: altitudeFt,
  };
}

/** Converts a true bearing at `position`, whose meridian converges with that of `origin`. */
export function toWorldBearingRad(origin: LatLon, position: LatLon, trueDeg: number): number {
  'worklet';
  const convergenceRad =
    Math.sin((position.lon - origin.lon) * RADIANS_PER_DEGREE) *
    Math.sin(position.lat * RADIANS_PER_DEGREE);
  return trueDeg * RADIANS_PER_DEGREE - convergenceRad;
}

export function createAxis(origin: WorldPoint, bearingRad: number): Axis {
  'worklet';
  return { origin, sinBearing: Math.sin(bearingRad), cosBearing: Math.cos(bearingRad) };
}

export function getAxisPoint(
  { origin, sinBearing, cosBearing }: Axis,
  aheadFt: number,
  rightFt: number,
  aboveFt: number
): WorldPoint {
  'worklet';
  return {
    x: origin.x + aheadFt * sinBearing + rightFt * cosBearing,
    y: origin.y + aheadFt * cosBearing - rightFt * sinBearing,
    z: origin.z + aboveFt,
  };
}

/** Returns how far ahead of the axis's origin `point` lies. */
export function getDistanceAheadFt(axis: Axis, point: WorldPoint): number {
  'worklet';
  return (point.x - axis.origin.x) * axis.sinBearing + (point.y - axis.origin.y) * axis.cosBearing;
}

export function getDistanceRightFt(axis: Axis, point: WorldPoint): number {
  'worklet';
  return (point.x - axis.origin.x) * axis.cosBearing - (point.y - axis.origin.y) * axis.sinBearing;
}
