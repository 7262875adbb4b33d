import type { LatLon } from '@/types/geo';
import type { EpochMs } from '@/types/time';

import { TrackFileError } from './TrackFileError';

const DECIMAL = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d{1,2})?$/i;
const YEAR_FIRST_TIME =
  /^(\d{4})[-/](\d\d?)[-/](\d\d?)[T ]+(\d\d?):(\d\d):(\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-])(\d\d?):?(\d\d)?)?$/i;
/** With dots, the day comes first in every locale. */
const DOTTED_DATE = /^(\d\d?)\.(\d\d?)\.(\d{4})/;
const YEAR_LAST_DATE = /^(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)\b/;
const TWELVE_HOUR_TIME = /\b(0?[1-9]|1[0-2])(:\d\d:[\d.,]+)\s?([AP])M/i;
const MONTH_COUNT = 12;
const MAX_UTC_OFFSET_MIN = 14 * 60;

/** Returns `null` for an empty field. */
export function parseDecimal(text: string): number | null {
  if (text === '') return null;
  if (!DECIMAL.test(text)) throw new TrackFileError('invalidNumber', text);
  return Number(text);
}

export function parsePosition(latText: string, lonText: string): LatLon {
  const lat = DECIMAL.test(latText) ? Number(latText) : NaN;
  const lon = DECIMAL.test(lonText) ? Number(lonText) : NaN;
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw new TrackFileError('invalidPosition', `${latText} ${lonText}`);
}

/** Throws if day and month could be swapped, or if the year has only two digits. */
function moveYearFirst(text: string): string {
  const match = YEAR_LAST_DATE.exec(text);
  if (!match) return text.replace(DOTTED_DATE, '$3-$2-$1');

  const [date, firstPart, secondPart, year] = match;
  const month = Math.min(Number(firstPart), Number(secondPart));
  const day = Math.max(Number(firstPart), Number(secondPart));
  const isAmbiguous = year.length < 4 || (day <= MONTH_COUNT && day !== month);
  if (isAmbiguous) throw new TrackFileError('ambiguousDate', text);
  return text.replace(date, `${year}-${month}-${day}`);
}

function convertTo24Hours(text: string): string {
  return text.replace(TWELVE_HOUR_TIME, (_, hour: string, rest: string, half: string) => {
    const halfStartHour = half.toUpperCase() === 'P' ? 12 : 0;
    return `${halfStartHour + (Number(hour) % 12)}${rest}`;
  });
}

/** A time without an offset is UTC, as GPX and the plain CSV format define it. */
export function parseTime(text: string): EpochMs {
  const match =
    YEAR_FIRST_TIME.exec(text) ?? YEAR_FIRST_TIME.exec(convertTo24Hours(moveYearFirst(text)));
  if (!match) throw new TrackFileError('invalidTime', text);
  const monthIndex = Number(match[2]) - 1;
  const hour = Number(match[4]);
  const minute = Number(match[5]);
  const second = Number(match[6]);
  const date = new Date(Date.UTC(Number(match[1]), monthIndex, Number(match[3])));
  const offsetMin = Number(match[9] ?? 0) * 60 + Number(match[10] ?? 0);
  const isValid =
    date.getUTCMonth() === monthIndex &&
    hour < 24 &&
    minute < 60 &&
    second <= 60 &&
    offsetMin <= MAX_UTC_OFFSET_MIN;
  if (!isValid) throw new TrackFileError('invalidTime', text);

  const millisecond = match[7] ? Math.round(Number(`0.${match[7]}`) * 1000) : 0;
  const utcMinute = match[8] === '-' ? minute + offsetMin : minute - offsetMin;
  return date.setUTCHours(hour, utcMinute, second, millisecond);
}
