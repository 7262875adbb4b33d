import { z } from 'zod';

import { filterInSteps, mapInSteps, type Steps } from '@/aviation/steps';
import type { FlightRecord } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

import { BackupError } from './BackupError';
import { flightRecordSchema, MAX_TIME, MIN_TIME } from './flightRecordSchema';
import { hasValidTimeAndPosition } from '../files/hasValidTimeAndPosition';
import { parseLargeJson } from '../files/parseLargeJson';

/** Raise it for any change that an older app would misread, and keep reading the old versions. */
const FORMAT_VERSION = 1;
const FLIGHT_FORMAT = 'flarepath-flight';
export const ARCHIVE_FORMAT = 'flarepath-logbook';

const TRACK_COLUMNS = [
  'timeMs',
  'lat',
  'lon',
  'altMslFt',
  'groundElevFt',
  'speedKt',
  'trackTrueDeg',
];

type NullableNumber = number | null;
type TrackRow = [
  number,
  number,
  number,
  NullableNumber,
  NullableNumber,
  NullableNumber,
  NullableNumber,
];

export type FlightBackup = { record: FlightRecord; points: TrackPoint[] };

/** The first line of a logbook archive. Each further line is one flight's backup. */
export type ArchiveHeader = { flightCount: number; deletedFlightIds: string[] };

const envelopeSchema = z.object({ format: z.string(), version: z.int().positive() });

const flightBackupSchema = z.object({
  flight: flightRecordSchema,
  // `isTrackRow` checks the rows: a zod tuple for each would take longer than the whole import.
  trackRows: z.custom<unknown[]>(Array.isArray),
});

const archiveHeaderSchema = z.object({
  flightCount: z.int().nonnegative(),
  deletedFlightIds: z.array(z.string()),
});

function isTrackRow(row: unknown): row is TrackRow {
  return (
    Array.isArray(row) &&
    row.length === TRACK_COLUMNS.length &&
    hasValidTimeAndPosition(row, MIN_TIME, MAX_TIME) &&
    row.every((value) => value === null || typeof value === 'number')
  );
}

function* parseDocument<Content>(
  text: string,
  format: string,
  schema: z.ZodType<Content>
): Steps<Content> {
  let json: unknown;
  try {
    // `trim` also removes the byte order mark that an editor may have added.
    json = yield* parseLargeJson(text.trim(), 'trackRows');
  } catch (error) {
    throw new BackupError(text.includes(format) ? 'damaged' : 'notBackup', String(error));
  }
  const envelope = envelopeSchema.safeParse(json).data;
  if (envelope?.format !== format) throw new BackupError('notBackup', `Format is not ${format}`);
  if (envelope.version > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `Version ${envelope.version} exceeds ${FORMAT_VERSION}`);
  }
  const result = schema.safeParse(json);
  if (!result.success) throw new BackupError('damaged', z.prettifyError(result.error));
  return result.data;
}

function convertPointToRow(point: TrackPoint): TrackRow {
  const { t, lat, lon, altMsl, groundElev, speedKt, trackDeg } = point;
  return [t, lat, lon, altMsl, groundElev, speedKt, trackDeg];
}

function convertRowToPoint(row: TrackRow): TrackPoint {
  const [t, lat, lon, altMsl, groundElev, speedKt, trackDeg] = row;
  return { t, lat, lon, altMsl, groundElev, speedKt, trackDeg };
}

/** Returns JSON on one line. */
export function* writeFlightBackup({ record, points }: FlightBackup): Steps<string> {
  const documentWithoutRows = JSON.stringify({
    format: FLIGHT_FORMAT,
    version: FORMAT_VERSION,
    flight: flightRecordSchema.parse(record),
    trackColumns: TRACK_COLUMNS,
  });
  const rows = yield* mapInSteps(points, (point) => JSON.stringify(convertPointToRow(point)));
  // `JSON.stringify` cannot pause, so the rows are inserted before the closing brace.
  return `${documentWithoutRows.slice(0, -1)},"trackRows":[${rows.join()}]}`;
}

export function* readFlightBackup(text: string): Steps<FlightBackup> {
  const { flight, trackRows } = yield* parseDocument(text, FLIGHT_FORMAT, flightBackupSchema);
  const validRows = yield* filterInSteps(trackRows, isTrackRow);
  if (validRows.length < trackRows.length) {
    throw new BackupError(
      'damaged',
      `${trackRows.length - validRows.length} trackRows are invalid`
    );
  }
  return { record: flight, points: yield* mapInSteps(validRows, convertRowToPoint) };
}

export function writeArchiveHeader(header: ArchiveHeader): string {
  return JSON.stringify({ format: ARCHIVE_FORMAT, version: FORMAT_VERSION, ...header });
}

export function readArchiveHeader(line: string): Steps<ArchiveHeader> {
  return parseDocument(line, ARCHIVE_FORMAT, archiveHeaderSchema);
}
