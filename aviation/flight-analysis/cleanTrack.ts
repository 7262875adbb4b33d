import { MIN_TRACK_SPEED_KT } from '@/constants/limits';
import { MS_PER_HOUR } from '@/constants/time';
import type { LatLon } from '@/types/geo';
import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

import { getBearingTrueDeg, getDistanceNm } from '../geodesy';
import { removeAltitudeDropouts } from './removeAltitudeDropouts';
import { repairClockJumps } from './repairClockJumps';
import { splitBetweenInSteps } from './series';
import { sortByTime } from './sortByTime';
import {
  everyInSteps,
  filterInSteps,
  flattenInSteps,
  ITEMS_PER_STEP,
  mapInSteps,
  type Steps,
} from '../steps';
import { MAX_OUTLIER_COUNT, MAX_STEP_MS } from './thresholds';
import { interpolate } from '../math';

const MAX_SPEED_KT = 700;
const MIN_ALTITUDE_FT = -2_000;
const MAX_ALTITUDE_FT = 60_000;
/** Position noise, which at a high sampling rate would imply any speed. */
const POSITION_NOISE_NM = 0.05;
/** Phones misdate fixes by up to a second, so speed is derived over this time on each side. */
const DERIVATION_HALF_WINDOW_MS = 3_000;

type TimedPosition = LatLon & { t: EpochMs };

export function isPositionJump(from: TimedPosition, to: TimedPosition): boolean {
  const reachableNm = (MAX_SPEED_KT * (to.t - from.t)) / MS_PER_HOUR;
  return getDistanceNm(from, to) > reachableNm + POSITION_NOISE_NM;
}

/** Receivers without a fix report 0°N 0°E. */
function hasTimeAndPosition({ t, lat, lon }: TrackPoint): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return Number.isFinite(t) && isInRange && (lat !== 0 || lon !== 0);
}

function keepWithin(value: number | null, minimum: number, maximum: number): number | null {
  return value !== null && value >= minimum && value <= maximum ? value : null;
}

function* removeOutliers(points: TrackPoint[]): Steps<TrackPoint[]> {
  const groups = yield* splitBetweenInSteps(points, isPositionJump);
  const longGroups = groups.filter((group) => group.length > MAX_OUTLIER_COUNT);
  return longGroups.length > 0 ? yield* flattenInSteps(longGroups) : points;
}

function removeRepeatedTimes(points: TrackPoint[]): Steps<TrackPoint[]> {
  return filterInSteps(points, ({ t }, index) => index === 0 || t > points[index - 1].t);
}

function* removeImpossibleValues(points: TrackPoint[]): Steps<TrackPoint[]> {
  // Some loggers write 0 in every point for a value that they do not measure.
  const lacksSpeed = yield* everyInSteps(points, ({ speedKt }) => !speedKt);
  const lacksTrack = yield* everyInSteps(points, ({ trackDeg }) => !trackDeg);
  return yield* mapInSteps(points, (point) => {
    const altMsl = keepWithin(point.altMsl, MIN_ALTITUDE_FT, MAX_ALTITUDE_FT);
    const speedKt = lacksSpeed ? null : keepWithin(point.speedKt, 0, MAX_SPEED_KT);
    const sourceTrackDeg = lacksTrack ? null : keepWithin(point.trackDeg, 0, 360);
    const trackDeg = sourceTrackDeg === 360 ? 0 : sourceTrackDeg;
    const isUnchanged =
      altMsl === point.altMsl && speedKt === point.speedKt && trackDeg === point.trackDeg;
    return isUnchanged ? point : { ...point, altMsl, speedKt, trackDeg };
  });
}

/** Returns the end of the derivation window on one side of `index`, stopping at a gap. */
function findWindowEnd(points: TrackPoint[], index: number, direction: 1 | -1): TrackPoint {
  let endIndex = index;
  while (Math.abs(points[endIndex].t - points[index].t) < DERIVATION_HALF_WINDOW_MS) {
    const next = points[endIndex + direction];
    if (!next || Math.abs(next.t - points[endIndex].t) > MAX_STEP_MS) break;
    endIndex += direction;
  }
  return points[endIndex];
}

function findDerivationWindow(points: TrackPoint[], index: number): [TrackPoint, TrackPoint] {
  const from = findWindowEnd(points, index, -1);
  const to = findWindowEnd(points, index, 1);
  if (from !== to) return [from, to];

  // A point between two gaps takes the mean motion of the shorter one.
  const previous = points[index - 1];
  const next = points[index + 1];
  if (!previous || !next) return [previous ?? from, next ?? to];
  return from.t - previous.t < next.t - to.t ? [previous, to] : [from, next];
}

function deriveMotion(points: TrackPoint[], index: number): TrackPoint {
  const point = points[index];
  if (point.speedKt !== null && point.trackDeg !== null) return point;
  const [from, to] = findDerivationWindow(points, index);
  if (from === to || isPositionJump(from, to)) return point;

  const speedKt = point.speedKt ?? (getDistanceNm(from, to) / (to.t - from.t)) * MS_PER_HOUR;
  const derivedTrackDeg = speedKt < MIN_TRACK_SPEED_KT ? null : getBearingTrueDeg(from, to);
  return { ...point, speedKt, trackDeg: point.trackDeg ?? derivedTrackDeg };
}

const CLEANING_PASSES: ((points: TrackPoint[]) => Steps<TrackPoint[]>)[] = [
  (points) => filterInSteps(points, hasTimeAndPosition),
  repairClockJumps,
  sortByTime,
  removeRepeatedTimes,
  removeOutliers,
  removeAltitudeDropouts,
  removeImpossibleValues,
];
/** The share of the time that the passes take. Deriving the motion takes the rest. */
const PASSES_SHARE = 0.35;

/**
 * Returns the points in time order, without repeated timestamps, position outliers and impossible
 * values. Speed and track are derived from the positions where the source has none.
 */
export function* cleanTrack(sourcePoints: TrackPoint[]): Steps<TrackPoint[]> {
  let points = sourcePoints;
  for (const [index, runPass] of CLEANING_PASSES.entries()) {
    points = yield* runPass(points);
    yield (PASSES_SHARE * (index + 1)) / CLEANING_PASSES.length;
  }
  const cleanPoints: TrackPoint[] = [];
  for (let index = 0; index < points.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield interpolate(PASSES_SHARE, 1, index / points.length);
    cleanPoints.push(deriveMotion(points, index));
  }
  return cleanPoints;
}
