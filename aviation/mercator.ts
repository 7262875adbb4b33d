import { MIN_MAP_ZOOM, TILE_SIZE } from '@/constants/map';
import type { GeoBounds, LatLon } from '@/types/geo';
import type { EdgeInsets, MapCamera, MapViewport, ScreenPoint, ViewSize } from '@/types/mapScene';

import { normalizeSignedAngle, toDegrees, toRadians } from './angles';
import { clamp } from './math';

/** The latitude at which the square Web Mercator world ends. */
export const MAX_MERCATOR_LAT = 85.0511;

const EQUATOR_LENGTH_M = 40_075_016.686;
const DEFAULT_FIT_MAX_ZOOM = 15;

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns 0 at the world's northern edge and 1 at its southern edge. */
export function toWorldY(lat: number): number {
  const latRad = toRadians(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT));
  return 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
}

export function toLatitude(worldY: number): number {
  return toDegrees(Math.atan(Math.sinh((0.5 - clamp(worldY, 0, 1)) * 2 * Math.PI)));
}

function rotateClockwise({ x, y }: ScreenPoint, angleDeg: number): ScreenPoint {
  const sin = Math.sin(toRadians(angleDeg));
  const cos = Math.cos(toRadians(angleDeg));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Returns the north-up offset in points, the shorter way around the world. */
export function getPointOffset(from: LatLon, to: LatLon, zoom: number): ScreenPoint {
  const worldSize = getWorldSize(zoom);
  return {
    x: (normalizeSignedAngle(to.lon - from.lon) / 360) * worldSize,
    y: (toWorldY(to.lat) - toWorldY(from.lat)) * worldSize,
  };
}

function addPointOffset(from: LatLon, offset: ScreenPoint, zoom: number): LatLon {
  const worldSize = getWorldSize(zoom);
  return {
    lat: toLatitude(toWorldY(from.lat) + offset.y / worldSize),
    lon: normalizeSignedAngle(from.lon + (offset.x / worldSize) * 360),
  };
}

export function toScreenPoint(position: LatLon, viewport: MapViewport): ScreenPoint {
  const { center, zoom, headingTrueDeg } = viewport.camera;
  const { x, y } = rotateClockwise(getPointOffset(center, position, zoom), -headingTrueDeg);
  return { x: x + viewport.width / 2, y: y + viewport.height / 2 };
}

export function toPosition(point: ScreenPoint, { camera, width, height }: MapViewport): LatLon {
  const offset = { x: point.x - width / 2, y: point.y - height / 2 };
  return addPointOffset(camera.center, rotateClockwise(offset, camera.headingTrueDeg), camera.zoom);
}

/** Returns the viewport's camera, moved so that `position` appears at `point`. */
export function anchorCamera(
  position: LatLon,
  point: ScreenPoint,
  { camera, width, height }: MapViewport
): MapCamera {
  const mirroredPoint = { x: width - point.x, y: height - point.y };
  const centeredViewport = { camera: { ...camera, center: position }, width, height };
  return { ...camera, center: toPosition(mirroredPoint, centeredViewport) };
}

/** Returns bounds that contain the rotated view and `marginPt` more on each side. */
export function getViewportBounds({ camera, width, height }: MapViewport, marginPt = 0): GeoBounds {
  const { center, zoom, headingTrueDeg } = camera;
  const sin = Math.abs(Math.sin(toRadians(headingTrueDeg)));
  const cos = Math.abs(Math.cos(toRadians(headingTrueDeg)));
  const halfWidth = width / 2 + marginPt;
  const halfHeight = height / 2 + marginPt;
  const x = halfWidth * cos + halfHeight * sin;
  const y = halfWidth * sin + halfHeight * cos;
  const northWest = addPointOffset(center, { x: -x, y: -y }, zoom);
  const southEast = addPointOffset(center, { x, y }, zoom);
  const spansWorld = 2 * x >= getWorldSize(zoom);
  return {
    south: southEast.lat,
    west: spansWorld ? -180 : northWest.lon,
    north: northWest.lat,
    east: spansWorld ? 180 : southEast.lon,
  };
}

/** Returns the scale at the camera's centre. */
export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(center.lat))) / getWorldSize(zoom);
}

/** Returns the closest north-up camera that shows all of `points`, which must not be empty. */
export function fitCamera(
  points: LatLon[],
  size: ViewSize,
  padding: EdgeInsets,
  maxZoom = DEFAULT_FIT_MAX_ZOOM
): MapCamera {
  const [origin] = points;
  const min = { x: 0, y: 0 };
  const max = { x: 0, y: 0 };
  for (const point of points) {
    const { x, y } = getPointOffset(origin, point, 0);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const innerWidth = Math.max(1, size.width - padding.left - padding.right);
  const innerHeight = Math.max(1, size.height - padding.top - padding.bottom);
  const scale = Math.min(innerWidth / (max.x - min.x), innerHeight / (max.y - min.y));
  const zoom = clamp(Math.log2(scale), MIN_MAP_ZOOM, maxZoom);
  const center = addPointOffset(origin, { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, 0);
  const innerCenter = { x: padding.left + innerWidth / 2, y: padding.top + innerHeight / 2 };
  return anchorCamera(center, innerCenter, {
    ...size,
    camera: { center, zoom, headingTrueDeg: 0 },
  });
}
