import { z } from 'zod';

import type { FlightRecord } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

import { BackupError } from './BackupError';
import { flightRecordSchema, MAX_TIME, MIN_TIME } from './flightRecordSchema';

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

type Optional = number | null;
type TrackRow = [number, number, number, Optional, Optional, Optional, Optional];

export type FlightBackup = { record: FlightRecord; points: TrackPoint[] };

/** The first line of a logbook archive. Each further line is one flight's backup. */
export type ArchiveHeader = { flightCount: number; deletedFlightIds: string[] };

const envelopeSchema = z.object({ format: z.string(), version: z.int().positive() });

const flightBackupSchema = z.object({
  flight: flightRecordSchema,
  // A zod tuple per row would take longer than the rest of the import.
  trackRows: z.custom<TrackRow[]>((rows) => Array.isArray(rows) && rows.every(isTrackRow)),
});

const archiveHeaderSchema = z.object({
  flightCount: z.int().nonnegative(),
  deletedFlightIds: z.array(z.string()),
});

function isInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

function isTrackRow(row: unknown): boolean {
  return (
    Array.isArray(row) &&
    row.length === TRACK_COLUMNS.length &&
    isInRange(row[0], MIN_TIME, MAX_TIME) &&
    isInRange(row[1], -90, 90) &&
    isInRange(row[2], -180, 180) &&
    row.every((value) => value === null || typeof value === 'number')
  );
}

function parseDocument<Content>(text: string, format: string, schema: z.ZodType<Content>): Content {
  let json: unknown;
  try {
    // `trim` also removes the byte order mark that an editor may have added.
    json = JSON.parse(text.trim());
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

/** Returns JSON on one line. */
export function writeFlightBackup({ record, points }: FlightBackup): string {
  return JSON.stringify({
    format: FLIGHT_FORMAT,
    version: FORMAT_VERSION,
    flight: flightRecordSchema.parse(record),
    trackColumns: TRACK_COLUMNS,
    trackRows: points.map((point): TrackRow => [
      point.t,
      point.lat,
      point.lon,
      point.altMsl,
      point.groundElev,
      point.speedKt,
      point.trackDeg,
    ]),
  });
}

export function readFlightBackup(text: string): FlightBackup {
  const { flight, trackRows } = parseDocument(text, FLIGHT_FORMAT, flightBackupSchema);
  const points = trackRows.map(([t, lat, lon, altMsl, groundElev, speedKt, trackDeg]) => ({
    t,
    lat,
    lon,
    altMsl,
    groundElev,
    speedKt,
    trackDeg,
  }));
  return { record: flight, points };
}

export function writeArchiveHeader(header: ArchiveHeader): string {
  return JSON.stringify({ format: ARCHIVE_FORMAT, version: FORMAT_VERSION, ...header });
}

export function readArchiveHeader(line: string): ArchiveHeader {
  return parseDocument(line, ARCHIVE_FORMAT, archiveHeaderSchema);
}
