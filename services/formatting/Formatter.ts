import moment from 'moment';

import { normalizeBearing } from '@/aviation/angles';
import { convertFromBaseUnit, type ConvertibleDimension, METERS_PER_FOOT } from '@/aviation/units';
import type { EpochMs } from '@/types/time';
import type { FuelUnit, Units } from '@/types/units';

import { cacheByKey } from './cacheByKey';
import {
  createQuantity,
  isKnown,
  type Quantity,
  UNIT_SYMBOLS,
  UNKNOWN_QUANTITY,
  UNKNOWN_TEXT,
} from './quantity';

const DATE_STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dayWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

type OptionalNumber = number | null;

/** Formats every value on screen. Inputs are in base units, and all times are UTC. */
export type Formatter = {
  locale: string;
  units: Units;
  formatNumber(value: OptionalNumber, fractionDigits?: number): string;
  formatSpeed(speedKt: OptionalNumber): Quantity;
  /** `step` rounds to a multiple of the displayed unit. */
  formatAltitude(altitudeFt: OptionalNumber, step?: number): Quantity;
  formatVerticalSpeed(verticalSpeedFpm: OptionalNumber): Quantity;
  /** By default with one decimal below 100. */
  formatDistance(distanceNm: OptionalNumber, fractionDigits?: number): Quantity;
  formatRunwayLength(lengthM: OptionalNumber): Quantity;
  formatPressure(pressureHpa: OptionalNumber): Quantity;
  formatTemperature(temperatureC: OptionalNumber, fractionDigits?: number): Quantity;
  formatFuel(amount: OptionalNumber, unit: FuelUnit): Quantity;
  /** Three digits from 001° to 360°, with T or M as the unit. */
  formatBearing(bearingDeg: OptionalNumber, reference: 'true' | 'magnetic'): Quantity;
  /** Logbook notation: `1:06`. */
  formatHoursMinutes(durationMin: OptionalNumber): string;
  /** `7 min` below one hour, and `2:10 h` from there. */
  formatDuration(durationMin: OptionalNumber): Quantity;
  /** `0:42:10`. */
  formatStopwatch(durationMs: number): string;
  /** `14:01`, with the unit `UTC`. */
  formatTime(time: EpochMs | null, options?: { hasSeconds?: boolean }): Quantity;
  formatDate(time: EpochMs | null, style: DateStyle): string;
};

type FormatterOptions = {
  locale: string;
  units: Units;
  durationSymbols: { hour: string; minute: string };
};

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

function formatHoursMinutes(durationMin: OptionalNumber): string {
  if (!isKnown(durationMin)) return UNKNOWN_TEXT;
  const wholeMinutes = Math.round(durationMin);
  return `${Math.floor(wholeMinutes / 60)}:${padNumber(wholeMinutes % 60, 2)}`;
}

function formatStopwatch(durationMs: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${formatHoursMinutes(Math.floor(wholeSeconds / 60))}:${padNumber(wholeSeconds % 60, 2)}`;
}

const formatBearing: Formatter['formatBearing'] = (bearingDeg, reference) => {
  if (!isKnown(bearingDeg)) return UNKNOWN_QUANTITY;
  const value = `${padNumber(normalizeBearing(Math.round(bearingDeg)) || 360, 3)}°`;
  const unit = reference === 'true' ? 'T' : 'M';
  return { value, unit, text: value + unit };
};

const formatTime: Formatter['formatTime'] = (time, { hasSeconds = false } = {}) => {
  if (!isKnown(time)) return UNKNOWN_QUANTITY;
  return createQuantity(moment.utc(time).format(hasSeconds ? 'HH:mm:ss' : 'HH:mm'), 'UTC');
};

export function createFormatter({ locale, units, durationSymbols }: FormatterOptions): Formatter {
  const getNumberFormat = cacheByKey(
    (digits: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      })
  );
  const getDateFormat = cacheByKey(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' })
  );

  function formatNumber(value: OptionalNumber, fractionDigits = 0): string {
    if (!isKnown(value)) return UNKNOWN_TEXT;
    // Intl rounds ties to even on iOS and away from zero on Android, so it gets a rounded value.
    const rounded = Number(value.toFixed(fractionDigits));
    return (rounded < 0 ? '−' : '') + getNumberFormat(fractionDigits).format(Math.abs(rounded));
  }

  function formatConverted(
    dimension: ConvertibleDimension,
    baseValue: OptionalNumber,
    formatValue: (value: number) => string = (value) => formatNumber(value)
  ): Quantity {
    if (!isKnown(baseValue)) return UNKNOWN_QUANTITY;
    const value = convertFromBaseUnit(dimension, baseValue, units[dimension]);
    return createQuantity(formatValue(value), UNIT_SYMBOLS[units[dimension]]);
  }

  return {
    locale,
    units,
    formatNumber,
    formatSpeed: (speedKt) => formatConverted('speed', speedKt),
    formatAltitude: (altitudeFt, step = 1) =>
      formatConverted('altitude', altitudeFt, (value) =>
        formatNumber(Math.round(value / step) * step)
      ),
    formatVerticalSpeed(verticalSpeedFpm) {
      if (!isKnown(verticalSpeedFpm)) return UNKNOWN_QUANTITY;
      return units.altitude === 'ft'
        ? createQuantity(formatNumber(verticalSpeedFpm), 'fpm')
        : createQuantity(formatNumber((verticalSpeedFpm * METERS_PER_FOOT) / 60, 1), 'm/s');
    },
    formatDistance: (distanceNm, fractionDigits) =>
      formatConverted('distance', distanceNm, (value) =>
        formatNumber(value, fractionDigits ?? (value < 99.95 ? 1 : 0))
      ),
    formatRunwayLength: (lengthM) => formatConverted('runwayLength', lengthM),
    // An altimeter setting is never written with a group separator.
    formatPressure: (pressureHpa) =>
      formatConverted('pressure', pressureHpa, (value) =>
        units.pressure === 'hPa' ? value.toFixed(0) : formatNumber(value, 2)
      ),
    formatTemperature: (temperatureC, fractionDigits = 0) =>
      formatConverted('temperature', temperatureC, (value) => formatNumber(value, fractionDigits)),
    formatFuel(amount, unit) {
      if (!isKnown(amount)) return UNKNOWN_QUANTITY;
      const fractionDigits = Number.isInteger(Number(amount.toFixed(1))) ? 0 : 1;
      return createQuantity(formatNumber(amount, fractionDigits), UNIT_SYMBOLS[unit]);
    },
    formatBearing,
    formatHoursMinutes,
    formatDuration(durationMin) {
      if (!isKnown(durationMin)) return UNKNOWN_QUANTITY;
      return Math.round(durationMin) < 60
        ? createQuantity(formatNumber(durationMin), durationSymbols.minute)
        : createQuantity(formatHoursMinutes(durationMin), durationSymbols.hour);
    },
    formatStopwatch,
    formatTime,
    formatDate: (time, style) => (isKnown(time) ? getDateFormat(style).format(time) : UNKNOWN_TEXT),
  };
}
