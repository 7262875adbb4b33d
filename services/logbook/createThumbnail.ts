import simplify from 'simplify-js';

import { normalizeSignedAngle, toRadians } from '@/aviation/angles';
import { THUMBNAIL_SIZE } from '@/types/flight';
import type { LatLon } from '@/types/geo';

const MAX_SAMPLE_COUNT = 600;
const TOLERANCE = THUMBNAIL_SIZE / 100;

/** Returns the track's outline, north up and centred, or `null` if the track has no extent. */
export function createThumbnail(points: LatLon[]): string | null {
  if (points.length < 2) return null;
  const [origin] = points;
  const lastIndex = points.length - 1;
  const step = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  const samples = Array.from(
    { length: Math.ceil(lastIndex / step) + 1 },
    (_, index) => points[Math.min(index * step, lastIndex)]
  ).map(({ lat, lon }) => ({
    x: normalizeSignedAngle(lon - origin.lon) * Math.cos(toRadians(origin.lat)),
    y: origin.lat - lat,
  }));

  const xValues = samples.map(({ x }) => x);
  const yValues = samples.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const extent = Math.max(right - left, bottom - top);
  if (extent === 0) return null;

  const scaledSamples = samples.map(({ x, y }) => ({
    x: THUMBNAIL_SIZE * (0.5 + (x - (left + right) / 2) / extent),
    y: THUMBNAIL_SIZE * (0.5 + (y - (top + bottom) / 2) / extent),
  }));
  return simplify(scaledSamples, TOLERANCE, true)
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}
