// Geometry in world points: Web Mercator at one zoom level, with y pointing south.
import simplify from 'simplify-js';

import { normalizeSignedAngle } from '@/aviation/angles';
import { getWorldSize, toLatitude, toWorldY } from '@/aviation/mercator';
import type { Ring } from '@/types/airspace';
import type { LatLon } from '@/types/geo';
import type { ScreenPoint } from '@/types/mapScene';

const SIMPLIFICATION_TOLERANCE_PT = 0.4;
const MIN_OUTLINE_POINT_COUNT = 4;
/** Limits how far an inset corner moves at a sharp angle, as a multiple of the inset. */
const MAX_MITER_RATIO = 2;

/** A closed ring that runs clockwise, so that the inside is on the right. */
export type Outline = ScreenPoint[];

export function toWorldPoint({ lat, lon }: LatLon, zoomLevel: number): ScreenPoint {
  const worldSize = getWorldSize(zoomLevel);
  return { x: (lon / 360) * worldSize, y: toWorldY(lat) * worldSize };
}

export function fromWorldPoint({ x, y }: ScreenPoint, zoomLevel: number): LatLon {
  const worldSize = getWorldSize(zoomLevel);
  return { lat: toLatitude(y / worldSize), lon: normalizeSignedAngle((x / worldSize) * 360) };
}

function isClockwise(points: ScreenPoint[]): boolean {
  let doubledArea = 0;
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    doubledArea += (from.x - to.x) * (from.y + to.y);
  }
  return doubledArea > 0;
}

/** Projects `ring`, without the detail that is invisible at `zoomLevel`. */
export function createOutline(ring: Ring, zoomLevel: number): Outline {
  const points = ring.map(([lon, lat]) => toWorldPoint({ lat, lon }, zoomLevel));
  const simplifiedPoints = simplify(points, SIMPLIFICATION_TOLERANCE_PT, true);
  const outline = simplifiedPoints.length >= MIN_OUTLINE_POINT_COUNT ? simplifiedPoints : points;
  return isClockwise(outline) ? outline : outline.reverse();
}

/** Returns the unit vector that points inwards from an outline's edge. */
export function getInwardNormal(from: ScreenPoint, to: ScreenPoint): ScreenPoint {
  const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
  return { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
}

export function insetOutline(outline: Outline, insetPt: number): Outline {
  const cornerCount = outline.length - 1;
  return outline.map((point, index) => {
    const before = getInwardNormal(outline[(index + cornerCount - 1) % cornerCount], point);
    const after = getInwardNormal(point, outline[(index + 1) % cornerCount]);
    const cosine = before.x * after.x + before.y * after.y;
    const scale = insetPt / Math.max(1 + cosine, 2 / MAX_MITER_RATIO ** 2);
    return { x: point.x + (before.x + after.x) * scale, y: point.y + (before.y + after.y) * scale };
  });
}
