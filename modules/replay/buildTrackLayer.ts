// The speed line is twice as wide as it looks, and the altitude line covers its left half. That
// offset is computed for one zoom. During a pinch it shrinks or grows, and both lines stay visible.
import { normalizeSignedAngle } from '@/aviation/angles';
import { getWorldSize, toLatitude } from '@/aviation/mercator';
import type { LatLon } from '@/types/geo';
import type { MapLayer, MapPolyline } from '@/types/mapScene';

import { simplifyStretch, type Vertex } from './simplifyTrack';
import { createColorRamp, getColorLevel, type TrackPalette, type TrackRanges } from './trackColors';

const LINE_WIDTH = 3.5;
const CASING_WIDTH = 2 * LINE_WIDTH + 2.5;
/** Sections are stacked in time order, so that each circuit covers the earlier ones with both lines. */
const MIN_SECTION_VERTEX_COUNT = 30;
const MAX_SECTION_COUNT = 40;

function offsetToLeft(vertices: Vertex[], distance: number): LatLon[] {
  return vertices.map((vertex, index) => {
    const previous = vertices[index - 1] ?? vertex;
    const next = vertices[index + 1] ?? vertex;
    const lengthBefore = Math.hypot(vertex.x - previous.x, vertex.y - previous.y) || 1;
    const lengthAfter = Math.hypot(next.x - vertex.x, next.y - vertex.y) || 1;
    const directionX = (vertex.x - previous.x) / lengthBefore + (next.x - vertex.x) / lengthAfter;
    const directionY = (vertex.y - previous.y) / lengthBefore + (next.y - vertex.y) / lengthAfter;
    const scale = distance / (Math.hypot(directionX, directionY) || 1);
    return {
      lat: toLatitude(vertex.y - directionX * scale),
      lon: normalizeSignedAngle((vertex.x + directionY * scale) * 360),
    };
  });
}

function sliceLine(line: MapPolyline, start: number, end: number): MapPolyline {
  return {
    ...line,
    id: `${line.id}-${end}`,
    points: line.points.slice(start, end + 1),
    pointColors: line.pointColors?.slice(start, end + 1),
  };
}

function interleaveSections(
  speed: MapPolyline,
  altitude: MapPolyline,
  size: number
): MapPolyline[] {
  const sections: MapPolyline[] = [];
  for (let start = 0; start < speed.points.length - 1; start += size) {
    // The altitude line starts earlier, to cover the round cap of the wider speed line.
    const altitudeStart = Math.max(0, start - 2);
    sections.push(
      sliceLine(speed, start, start + size),
      sliceLine(altitude, altitudeStart, start + size)
    );
  }
  return sections;
}

type Options = { ranges: TrackRanges; palette: TrackPalette; zoom: number };

/** `stretches` come from `projectTrack`. */
export function buildTrackLayer(
  stretches: Vertex[][],
  { ranges, palette, zoom }: Options
): MapLayer {
  const lines = stretches
    .filter((vertices) => vertices.length > 1)
    .map((vertices) => simplifyStretch(vertices, ranges, zoom));
  const vertexCount = lines.reduce((sum, vertices) => sum + vertices.length, 0);
  const sectionSize = Math.max(
    MIN_SECTION_VERTEX_COUNT,
    Math.ceil(vertexCount / MAX_SECTION_COUNT)
  );
  const altitudeRamp = createColorRamp(palette.altitude);
  const speedRamp = createColorRamp(palette.speed);
  const getColor = (ramp: string[], level: number | null): string =>
    level === null ? palette.unknown : ramp[Math.round(level)];

  const casings = lines.map((vertices, index) => ({
    id: `casing-${index}`,
    points: vertices.map(({ point }) => point),
    color: palette.casing,
    width: CASING_WIDTH,
  }));
  const sections = lines.flatMap((vertices, index) => {
    const { points } = casings[index];
    const speed = {
      id: `speed-${index}`,
      points,
      color: palette.unknown,
      pointColors: points.map(({ speedKt }) =>
        getColor(speedRamp, getColorLevel(speedKt, ranges.speedKt))
      ),
      width: 2 * LINE_WIDTH,
    };
    const altitude = {
      id: `altitude-${index}`,
      points: offsetToLeft(vertices, LINE_WIDTH / 2 / getWorldSize(zoom)),
      color: palette.unknown,
      pointColors: points.map(({ altMsl }) =>
        getColor(altitudeRamp, getColorLevel(altMsl, ranges.altitudeFt))
      ),
      width: LINE_WIDTH,
    };
    return interleaveSections(speed, altitude, sectionSize);
  });
  return { id: 'replay-track', polylines: [...casings, ...sections] };
}
