import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import simplify from 'simplify-js';

import type { AirspaceDefinition, LonLat, Ring } from '@/types/airspace';
import type { GeoBounds, LatLon } from '@/types/geo';

import { toRadians } from '../angles';
import { NM_PER_DEGREE } from '../geodesy';
import { METERS_PER_NM } from '../units';

const SIMPLIFICATION_TOLERANCE_DEG = 30 / METERS_PER_NM / NM_PER_DEGREE;
const MIN_RING_VERTEX_COUNT = 4;

type Area = Pick<AirspaceDefinition, 'rings' | 'bounds'>;

/** Returns the equivalent of `lon` that lies within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Closes a boundary and simplifies it to 30 m. Returns `null` if `points` enclose no area. */
export function createRing(points: LatLon[]): Ring | null {
  if (points.length === 0) return null;
  const lonScale = Math.cos(toRadians(points[0].lat));
  const vertices: { x: number; y: number; position: LonLat }[] = [];
  let previousLon = points[0].lon;
  for (const point of points) {
    const lon = unwrapLongitude(point.lon, previousLon);
    vertices.push({ x: lon * lonScale, y: point.lat, position: [lon, point.lat] });
    previousLon = lon;
  }
  vertices.push(vertices[0]);

  // An area narrower than the tolerance would collapse, so it keeps every corner.
  for (const tolerance of [SIMPLIFICATION_TOLERANCE_DEG, SIMPLIFICATION_TOLERANCE_DEG / 100]) {
    const keptVertices = simplify(vertices, tolerance, true) as typeof vertices;
    if (keptVertices.length >= MIN_RING_VERTEX_COUNT) {
      return keptVertices.map(({ position }) => position);
    }
  }
  return null;
}

export function getRingBounds(ring: Ring): GeoBounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lon, lat] of ring) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** Returns `bounds` with `east` beyond 180° where they cross the antimeridian. */
export function unwrapBounds(bounds: GeoBounds): GeoBounds {
  return bounds.west <= bounds.east ? bounds : { ...bounds, east: bounds.east + 360 };
}

export function containsBounds(outerBounds: GeoBounds, innerBounds: GeoBounds): boolean {
  const outer = unwrapBounds(outerBounds);
  const inner = unwrapBounds(innerBounds);
  const lonOffset = unwrapLongitude(inner.west, (outer.west + outer.east) / 2) - inner.west;
  return (
    inner.south >= outer.south &&
    inner.north <= outer.north &&
    inner.west + lonOffset >= outer.west &&
    inner.east + lonOffset <= outer.east
  );
}

/** Returns a predicate that tells whether an area's bounds overlap `region`. */
export function createOverlapTest(region: GeoBounds): (area: Area) => boolean {
  const { south, west, north, east } = unwrapBounds(region);
  return ({ bounds }) =>
    bounds.south <= north &&
    bounds.north >= south &&
    ((bounds.west <= east && bounds.east >= west) ||
      (bounds.west - 360 <= east && bounds.east - 360 >= west) ||
      (bounds.west + 360 <= east && bounds.east + 360 >= west));
}

export function getSegmentBounds(from: LatLon, to: LatLon): GeoBounds {
  return getRingBounds([
    [from.lon, from.lat],
    [unwrapLongitude(to.lon, from.lon), to.lat],
  ]);
}

export function containsPosition({ rings, bounds }: Area, position: LatLon): boolean {
  if (position.lat < bounds.south || position.lat > bounds.north) return false;
  const lon = unwrapLongitude(position.lon, (bounds.west + bounds.east) / 2);
  if (lon < bounds.west || lon > bounds.east) return false;
  return booleanPointInPolygon([lon, position.lat], { type: 'Polygon', coordinates: rings });
}

/** Returns the fractions of the segment at which it crosses the area's rings, in ascending order. */
export function findCrossingFractions({ rings, bounds }: Area, from: LatLon, to: LatLon): number[] {
  const fromLat = from.lat;
  const fromLon = unwrapLongitude(from.lon, (bounds.west + bounds.east) / 2);
  const toLon = unwrapLongitude(to.lon, fromLon);
  const deltaLon = toLon - fromLon;
  const deltaLat = to.lat - fromLat;
  const squaredLength = deltaLon * deltaLon + deltaLat * deltaLat;
  const fractions: number[] = [];
  for (const ring of rings) {
    let previousSide = 0;
    for (let index = 0; index < ring.length; index++) {
      const vertex = ring[index];
      // The cross product's sign tells on which side of the segment's line the vertex lies.
      const side = deltaLon * (vertex[1] - fromLat) - deltaLat * (vertex[0] - fromLon);
      if (index > 0 && side > 0 !== previousSide > 0) {
        const previous = ring[index - 1];
        const edgeFraction = previousSide / (previousSide - side);
        const lon = previous[0] + (vertex[0] - previous[0]) * edgeFraction;
        const lat = previous[1] + (vertex[1] - previous[1]) * edgeFraction;
        const fraction = ((lon - fromLon) * deltaLon + (lat - fromLat) * deltaLat) / squaredLength;
        if (fraction >= 0 && fraction <= 1) fractions.push(fraction);
      }
      previousSide = side;
    }
  }
  return fractions.sort((first, second) => first - second);
}
