import {
  type ConversionUnit,
  convertValue,
  type KnownFuelType,
  UNITS_BY_DIMENSION,
} from '@/aviation/flight-computer/conversions';
import { formatTypedNumber, parseTypedNumber } from '@/services/formatting/typedNumbers';
import type { Units } from '@/types/units';

import type { FieldSpec } from './fields';
import type { Entry } from './flightComputerStore';

export type FieldContext = { units: Units; locale: string; fuelType: KnownFuelType };

export type FieldReading = {
  /** In the pilot's present unit and locale. */
  text: string;
  /** In the base unit; `null` unless the text is a number within the limits. */
  value: number | null;
  problem: 'notANumber' | 'outOfRange' | 'runwayNumber' | null;
};

export type FieldCodec = {
  unit: ConversionUnit | null;
  toDisplayedUnit(baseValue: number): number;
  formatValue(baseValue: number | null): string;
  readEntry(entry: Entry | undefined): FieldReading;
};

const INCOMPLETE_NUMBER = /^\s*[-−+]?[.,]?$/;
const RUNWAY_NUMBER = /^(0?[1-9]|[12]\d|3[0-6])$/;

/** An empty field and a lone sign are incomplete, not invalid. */
export function isInvalidNumber(text: string, locale: string): boolean {
  return !INCOMPLETE_NUMBER.test(text) && parseTypedNumber(text, locale) === null;
}

function hasUnitSetting(
  measure: FieldSpec['measure']
): measure is FieldSpec['measure'] & keyof Units {
  return measure in UNITS_BY_DIMENSION;
}

/** Converts between the text of a field and its value. */
export function createFieldCodec(
  { measure, min, max, fractionDigits = 0, isRunwayHeading = false }: FieldSpec,
  { units, locale, fuelType }: FieldContext
): FieldCodec {
  const dimension = hasUnitSetting(measure) ? measure : null;
  const unit = dimension && units[dimension];
  const baseUnit = dimension && UNITS_BY_DIMENSION[dimension][0];

  function convert(value: number, from: ConversionUnit | null, to: ConversionUnit | null): number {
    return dimension && from && to ? convertValue(value, { dimension, from, to, fuelType }) : value;
  }

  function toDisplayedUnit(baseValue: number): number {
    return convert(baseValue, baseUnit, unit);
  }

  function formatValue(baseValue: number | null): string {
    if (baseValue === null) return '';
    const text = formatTypedNumber(toDisplayedUnit(baseValue), locale, fractionDigits);
    return isRunwayHeading ? text.padStart(3, '0') : text;
  }

  function readEntry(entry: Entry | undefined): FieldReading {
    const typedText = entry?.text ?? '';
    const typedValue = entry ? parseTypedNumber(typedText, entry.locale) : null;
    if (!entry || typedValue === null) {
      const problem = isInvalidNumber(typedText, locale) ? 'notANumber' : null;
      return { text: typedText, value: null, problem };
    }
    if (isRunwayHeading && RUNWAY_NUMBER.test(typedText.trim())) {
      return { text: typedText, value: null, problem: 'runwayNumber' };
    }
    const value = convert(typedValue, entry.unit, baseUnit);
    const text = entry.unit === unit && entry.locale === locale ? typedText : formatValue(value);
    const isInRange = value >= min && value <= max;
    return isInRange
      ? { text, value, problem: null }
      : { text, value: null, problem: 'outOfRange' };
  }

  return { unit, toDisplayedUnit, formatValue, readEntry };
}
