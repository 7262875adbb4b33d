import moment from 'moment';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';
import { type FlightTimes, TIME_FIELDS, type TimeField } from '@/services/logbook/flightTimes';
import type { FlightRecord } from '@/types/flight';
import type { EpochMs } from '@/types/time';

const CLOCK_TIME = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;
/** An earlier clock time means the next day only up to this gap. Beyond it, it is a typing error. */
const MAX_OVERNIGHT_GAP_MS = 12 * MS_PER_HOUR;

/** Reads `1352`, `952` or `13:52` as minutes. Returns `null` for anything else. */
export function parseClockTime(text: string): number | null {
  const match = CLOCK_TIME.exec(text.normalize('NFKC').trim());
  return match && Number(match[1]) * 60 + Number(match[2]);
}

export function formatClockTime(minutes: number | null): string {
  return minutes === null ? '' : moment.utc(minutes * MS_PER_MINUTE).format('HH:mm');
}

export function getStartOfDay(time: EpochMs): EpochMs {
  return time - (time % MS_PER_DAY);
}

export function getMinuteOfDay(time: EpochMs | null): number | null {
  return time === null ? null : Math.floor((time % MS_PER_DAY) / MS_PER_MINUTE);
}

type ResolvedTimes = { date: EpochMs; times: FlightTimes; outOfOrderField: TimeField | null };

/** Puts the first time on `date`, and each later one on the same day or, past midnight, the next. */
function resolveTimesOnDate(date: EpochMs, texts: Record<TimeField, string>): ResolvedTimes {
  const times: FlightTimes = { blockOff: null, takeoffAt: null, landingAt: null, blockOn: null };
  let previousTime = date;
  for (const field of TIME_FIELDS) {
    const minuteOfDay = parseClockTime(texts[field]);
    if (minuteOfDay === null) continue;
    let time = getStartOfDay(previousTime) + minuteOfDay * MS_PER_MINUTE;
    if (time < previousTime) {
      time += MS_PER_DAY;
      if (time - previousTime > MAX_OVERNIGHT_GAP_MS)
        return { date, times, outOfOrderField: field };
    }
    times[field] = time;
    previousTime = time;
  }
  return { date, times, outOfOrderField: null };
}

/** Returns the start of the UTC day of the flight's first time. */
export function getFormDate(flight: FlightRecord): EpochMs {
  return getStartOfDay(flight.blockOff ?? flight.takeoffAt ?? flight.landingAt ?? flight.startedAt);
}

/**
 * Unless the pilot picked another date, a time that the pilot left alone keeps its day. Correcting
 * 23:58 to 00:02 therefore does not move the rest of the flight by 24 hours.
 */
export function resolveTimes(
  flight: FlightRecord,
  values: Record<TimeField, string> & { date: EpochMs }
): ResolvedTimes {
  const resolved = resolveTimesOnDate(values.date, values);
  if (values.date !== getFormDate(flight)) return resolved;
  for (const field of TIME_FIELDS) {
    const [storedTime, time] = [flight[field], resolved.times[field]];
    if (storedTime === null || time === null) continue;
    if (getMinuteOfDay(storedTime) === getMinuteOfDay(time)) {
      const shiftMs = getStartOfDay(storedTime) - getStartOfDay(time);
      return resolveTimesOnDate(values.date + shiftMs, values);
    }
  }
  return resolved;
}
