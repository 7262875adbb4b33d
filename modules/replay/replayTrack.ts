import { getAngleDifference, normalizeBearing, normalizeSignedAngle } from '@/aviation/angles';
import { sliceByTime } from '@/aviation/flight-analysis/samples';
import { clamp, interpolate } from '@/aviation/math';
import { getMaxDrawnStepMs } from '@/aviation/trackGaps';
import { MIN_TRACK_SPEED_KT } from '@/constants/limits';
import type { LatLon } from '@/types/geo';
import type { EpochMs } from '@/types/time';
import type { FlightSummary, TrackPoint } from '@/types/track';

import { projectTrack, type Vertex } from './simplifyTrack';
import { getTrackRanges, type TrackRanges } from './trackColors';

/** About the 2 NM that the debrief shows. */
export const FINAL_DURATION_MS = 120_000;
const ROLLOUT_MS = 30_000;

export type ReplayTrack = {
  points: TrackPoint[];
  /** The points' times in contiguous memory, which a search reads with fewer cache misses. */
  times: Float64Array;
  startedAt: EpochMs;
  endedAt: EpochMs;
  maxStepMs: number;
  ranges: TrackRanges;
  stretches: Vertex[][];
  /** Two opposite corners of the track's bounding box. */
  corners: LatLon[];
};

export type ReplayFrame = {
  position: LatLon;
  /** `null` while the aircraft stands still. */
  trackTrueDeg: number | null;
  /** The stored point nearest in time, or `null` within a gap. */
  point: TrackPoint | null;
};

function getCorners(stretches: Vertex[][]): LatLon[] {
  const [first] = stretches[0];
  let [west, east, north, south] = [first, first, first, first];
  for (const vertices of stretches) {
    for (const vertex of vertices) {
      if (vertex.x < west.x) west = vertex;
      if (vertex.x > east.x) east = vertex;
      if (vertex.y < north.y) north = vertex;
      if (vertex.y > south.y) south = vertex;
    }
  }
  return [
    { lat: north.point.lat, lon: west.point.lon },
    { lat: south.point.lat, lon: east.point.lon },
  ];
}

/** `points` are at least two, in time order. */
export function createReplayTrack(flight: FlightSummary, points: TrackPoint[]): ReplayTrack {
  const maxStepMs = getMaxDrawnStepMs(points);
  const stretches = projectTrack(points, maxStepMs);
  return {
    points,
    times: new Float64Array(points.map(({ t }) => t)),
    startedAt: points[0].t,
    endedAt: points[points.length - 1].t,
    maxStepMs,
    ranges: getTrackRanges(flight, points),
    stretches,
    corners: getCorners(stretches),
  };
}

/** Returns the points of the final that begins at `startAt`; `null` if they have no extent. */
export function getFinalPoints({ points }: ReplayTrack, startAt: EpochMs): TrackPoint[] | null {
  const finalPoints = sliceByTime(points, startAt, startAt + FINAL_DURATION_MS + ROLLOUT_MS);
  return finalPoints.length > 1 ? finalPoints : null;
}

/** Returns the index of the point that begins the step containing `time`. */
function findStepIndex(times: Float64Array, time: EpochMs): number {
  let low = 0;
  let high = times.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (times[middle] <= time) low = middle;
    else high = middle - 1;
  }
  return low;
}

function getTrackTrueDeg(from: TrackPoint, to: TrackPoint, fraction: number): number | null {
  if (from.trackDeg === null || (from.speedKt ?? 0) < MIN_TRACK_SPEED_KT) return null;
  const turnDeg = getAngleDifference(from.trackDeg, to.trackDeg ?? from.trackDeg);
  return normalizeBearing(from.trackDeg + turnDeg * fraction);
}

/** Within a gap, the aircraft stays at the last known position. */
export function getFrame({ points, times, maxStepMs }: ReplayTrack, time: EpochMs): ReplayFrame {
  const index = findStepIndex(times, time);
  const from = points[index];
  const to = points[index + 1];
  const isInGap = to.t - from.t > maxStepMs && time > from.t && time < to.t;
  const fraction = isInGap ? 0 : clamp((time - from.t) / (to.t - from.t || 1), 0, 1);
  const nearestPoint = fraction < 0.5 ? from : to;
  return {
    position: {
      lat: interpolate(from.lat, to.lat, fraction),
      lon: normalizeSignedAngle(from.lon + normalizeSignedAngle(to.lon - from.lon) * fraction),
    },
    trackTrueDeg: getTrackTrueDeg(from, to, fraction),
    point: isInGap ? null : nearestPoint,
  };
}
