import type { AirspaceDefinition, AltitudeUnit } from '@/types/airspace';
import type { EpochMs } from '@/types/time';

import type { TaskOptions } from '../longTask';

export type SkipReason =
  'invalidBoundary' | 'noArea' | 'invertedLimits' | 'overlayGraphic' | 'notAirspace';

export type SkippedRecord = { name: string; reason: SkipReason; detail: string };

export type AirspaceFile = {
  airspaces: AirspaceDefinition[];
  skippedRecords: SkippedRecord[];
  credit: string | null;
  publishedAt: EpochMs | null;
};

export type ReadOptions = TaskOptions & {
  /** The unit of limits that state none, for a file that does not show which it is. */
  altitudeUnit?: AltitudeUnit;
};

export type AirspaceFileErrorCode =
  'unknownFormat' | 'notUtf8' | 'invalidJson' | 'noAirspace' | 'ambiguousAltitudeUnit';

/** The whole file is refused. */
export class AirspaceFileError extends Error {
  constructor(
    readonly code: AirspaceFileErrorCode,
    message: string,
    /** For `ambiguousAltitudeUnit`: some of the limits in question, as the file writes them. */
    readonly examples: string[] = []
  ) {
    super(message);
  }
}

/** One record is skipped, and the rest of the file is read. */
export class RecordError extends Error {
  constructor(
    readonly reason: SkipReason,
    message: string
  ) {
    super(message);
  }
}
