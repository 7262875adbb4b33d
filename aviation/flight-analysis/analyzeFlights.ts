// The stages: clean the track, smooth it into samples, find the stops, keep the segments between
// them that were flown (legs), find the approaches within each leg, and group the legs into flights.
import { MS_PER_MINUTE } from '@/constants/time';
import type { Airport } from '@/types/airport';
import type { AnalyzedFlight, FlightSummary, TrackPoint } from '@/types/track';

import { type AirfieldIndex, createAirfieldIndex } from './airfields';
import { countPatterns } from './countPatterns';
import type { ApproachContext } from './findApproaches';
import { findLegs } from './findLegs';
import { findRunwayEvents, type RunwayEvent, toFlightEvent } from './findRunwayEvents';
import { getLegEnd, getLegStart, groupLegs, type LegGroup } from './groupLegs';
import {
  measureDistanceNm,
  measureExtremes,
  measureNightMin,
  measureSpeedBands,
} from './measurements';
import { createSamples, type Sample, sliceByTime } from './samples';
import { MIN_PARKED_DURATION_MS } from './thresholds';
import { interpolate } from '../math';
import { filterInSteps, flattenInSteps, mapInSteps, type Steps } from '../steps';

/** Half the shortest parking time, so that two flights share no point. */
const PARKED_MARGIN_MS = MIN_PARKED_DURATION_MS / 2 - 1;
/** Allows for position noise. Faster movement outside the block time is driving. */
const MAX_PARKED_SPEED_KT = 10;
/** The ground roll on each side of a touch-and-go's slowest point. */
const GROUND_ROLL_HALF_DURATION_MS = 8_000;
/** A lookup for every point would be the largest cost of the analysis. */
const ELEVATION_LOOKUP_INTERVAL_MS = 5_000;
/** One circuit. A track that ends in the air longer after a landing has an unknown destination. */
const MAX_FINAL_CLIMB_MS = 5 * MS_PER_MINUTE;
/** The fraction of the analysis that is done after each stage. The summaries take the rest. */
const PROGRESS = { elevation: 0.2, samples: 0.45, legs: 0.55 };

function addGroundElevation(points: TrackPoint[], airfields: AirfieldIndex): Steps<TrackPoint[]> {
  let lookupTime = -Infinity;
  let elevationFt: number | null = null;
  return mapInSteps(points, (point) => {
    if (point.t - lookupTime >= ELEVATION_LOOKUP_INTERVAL_MS) {
      lookupTime = point.t;
      elevationFt = airfields.getGroundElevationFt(point);
    }
    const isUnchanged = point.groundElev !== null || elevationFt === null;
    return isUnchanged ? point : { ...point, groundElev: elevationFt };
  });
}

/** Returns the points of the block time, and the stationary ones just before and after it. */
function selectPoints({ blockOff, blockOn }: LegGroup, points: TrackPoint[]): TrackPoint[] {
  const takeWhileParked = (candidates: TrackPoint[]): TrackPoint[] => {
    const movingIndex = candidates.findIndex(({ speedKt }) => (speedKt ?? 0) > MAX_PARKED_SPEED_KT);
    return movingIndex === -1 ? candidates : candidates.slice(0, movingIndex);
  };
  const before = sliceByTime(points, blockOff - PARKED_MARGIN_MS, blockOff).reverse();
  const after = sliceByTime(points, blockOn, blockOn + PARKED_MARGIN_MS);
  return sliceByTime(
    points,
    takeWhileParked(before).at(-1)?.t ?? blockOff,
    takeWhileParked(after).at(-1)?.t ?? blockOn
  );
}

function findGroundRolls(samples: Sample[], events: RunwayEvent[]): Set<Sample> {
  return new Set(
    events
      .filter(({ kind }) => kind === 'touchAndGo')
      .flatMap(({ sample: { t } }) =>
        sliceByTime(samples, t - GROUND_ROLL_HALF_DURATION_MS, t + GROUND_ROLL_HALF_DURATION_MS)
      )
  );
}

