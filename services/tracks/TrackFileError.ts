export type TrackFileErrorCode =
  | 'unsupportedFormat'
  | 'malformedXml'
  | 'malformedRow'
  | 'missingColumn'
  | 'unsupportedUnit'
  | 'invalidNumber'
  | 'invalidPosition'
  | 'invalidTime'
  | 'ambiguousDate'
  | 'noPoints'
  | 'noTimes';

const DESCRIPTIONS: Record<TrackFileErrorCode, string> = {
  unsupportedFormat:
    'Expected GPX, a Garmin G1000 or G3X log, or CSV with the header time,lat,lon,altMslFt,speedKt,trackDeg',
  malformedXml: 'The XML is malformed or truncated',
  malformedRow: 'The row has an unclosed quote or more fields than the header',
  missingColumn: 'The header lacks a required column',
  unsupportedUnit: 'Expected altitude in ft and speed in kt',
  invalidNumber: 'Expected a decimal number',
  invalidPosition: 'Expected a latitude within ±90 and a longitude within ±180 decimal degrees',
  invalidTime: 'Expected an ISO 8601 time with seconds, such as 2026-05-31T14:30:00Z',
  ambiguousDate: 'Expected YYYY-MM-DD, since the order of day and month varies by locale',
  noPoints: 'The file has no track points',
  noTimes: 'No track point has a time',
};

const MAX_VALUE_LENGTH = 40;

export class TrackFileError extends Error {
  readonly code: TrackFileErrorCode;
  /** The text at fault. */
  readonly value: string | null;
  /** Counted from 1; `null` when the fault concerns the whole file. */
  readonly line: number | null;

  constructor(code: TrackFileErrorCode, value: string | null = null, line: number | null = null) {
    const shortValue = value?.slice(0, MAX_VALUE_LENGTH) ?? null;
    const prefix = line === null ? '' : `Line ${line}: `;
    super(`${prefix}${DESCRIPTIONS[code]}${shortValue === null ? '.' : `: "${shortValue}".`}`);
    this.name = 'TrackFileError';
    this.code = code;
    this.value = shortValue;
    this.line = line;
  }
}

/** Adds the line to the error of a field parser, which does not know it. */
export function locateError(error: unknown, line: number): unknown {
  return error instanceof TrackFileError
    ? new TrackFileError(error.code, error.value, line)
    : error;
}
