import { forEachInSteps, type Steps } from '@/aviation/steps';
import { MS_PER_SECOND } from '@/constants/time';
import type { TrackPoint } from '@/types/track';

/** About 100 m, so that formats with fewer decimals give the same id. */
const COORDINATE_FRACTION_DIGITS = 3;

/**
 * Identifies an imported track by when and where it starts and when it ends. The same recording
 * has the same id under another file name or in another format. `points` must not be empty.
 */
export function* getTrackId(points: TrackPoint[]): Steps<string> {
  let first = points[0];
  let last = points[0];
  yield* forEachInSteps(points, (point) => {
    if (point.t < first.t) first = point;
    if (point.t > last.t) last = point;
  });
  return [
    'import',
    Math.floor(first.t / MS_PER_SECOND),
    Math.floor(last.t / MS_PER_SECOND),
    Math.round((first.lat + 90) * 10 ** COORDINATE_FRACTION_DIGITS),
    Math.round((first.lon + 180) * 10 ** COORDINATE_FRACTION_DIGITS),
  ].join('_');
}
