// Finds the approaches within a leg, and tells a touch-and-go from a go-around. Altitude is too
// inaccurate to show runway contact, so the evidence is the shape of the profiles: on its wheels an
// aircraft slows below its flying speed and stays level, while a go-around keeps its speed.
import type { EpochMs } from '@/types/time';

import { type AirfieldIndex, canBeOnRunway } from './airfields';
import { estimateHeightFt } from './estimateHeightFt';
import type { Leg } from './findLegs';
import { hasAltitudeProfile } from './flightEvidence';
import { getSpeeds, type Sample, sliceByTime } from './samples';
import {
  expandRange,
  findMinimumBy,
  findValleys,
  getMedian,
  getMinimum,
  splitBetween,
} from './series';
import type { Site, StopSite } from './stops';
import { filterInSteps, mapInSteps, type Steps } from '../steps';

const MIN_DESCENT_AND_CLIMB_FT = 150;
/** For a track that ends just after a touch-and-go. */
const MIN_FINAL_CLIMB_FT = 50;
/** On a 3° path, a go-around from `MAX_GO_AROUND_HEIGHT_FT` starts 1 NM before the threshold. */
const MAX_GO_AROUND_HEIGHT_FT = 300;
const GO_AROUND_MARGIN_NM = 1;
/** Excludes the downwind leg, which is parallel to the runway. */
const ON_RUNWAY_MARGIN_NM = 0.15;
/** The change of the altitude error during a flight, plus the slope of a runway. */
const MAX_CONTACT_HEIGHT_FT = 150;

/** The bottom of an approach is the time within this height of its lowest point. */
const BOTTOM_HEIGHT_FT = 30;
/** Phones filter altitude more than speed, so the slowest point can precede the bottom. */
const MAX_ALTITUDE_LAG_MS = 15_000;
/** Flying speed is measured this long before and after the slowest point. */
const FLYING_SPEED_WINDOW_MS = { from: 10_000, to: 25_000 };
/** The same, measured from the ends of a bottom that is at runway height. */
const BESIDE_BOTTOM_WINDOW_MS = { from: 5_000, to: 20_000 };
/** A dip that flying does not explain: approach speed is about 15 kt above the stall. */
const DEEP_SPEED_DIP_KT = 14;
/** A smaller dip, which a gust can cause too, counts only with a bottom as long as a ground roll. */
const MIN_SPEED_DIP_KT = 8;
const MIN_GROUND_ROLL_MS = 15_000;
/** No circuit is shorter, so closer low points are noise within one approach. */
const MIN_APPROACH_INTERVAL_MS = 60_000;

type TimeRange = { from: EpochMs; to: EpochMs };
type Approach = Site & { kind: 'touchAndGo' | 'goAround' };

export type ApproachContext = {
  airfields: AirfieldIndex;
  /** Where the track is known to be on the ground. These calibrate its altitude. */
  groundSites: StopSite[];
};

/** Returns how much slower `slowest` is than the flight in both windows beside `range`. */
function getSpeedDipKt(
  samples: Sample[],
  slowest: Sample,
  range: TimeRange = { from: slowest.t, to: slowest.t },
  windowMs = FLYING_SPEED_WINDOW_MS
): number {
  const flyingSpeedsKt = [
    sliceByTime(samples, range.from - windowMs.to, range.from - windowMs.from),
    sliceByTime(samples, range.to + windowMs.from, range.to + windowMs.to),
  ]
    .map((windowSamples) => getMedian(getSpeeds(windowSamples)))
    .filter((flyingSpeedKt) => flyingSpeedKt !== null);
  return (getMinimum(flyingSpeedsKt) ?? slowest.speedKt) - slowest.speedKt;
}

/** The limits lie midway between samples, so that the duration does not shrink with their rate. */
function findBottom(samples: Sample[], lowestIndex: number): TimeRange {
  const ceilingFt = (samples[lowestIndex].altMsl ?? 0) + BOTTOM_HEIGHT_FT;
  const { firstIndex, lastIndex } = expandRange(
    samples,
    lowestIndex,
    ({ altMsl }) => altMsl !== null && altMsl <= ceilingFt
  );
  // A valley has higher samples on both sides.
  return {
    from: (samples[firstIndex - 1].t + samples[firstIndex].t) / 2,
    to: (samples[lastIndex].t + samples[lastIndex + 1].t) / 2,
  };
}

