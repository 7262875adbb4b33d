import { UNLIMITED_FT } from '@/aviation/airspace/limits';
import { convertToBaseUnit } from '@/aviation/units';
import type { AirspaceLimit, AltitudeUnit } from '@/types/airspace';

/** A limit as written, where the unit may be absent. */
export type WrittenLimit = {
  value: number;
  unit: AltitudeUnit | null;
  reference: AirspaceLimit['reference'];
};

const UNLIMITED_PATTERN = /^(UNL|UNLIM|UNLTD|UNLIMITED|ILLIMITE)(FT)?$/;
const SURFACE_PATTERN = /^(GND|SFC|GROUND|SURFACE|SOL|AGL)(FT)?$/;
const SEA_LEVEL_PATTERN = /^A?MSL$/;
/** `2,500`, `2.500` and `2 500` are thousands: no limit is given to three decimals. */
const GROUPED_NUMBER_PATTERN = /\b(\d{1,2})[.,' ](\d{3})(?!\d)/;
const NUMBER_PATTERN = /-?\d+(?:[.,]\d+)?/g;

/** Matches the unit of `2900 AMSL FT`, where it follows the reference. */
const TRAILING_UNIT_PATTERN = /^(A?MSL|AGL)(FT|M)$/;

/** What may surround the number, once spaces and punctuation are removed. */
const QUALIFIER_PATTERN = new RegExp(
  [
    "^(?:(FT|FEET|F|')|(M|MTRS?|METRES?|METERS?))?",
    '(?:(AGL|AGND|GND|ASFC|SFC|AAL|GROUND|SOL)|(STD)|A?MSL|ASL|ALT|QNH)?$',
  ].join('')
);

/** Returns `null` for anything but one height with one reference, such as `NOTAM`. */
export function parseLimit(text: string): WrittenLimit | null {
  const normalizedText = text.toUpperCase().trim().replace(GROUPED_NUMBER_PATTERN, '$1$2');
  const numbers = normalizedText.match(NUMBER_PATTERN) ?? [];
  const qualifier = normalizedText.replace(NUMBER_PATTERN, '').replace(/[\s().,/+]/g, '');

  if (numbers.length === 0) {
    if (UNLIMITED_PATTERN.test(qualifier))
      return { value: UNLIMITED_FT, unit: 'ft', reference: 'FL' };
    if (SURFACE_PATTERN.test(qualifier)) return { value: 0, unit: null, reference: 'AGL' };
    if (SEA_LEVEL_PATTERN.test(qualifier)) return { value: 0, unit: null, reference: 'MSL' };
  }
  if (numbers.length !== 1) return null;

  const value = Number(numbers[0].replace(',', '.'));
  if (/^FL(STD|A?MSL)?$/.test(qualifier) || /^F ?\d+$/.test(normalizedText)) {
    return value >= 0 && value < 1000 ? { value: value * 100, unit: 'ft', reference: 'FL' } : null;
  }
  const match = QUALIFIER_PATTERN.exec(qualifier.replace(TRAILING_UNIT_PATTERN, '$2$1'));
  if (!match) return null;
  const [, feet, meters, ground, standardPressure] = match;
  const isGround = ground !== undefined || (value === 0 && qualifier === '');
  return {
    value,
    unit: feet ? 'ft' : meters ? 'm' : null,
    reference: isGround ? 'AGL' : standardPressure ? 'FL' : 'MSL',
  };
}

export function resolveLimit(limit: WrittenLimit, defaultUnit: AltitudeUnit): AirspaceLimit {
  const publishedUnit = limit.unit ?? defaultUnit;
  const valueFt = Math.round(convertToBaseUnit('altitude', limit.value, publishedUnit));
  return { valueFt, reference: limit.reference, publishedUnit };
}
