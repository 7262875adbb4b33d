import { z } from 'zod';

import { correctWeekRollover, isAccurateFix, toTrackPoint } from '@/aviation/fixes';
import { sortByTime } from '@/aviation/flight-analysis/sortByTime';
import { toMslAltitudeFt } from '@/aviation/geoid';
import { filterInSteps, mapInSteps, type Steps } from '@/aviation/steps';
import { KNOTS_PER_METER_PER_SECOND, METERS_PER_FOOT } from '@/aviation/units';
import type { LatLon } from '@/types/geo';
import type { Fix } from '@/types/position';
import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

import { hasValidTimeAndPosition } from '../files/hasValidTimeAndPosition';
import { parseLargeJson } from '../files/parseLargeJson';

export const FLIGHT_FILE_VERSION = 1;

/** About 50 hours at one point a second, which is longer than a watch's battery lasts. */
export const MAX_FLIGHT_FILE_MB = 10;
export const MAX_FLIGHT_FILE_BYTES = MAX_FLIGHT_FILE_MB * 1024 * 1024;

const MAX_POINT_TIME = Date.UTC(2100, 0, 1);
const POINT_FIELD_COUNT = 7;

export type FilePoint = [
  t: EpochMs,
  lat: number,
  lon: number,
  altitudeM: number | null,
  speedMps: number | null,
  trackTrueDeg: number | null,
  horizontalAccuracyM: number | null,
];

const versionSchema = z.object({ version: z.int().positive() });

/** `isFilePoint` checks the points, because a zod schema is slow on thousands of them. */
const envelopeSchema = z.object({
  id: z.string(),
  altitudeDatum: z.enum(['msl', 'ellipsoid']),
  pointCount: z.int().positive(),
  points: z.custom<unknown[]>(Array.isArray),
});

type AltitudeDatum = z.infer<typeof envelopeSchema>['altitudeDatum'];

export type FlightFileResult =
  | { status: 'complete'; id: string; points: TrackPoint[] }
  | { status: 'partial' | 'invalid' | 'newerVersion' };

function isOptionalNumber(value: unknown): boolean {
  return value === null || Number.isFinite(value);
}

function isFilePoint(point: unknown): point is FilePoint {
  return (
    Array.isArray(point) &&
    point.length === POINT_FIELD_COUNT &&
    hasValidTimeAndPosition(point, 0, MAX_POINT_TIME) &&
    point.slice(3).every(isOptionalNumber)
  );
}

function convertAltitude(altitudeM: number, datum: AltitudeDatum, position: LatLon): number {
  return datum === 'ellipsoid' ? toMslAltitudeFt(altitudeM, position) : altitudeM / METERS_PER_FOOT;
}

function toFix(point: FilePoint, altitudeDatum: AltitudeDatum): Fix {
  const [t, lat, lon, altitudeM, speedMps, trackTrueDeg, horizontalAccuracyM] = point;
  return {
    t,
    lat,
    lon,
    altMslFt: altitudeM === null ? null : convertAltitude(altitudeM, altitudeDatum, { lat, lon }),
    speedKt: speedMps === null ? null : speedMps * KNOTS_PER_METER_PER_SECOND,
    trackTrueDeg,
    horizontalAccuracyM,
    verticalAccuracyFt: null,
  };
}

/** Reads the format of docs/watch-protocol.md, and leaves out inaccurate points. */
export function* readFlightFile(text: string, receivedAt: EpochMs): Steps<FlightFileResult> {
  let json: unknown;
  try {
    json = yield* parseLargeJson(text, 'points');
  } catch {
    // A truncated file is a prefix of a JSON object.
    return { status: text === '' || text.startsWith('{') ? 'partial' : 'invalid' };
  }

  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) return { status: 'invalid' };
  if (version > FLIGHT_FILE_VERSION) return { status: 'newerVersion' };

  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return { status: 'invalid' };
  const { id, altitudeDatum, pointCount, points } = envelope;
  if (points.length < pointCount) return { status: 'partial' };
  const filePoints = yield* filterInSteps(points, isFilePoint);
  if (points.length > pointCount || filePoints.length < points.length) return { status: 'invalid' };

  const fixes = yield* mapInSteps(filePoints, (point) => toFix(point, altitudeDatum));
  const accurateFixes = yield* filterInSteps(fixes, isAccurateFix);
  if (accurateFixes.length === 0) return { status: 'invalid' };
  const trackPoints = yield* mapInSteps(accurateFixes, (fix) =>
    toTrackPoint(correctWeekRollover(fix, receivedAt))
  );
  return { status: 'complete', id, points: yield* sortByTime(trackPoints) };
}
