import type { TrackPoint } from '@/types/track';

import { everyInSteps, type Steps } from '../steps';

/** `sort` cannot pause, so it runs only for the rare track that is out of order. */
export function* sortByTime(points: TrackPoint[]): Steps<TrackPoint[]> {
  const isSorted = yield* everyInSteps(
    points,
    ({ t }, index) => index === 0 || t >= points[index - 1].t
  );
  return isSorted ? points : points.slice().sort((first, second) => first.t - second.t);
}