function classifyLowPoint(
  samples: Sample[],
  index: number,
  { airfields, groundSites }: ApproachContext
): Approach | null {
  const lowest = samples[index];
  const airport = airfields.findAirport(lowest, GO_AROUND_MARGIN_NM);
  const heightFt = estimateHeightFt({ sample: lowest, airport }, groundSites);
  if (!airport && heightFt === null) return null;

  const bottom = findBottom(samples, index);
  const searchStart = bottom.from - MAX_ALTITUDE_LAG_MS;
  const slowest = findMinimumBy(
    sliceByTime(samples, searchStart, bottom.to),
    ({ speedKt }) => speedKt
  );
  const speedDipKt = getSpeedDipKt(samples, slowest);
  const isDeepDip = speedDipKt >= DEEP_SPEED_DIP_KT;
  // A long ground roll is slow throughout, which hides its dip. So is a low pass, but higher.
  const isSlowOnRunway =
    heightFt !== null &&
    heightFt < BOTTOM_HEIGHT_FT &&
    getSpeedDipKt(samples, slowest, bottom, BESIDE_BOTTOM_WINDOW_MS) >= MIN_SPEED_DIP_KT;
  const isGroundRoll =
    (speedDipKt >= MIN_SPEED_DIP_KT || isSlowOnRunway) &&
    bottom.to - bottom.from >= MIN_GROUND_ROLL_MS;
  const isAligned = !airport || canBeOnRunway(airport, lowest.trackDeg);

  // Where the elevation is unknown, slow flight overhead must be ruled out by all other evidence.
  const isContact =
    heightFt === null
      ? isDeepDip && isGroundRoll && isAligned
      : heightFt <= MAX_CONTACT_HEIGHT_FT && (isDeepDip || isGroundRoll);
  const contactAirport = airfields.findAirport(slowest);
  if (isContact && (contactAirport || !airport)) {
    return { kind: 'touchAndGo', sample: slowest, airport: contactAirport };
  }
  const isGoAround = heightFt !== null && heightFt <= MAX_GO_AROUND_HEIGHT_FT && isAligned;
  return isGoAround ? { kind: 'goAround', sample: lowest, airport } : null;
}

function* findByAltitude(legSamples: Sample[], context: ApproachContext): Steps<Approach[]> {
  const samples = yield* filterInSteps(legSamples, ({ altMsl }) => altMsl !== null);
  const altitudes = yield* mapInSteps(samples, ({ altMsl }) => altMsl ?? 0);
  const approaches: Approach[] = [];
  for (const index of findValleys(altitudes, MIN_DESCENT_AND_CLIMB_FT, MIN_FINAL_CLIMB_FT)) {
    yield;
    const approach = classifyLowPoint(samples, index, context);
    if (approach) approaches.push(approach);
  }
  return approaches;
}

/** Without altitude, only a deep speed dip along a runway shows a touch-and-go. */
function findBySpeed(samples: Sample[], { airfields }: ApproachContext): Approach[] {
  return findValleys(getSpeeds(samples), DEEP_SPEED_DIP_KT).flatMap((index) => {
    const sample = samples[index];
    const airport = airfields.findAirport(sample, ON_RUNWAY_MARGIN_NM);
    const isContact =
      airport !== null &&
      canBeOnRunway(airport, sample.trackDeg) &&
      getSpeedDipKt(samples, sample) >= DEEP_SPEED_DIP_KT;
    return isContact ? [{ kind: 'touchAndGo', sample, airport }] : [];
  });
}

export function* findApproaches(
  { samples, liftoff, touchdown }: Leg,
  context: ApproachContext
): Steps<Approach[]> {
  const earliest = liftoff ? liftoff.t + MIN_APPROACH_INTERVAL_MS : -Infinity;
  const latest = touchdown ? touchdown.t - MIN_APPROACH_INTERVAL_MS : Infinity;
  const candidates = hasAltitudeProfile(samples)
    ? yield* findByAltitude(samples, context)
    : findBySpeed(samples, context);
  return splitBetween(
    candidates.filter(({ sample }) => sample.t >= earliest && sample.t <= latest),
    (previous, next) => next.sample.t - previous.sample.t >= MIN_APPROACH_INTERVAL_MS
  ).map((group) => group.find(({ kind }) => kind === 'touchAndGo') ?? group[0]);
}