function* summarizeFlight(
  { legs, blockOff, blockOn }: LegGroup,
  points: TrackPoint[],
  context: ApproachContext
): Steps<FlightSummary> {
  const events: RunwayEvent[] = [];
  for (const leg of legs) events.push(...(yield* findRunwayEvents(leg, context)));
  const liftoffs = events.filter(({ kind }) => kind === 'takeoff' || kind === 'touchAndGo');
  const landings = events.filter(({ kind }) => kind === 'fullStop' || kind === 'touchAndGo');
  const legSamples = legs.map(({ samples }) => samples);
  const flightSamples = yield* flattenInSteps(legSamples);
  const rollSamples = findGroundRolls(flightSamples, events);
  const airborneSamples = yield* filterInSteps(flightSamples, (sample) => !rollSamples.has(sample));
  const flightMs = legs.reduce((sum, leg) => sum + getLegEnd(leg) - getLegStart(leg), 0);
  const startsInAir = legs[0].liftoff === null;
  const endsInAir = legs[legs.length - 1].touchdown === null;
  const blockMs = startsInAir || endsInAir ? null : blockOn - blockOff;
  const finalLanding = landings
    .filter(({ sample }) => !endsInAir || blockOn - sample.t <= MAX_FINAL_CLIMB_MS)
    .at(-1);

  return {
    startedAt: Math.min(points[0].t, blockOff),
    endedAt: Math.max(points[points.length - 1].t, blockOn),
    blockOff: startsInAir ? null : blockOff,
    blockOn: endsInAir ? null : blockOn,
    takeoffAt: legs[0].liftoff?.t ?? null,
    landingAt: finalLanding?.sample.t ?? null,
    taxiMin: blockMs === null ? null : (blockMs - flightMs) / MS_PER_MINUTE,
    flightMin: flightMs / MS_PER_MINUTE,
    blockMin: blockMs === null ? null : blockMs / MS_PER_MINUTE,
    nightMin: yield* measureNightMin(sliceByTime(points, blockOff, blockOn)),
    takeoffs: liftoffs.length,
    landings: landings.length,
    patternCount: yield* countPatterns(events, flightSamples),
    distanceNm: yield* measureDistanceNm(legSamples),
    ...(yield* measureExtremes(airborneSamples)),
    fromIdent: legs[0].departure?.airport?.ident ?? null,
    toIdent: finalLanding?.airport?.ident ?? null,
    events: events.map(toFlightEvent),
    speedBandSeconds: yield* measureSpeedBands(legSamples, rollSamples),
  };
}

/**
 * Returns the flights in a track, in time order. `cleanPoints` come from `cleanTrack`, and
 * `airports` are those within `AIRFIELD_SEARCH_RADIUS_NM` of them.
 */
export function* analyzeFlights(
  cleanPoints: TrackPoint[],
  airports: Airport[]
): Steps<AnalyzedFlight[]> {
  const airfields = createAirfieldIndex(airports);
  const points = yield* addGroundElevation(cleanPoints, airfields);
  yield PROGRESS.elevation;
  const samples = yield* createSamples(points);
  yield PROGRESS.samples;
  const legs = yield* findLegs(samples, airfields);
  const groups = yield* groupLegs(legs, samples, airfields);
  yield PROGRESS.legs;

  const groundSites = legs
    .flatMap(({ departure, arrival }) => [departure, arrival])
    .filter((site) => site !== null);
  const flights: AnalyzedFlight[] = [];
  for (const group of groups) {
    const flightPoints = selectPoints(group, points);
    const summary = yield* summarizeFlight(group, flightPoints, { airfields, groundSites });
    flights.push({ summary, points: flightPoints });
    yield interpolate(PROGRESS.legs, 1, flights.length / groups.length);
  }
  return flights;
}
