import simplify from 'simplify-js';

import { normalizeSignedAngle } from '@/aviation/angles';
import { splitBetween } from '@/aviation/flight-analysis/series';
import { getMetersPerPoint, getWorldSize, toWorldY } from '@/aviation/mercator';
import type { ScreenPoint } from '@/types/mapScene';
import type { TrackPoint } from '@/types/track';

import { getColorLevel, type TrackRanges } from './trackColors';

/** `x` and `y` are Web Mercator coordinates, in which the world is one unit wide. */
export type Vertex = { x: number; y: number; point: TrackPoint };

const TOLERANCE_PT = 0.5;
/** Finer detail is GPS noise, and would keep every point when zoomed in. */
const MIN_TOLERANCE_M = 3;
/** Douglas-Peucker is quadratic in the number of circuits, so it runs on blocks of this size. */
const BLOCK_VERTEX_COUNT = 200;
const MIN_COLOR_SPACING_PT = 4;
const MAX_COLOR_LEVEL_CHANGE = 1.5;

/** Returns the stretches between gaps. `x` continues across the antimeridian. */
export function projectTrack(points: TrackPoint[], maxStepMs: number): Vertex[][] {
  const originLon = points[0].lon;
  const vertices = points.map((point) => ({
    x: (originLon + normalizeSignedAngle(point.lon - originLon)) / 360,
    y: toWorldY(point.lat),
    point,
  }));
  return splitBetween(vertices, (previous, next) => next.point.t - previous.point.t > maxStepMs);
}

function findCorners(vertices: Vertex[], tolerance: number): ScreenPoint[] {
  const corners: ScreenPoint[] = [vertices[0]];
  for (let start = 0; start < vertices.length - 1; start += BLOCK_VERTEX_COUNT) {
    const block = vertices.slice(start, start + BLOCK_VERTEX_COUNT + 1);
    corners.push(...simplify(block, tolerance).slice(1));
  }
  return corners;
}

function hasLevelChanged(from: number | null, to: number | null): boolean {
  if (from === null || to === null) return from !== to;
  return Math.abs(to - from) >= MAX_COLOR_LEVEL_CHANGE;
}

function hasColorChanged(from: TrackPoint, to: TrackPoint, ranges: TrackRanges): boolean {
  const { altitudeFt, speedKt } = ranges;
  return (
    hasLevelChanged(getColorLevel(from.altMsl, altitudeFt), getColorLevel(to.altMsl, altitudeFt)) ||
    hasLevelChanged(getColorLevel(from.speedKt, speedKt), getColorLevel(to.speedKt, speedKt))
  );
}

/** Keeps the vertices that change the line's shape or one of its colours visibly at `zoom`. */
export function simplifyStretch(vertices: Vertex[], ranges: TrackRanges, zoom: number): Vertex[] {
  const worldSize = getWorldSize(zoom);
  const metersPerPoint = getMetersPerPoint({ center: vertices[0].point, zoom, headingTrueDeg: 0 });
  const tolerance = Math.max(TOLERANCE_PT, MIN_TOLERANCE_M / metersPerPoint) / worldSize;
  const minSpacing = MIN_COLOR_SPACING_PT / worldSize;
  const corners = findCorners(vertices, tolerance);

  const kept: Vertex[] = [];
  let cornerIndex = 0;
  let last = vertices[0];
  for (const vertex of vertices) {
    const isCorner = vertex === corners[cornerIndex];
    if (isCorner) cornerIndex++;
    const isSpaced = Math.abs(vertex.x - last.x) + Math.abs(vertex.y - last.y) >= minSpacing;
    if (isCorner || (isSpaced && hasColorChanged(last.point, vertex.point, ranges))) {
      kept.push(vertex);
      last = vertex;
    }
  }
  return kept;
}
