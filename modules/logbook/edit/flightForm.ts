import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Clock } from '@/services/device/Clock';
import type { NightValues } from '@/services/logbook/estimateNight';
import { getDurations, TIME_FIELDS } from '@/services/logbook/flightTimes';
import type { FlightRecord, PilotRole } from '@/types/flight';
import type { EpochMs } from '@/types/time';

import {
  formatClockTime,
  getMinuteOfDay,
  getFormDate,
  parseClockTime,
  resolveTimes,
} from './typedTimes';

export const COUNT_FIELDS = ['takeoffs', 'landings', 'fullStops', 'patternCount'] as const;
export const NIGHT_COUNT_FIELDS = ['nightTakeoffs', 'nightLandings', 'nightFullStops'] as const;
export const MAX_COUNT_DIGITS = 3;

const COUNT_PATTERN = new RegExp(`^\\d{0,${MAX_COUNT_DIGITS}}$`);

export type CountField = (typeof COUNT_FIELDS)[number] | (typeof NIGHT_COUNT_FIELDS)[number];
export type TextFieldName =
  | (typeof TIME_FIELDS)[number]
  | CountField
  | 'nightTime'
  | 'fromIdent'
  | 'toIdent'
  | 'registration'
  | 'aircraftType'
  | 'notes';

/** Text fields hold what was typed. An empty count is 0. */
export type FlightFormValues = Record<TextFieldName, string> & {
  /** The start of the UTC day of the first time. */
  date: EpochMs;
  role: PilotRole | null;
  isNightCorrected: boolean;
};

export function createNightFormValues(
  night: NightValues
): Pick<FlightFormValues, 'nightTime' | (typeof NIGHT_COUNT_FIELDS)[number]> {
  return {
    nightTime: formatClockTime(night.nightMin),
    nightTakeoffs: String(night.nightTakeoffs),
    nightLandings: String(night.nightLandings),
    nightFullStops: String(night.nightFullStops),
  };
}

export function createFormValues(flight: FlightRecord): FlightFormValues {
  return {
    date: getFormDate(flight),
    blockOff: formatClockTime(getMinuteOfDay(flight.blockOff)),
    takeoffAt: formatClockTime(getMinuteOfDay(flight.takeoffAt)),
    landingAt: formatClockTime(getMinuteOfDay(flight.landingAt)),
    blockOn: formatClockTime(getMinuteOfDay(flight.blockOn)),
    fromIdent: flight.fromIdent ?? '',
    toIdent: flight.toIdent ?? '',
    takeoffs: String(flight.takeoffs),
    landings: String(flight.landings),
    fullStops: String(flight.fullStops),
    patternCount: String(flight.patternCount),
    isNightCorrected: flight.isNightCorrected,
    ...createNightFormValues(flight),
    registration: flight.registration ?? '',
    aircraftType: flight.aircraftType ?? '',
    role: flight.role,
    notes: flight.notes,
  };
}

/** Returns `null` unless `text` is a whole number of up to `MAX_COUNT_DIGITS` digits. */
export function parseCount(text: string): number | null {
  return COUNT_PATTERN.test(text.trim()) ? Number(text) : null;
}

type FieldErrors = Partial<Record<TextFieldName, string>>;

function isInvalidClockTime(text: string): boolean {
  return text.trim() !== '' && parseClockTime(text) === null;
}

function findTimeErrors(
  values: FlightFormValues,
  flight: FlightRecord,
  now: EpochMs,
  t: TFunction
): FieldErrors {
  const errors: FieldErrors = {};
  const isManual = flight.source === 'manual';
  const { times, outOfOrderField } = resolveTimes(flight, values);
  if (outOfOrderField) errors[outOfOrderField] = t('logbook.edit.error.order');
  for (const field of TIME_FIELDS) {
    // A recording may start or end in the air, and then lacks these times.
    const isRequired = isManual && (field === 'takeoffAt' || field === 'landingAt');
    if (isInvalidClockTime(values[field]) || (isRequired && values[field].trim() === '')) {
      errors[field] = t('logbook.edit.error.time');
    } else if (isManual && (times[field] ?? now) > now) {
      errors[field] = t('logbook.edit.error.future');
    }
  }
  return errors;
}

/** `upperLimits` names, for each count, the counts that it is a part of. */
function findCountErrors(
  values: FlightFormValues,
  upperLimits: Partial<Record<CountField, CountField[]>>,
  t: TFunction
): FieldErrors {
  const errors: FieldErrors = {};
  for (const [field, limitFields] of Object.entries(upperLimits) as [CountField, CountField[]][]) {
    const count = parseCount(values[field]);
    const limit = Math.min(...limitFields.map((name) => parseCount(values[name]) ?? Infinity));
    if (count === null) errors[field] = t('logbook.edit.error.count');
    else if (count > limit) errors[field] = t('logbook.edit.error.maximum', { limit });
  }
  return errors;
}

/** The night landings beyond the number of touch-and-goes. It is 0 while another count is invalid. */
function getMinNightFullStops(values: FlightFormValues): number {
  const landings = parseCount(values.landings) ?? 0;
  const fullStops = parseCount(values.fullStops) ?? 0;
  const nightLandings = parseCount(values.nightLandings) ?? 0;
  if (Math.max(fullStops, nightLandings) > landings) return 0;
  return nightLandings - (landings - fullStops);
}

function findNightErrors(
  values: FlightFormValues,
  flight: FlightRecord,
  t: TFunction
): FieldErrors {
  const errors = findCountErrors(
    values,
    {
      nightTakeoffs: ['takeoffs'],
      nightLandings: ['landings'],
      nightFullStops: ['nightLandings', 'fullStops'],
    },
    t
  );
  const minimumCount = getMinNightFullStops(values);
  if (!errors.nightFullStops && Number(values.nightFullStops) < minimumCount) {
    errors.nightFullStops = t('logbook.edit.error.minimum', { limit: minimumCount });
  }
  const { blockMin, flightMin } = getDurations(resolveTimes(flight, values).times, flight);
  const limitMin = blockMin ?? flightMin ?? 0;
  if (isInvalidClockTime(values.nightTime)) {
    errors.nightTime = t('logbook.edit.error.duration');
  } else if ((parseClockTime(values.nightTime) ?? 0) > limitMin) {
    errors.nightTime = t('logbook.edit.error.maximum', { limit: formatClockTime(limitMin) });
  }
  return errors;
}

export function createFlightFormSchema(
  flight: FlightRecord,
  clock: Clock,
  t: TFunction
): z.ZodType<FlightFormValues, FlightFormValues> {
  return z.custom<FlightFormValues>().superRefine((values, context) => {
    const errors: FieldErrors = {
      ...findTimeErrors(values, flight, clock.now(), t),
      ...findCountErrors(
        values,
        { takeoffs: [], landings: [], fullStops: ['landings'], patternCount: [] },
        t
      ),
      ...(values.isNightCorrected ? findNightErrors(values, flight, t) : {}),
    };
    for (const [field, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
