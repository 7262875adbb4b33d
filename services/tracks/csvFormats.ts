import type { TrackPoint } from '@/types/track';

import { parseDecimal, parsePosition, parseTime } from './fields';
import { TrackFileError } from './TrackFileError';

/** Returns `null` for a row without a fix. */
export type RowReader = (row: string[]) => TrackPoint | null;

export type CsvFormat = {
  /** A header with two of these columns identifies the format. */
  keyColumns: string[];
  /** The logger loses power while it writes the last row. */
  canEndInPartialRow: boolean;
  createRowReader(header: string[], rowAboveHeader: string[]): RowReader;
};

type PointColumns = { lat: number; lon: number; altitude: number; speed: number; track: number };

const ABSENT_COLUMN = -1;
const MISSING_VALUE = /^(?:n\/?a|#n\/a|nan|null|none|-)$/i;
const GROUPED_NUMBERS = {
  '.': /^[+-]?\d{1,3}(?:[,'’\s]\d{3})+(?:\.\d*)?$/,
  ',': /^[+-]?\d{1,3}(?:[.'’\s]\d{3})+(?:,\d*)?$/,
};

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

export function findColumn(header: string[], name: string): number {
  return header.map(normalizeColumnName).indexOf(normalizeColumnName(name));
}

function requireColumn(header: string[], name: string): number {
  const index = findColumn(header, name);
  if (index === ABSENT_COLUMN) throw new TrackFileError('missingColumn', name);
  return index;
}

function getField(row: string[], index: number): string {
  const field = row[index]?.trim() ?? '';
  return MISSING_VALUE.test(field) ? '' : field.replace('\u2212', '-');
}

function readNumber(field: string, decimalMark: '.' | ','): number | null {
  if (GROUPED_NUMBERS[decimalMark].test(field)) {
    const [integerPart, fractionPart = ''] = field.split(decimalMark);
    return Number(`${integerPart.replace(/[^\d-]/g, '')}.${fractionPart}`);
  }
  return parseDecimal(decimalMark === ',' ? field.replace(',', '.') : field);
}

function readPoint(row: string[], columns: PointColumns, timeText: string): TrackPoint | null {
  const latText = getField(row, columns.lat);
  const lonText = getField(row, columns.lon);
  if (latText === '' || lonText === '') return null;

  // Coordinates have no thousands, so they show which mark is the decimal one in `1,234`.
  const decimalMark = `${latText}${lonText}`.includes(',') ? ',' : '.';
  return {
    t: parseTime(timeText),
    ...parsePosition(latText.replace(',', '.'), lonText.replace(',', '.')),
    altMsl: readNumber(getField(row, columns.altitude), decimalMark),
    groundElev: null,
    speedKt: readNumber(getField(row, columns.speed), decimalMark),
    trackDeg: readNumber(getField(row, columns.track), decimalMark),
  };
}

const PLAIN_FORMAT: CsvFormat = {
  keyColumns: ['time', 'lat', 'lon', 'altMslFt'],
  canEndInPartialRow: false,
  createRowReader(header) {
    const timeColumn = requireColumn(header, 'time');
    const columns = {
      lat: requireColumn(header, 'lat'),
      lon: requireColumn(header, 'lon'),
      altitude: requireColumn(header, 'altMslFt'),
      speed: findColumn(header, 'speedKt'),
      track: findColumn(header, 'trackDeg'),
    };
    return (row) => {
      const timeText = getField(row, timeColumn);
      return timeText === '' ? null : readPoint(row, columns, timeText);
    };
  },
};

function requireUnit(unitRow: string[], column: number, unit: RegExp): void {
  const unitText = getField(unitRow, column);
  if (unitText !== '' && !unit.test(unitText)) {
    throw new TrackFileError('unsupportedUnit', unitText);
  }
}

/** G1000 and G3X logs share their column names, and state the units in the row above. */
const GARMIN_FORMAT: CsvFormat = {
  keyColumns: ['Lcl Date', 'Lcl Time', 'UTCOfst'],
  canEndInPartialRow: true,
  createRowReader(header, unitRow) {
    const timeColumns = this.keyColumns.map((name) => requireColumn(header, name));
    // `AltGPS` is ellipsoid height on a G1000, and MSL on a G3X, which has no `AltMSL`.
    const hasMslColumn = findColumn(header, 'AltMSL') !== ABSENT_COLUMN;
    const columns = {
      lat: requireColumn(header, 'Latitude'),
      lon: requireColumn(header, 'Longitude'),
      altitude: requireColumn(header, hasMslColumn ? 'AltMSL' : 'AltGPS'),
      speed: findColumn(header, 'GndSpd'),
      // `TRK` is magnetic on a G1000. The analysis derives the true track from the positions.
      track: ABSENT_COLUMN,
    };
    requireUnit(unitRow, columns.altitude, /\bft\b/i);
    requireUnit(unitRow, columns.speed, /\bkts?\b/i);
    return (row) => {
      const [date, time, utcOffset] = timeColumns.map((column) => getField(row, column));
      if (date === '' || time === '' || utcOffset === '') return null;
      // Spreadsheets drop the plus sign of an offset.
      const sign = /^\d/.test(utcOffset) ? '+' : '';
      return readPoint(row, columns, `${date} ${time}${sign}${utcOffset}`);
    };
  },
};

export const CSV_FORMATS = [GARMIN_FORMAT, PLAIN_FORMAT];
