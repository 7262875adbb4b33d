import type { Airport } from '@/types/airport';
import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

import { createAirfieldIndex } from './airfields';
import { cleanTrack } from './cleanTrack';
import { findRunwayTransition } from './findRunwayTransition';
import { findTaxiLimit } from './findTaxiLimit';
import { isFlightSegment } from './flightEvidence';
import { createSamples, getAltitudes, getDurationMs, getSpeeds, sliceByTime } from './samples';
import { getMinimum } from './series';
import { findStops } from './stops';
import { LANDING_SPEED_KT, MIN_CLIMB_FT } from './thresholds';
import type { Steps } from '../steps';

/** A takeoff is reported for this long after the start of its roll. */
const MAX_TAKEOFF_AGE_MS = 180_000;

export type LiveTakeoff = { liftoffAt: EpochMs; taxiStartAt: EpochMs };

/** A cheap precondition of `findLiveTakeoff`: the last minutes hold a slow point and a climb. */
export function canEndInTakeoff(points: TrackPoint[]): boolean {
  const last = points.at(-1);
  if (!last || last.altMsl === null) return false;
  const recentCount = sliceByTime(points, last.t - MAX_TAKEOFF_AGE_MS, last.t).length;
  // One more point reaches across a gap that hides the takeoff roll.
  const recentPoints = points.slice(-recentCount - 1);
  return (
    last.altMsl - (getMinimum(getAltitudes(recentPoints)) ?? Infinity) >= MIN_CLIMB_FT &&
    (getMinimum(getSpeeds(recentPoints)) ?? 0) < LANDING_SPEED_KT
  );
}

/** Returns the takeoff that `points` end in: a roll along a runway, then a climb. */
export function* findLiveTakeoff(
  points: TrackPoint[],
  airports: Airport[]
): Steps<LiveTakeoff | null> {
  const airfields = createAirfieldIndex(airports);
  const samples = yield* createSamples(yield* cleanTrack(points));
  const stop = (yield* findStops(samples, airfields)).at(-1);
  if (!stop?.end.airport) return null;

  const climb = samples.slice(stop.lastIndex);
  if (getDurationMs(climb.slice(1)) > MAX_TAKEOFF_AGE_MS) return null;
  if (!(yield* isFlightSegment({ samples: climb, departure: stop.end, arrival: null })))
    return null;

  const liftoff = findRunwayTransition({ site: stop.end, samples: climb });
  const groundSamples = sliceByTime(samples, -Infinity, liftoff.t).reverse();
  return {
    liftoffAt: liftoff.t,
    taxiStartAt: findTaxiLimit(liftoff, groundSamples, airfields).time,
  };
}
