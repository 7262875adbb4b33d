// Spherical formulas on plain coordinates. Turf's equivalents allocate GeoJSON per call and take
// four to six times as long over a track.
import type { GeoBounds, LatLon } from '@/types/geo';

import { normalizeBearing, normalizeSignedAngle, toDegrees, toRadians } from './angles';
import { clamp } from './math';
import { METERS_PER_NM } from './units';

export const EARTH_RADIUS_NM = 6_371_000 / METERS_PER_NM;
export const NM_PER_DEGREE = toRadians(EARTH_RADIUS_NM);

export function getDistanceNm(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(toRadians(to.lat - from.lat) / 2);
  const sinHalfLon = Math.sin(toRadians(to.lon - from.lon) / 2);
  const haversine =
    sinHalfLat * sinHalfLat +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing at `from`. */
export function getBearingTrueDeg(from: LatLon, to: LatLon): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDifference = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

export function getDestination(from: LatLon, bearingTrueDeg: number, distanceNm: number): LatLon {
  const arc = distanceNm / EARTH_RADIUS_NM;
  const bearing = toRadians(bearingTrueDeg);
  const fromLat = toRadians(from.lat);
  const sinLat = clamp(
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing),
    -1,
    1
  );
  const lonDifference = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lon: normalizeSignedAngle(from.lon + toDegrees(lonDifference)),
  };
}

export type CourseOffset = {
  /** Positive ahead of the origin. */
  alongTrackNm: number;
  /** Positive to the right of the course. */
  crossTrackNm: number;
};

/** Locates `position` relative to the great circle that leaves `origin` on `courseTrueDeg`. */
export function getCourseOffset(
  origin: LatLon,
  courseTrueDeg: number,
  position: LatLon
): CourseOffset {
  const arc = getDistanceNm(origin, position) / EARTH_RADIUS_NM;
  const angle = toRadians(getBearingTrueDeg(origin, position) - courseTrueDeg);
  return {
    alongTrackNm: Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc)) * EARTH_RADIUS_NM,
    crossTrackNm: Math.asin(Math.sin(arc) * Math.sin(angle)) * EARTH_RADIUS_NM,
  };
}

/** Returns `segmentCount + 1` evenly spaced points on the great circle, both ends included. */
export function getGreatCirclePoints(from: LatLon, to: LatLon, segmentCount: number): LatLon[] {
  const bearingTrueDeg = getBearingTrueDeg(from, to);
  const segmentNm = getDistanceNm(from, to) / segmentCount;
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getDestination(from, bearingTrueDeg, segmentNm * index)
  );
}

/** Returns the smallest bounds that contain the circle. */
export function getBoundsAround(center: LatLon, radiusNm: number): GeoBounds {
  const latRadiusDeg = radiusNm / NM_PER_DEGREE;
  const south = center.lat - latRadiusDeg;
  const north = center.lat + latRadiusDeg;
  if (south <= -90 || north >= 90) {
    return { south: Math.max(south, -90), west: -180, north: Math.min(north, 90), east: 180 };
  }
  const lonRadiusDeg = toDegrees(
    Math.asin(Math.sin(toRadians(latRadiusDeg)) / Math.cos(toRadians(center.lat)))
  );
  return {
    south,
    west: normalizeSignedAngle(center.lon - lonRadiusDeg),
    north,
    east: normalizeSignedAngle(center.lon + lonRadiusDeg),
  };
}

export function isWithinBounds({ lat, lon }: LatLon, bounds: GeoBounds): boolean {
  const isWithinLongitudes =
    bounds.west <= bounds.east
      ? lon >= bounds.west && lon <= bounds.east
      : lon >= bounds.west || lon <= bounds.east;
  return isWithinLongitudes && lat >= bounds.south && lat <= bounds.north;
}
