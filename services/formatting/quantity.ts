import type { Unit } from '@/types/units';

export const UNKNOWN_TEXT = '—';

const NO_BREAK_SPACE = '\u00A0';

/** A formatted value and its unit. An unknown value has `UNKNOWN_TEXT` and no unit. */
export type Quantity = {
  value: string;
  unit: string;
  /** Both together, for running text. A line never breaks between them. */
  text: string;
};

export const UNKNOWN_QUANTITY: Quantity = { value: UNKNOWN_TEXT, unit: '', text: UNKNOWN_TEXT };

/** Aviation uses these symbols in every language. */
export const UNIT_SYMBOLS: Record<Unit, string> = {
  kt: 'kt',
  kmh: 'km/h',
  mph: 'mph',
  ft: 'ft',
  m: 'm',
  NM: 'NM',
  km: 'km',
  SM: 'SM',
  L: 'L',
  USG: 'USG',
  kg: 'kg',
  hPa: 'hPa',
  inHg: 'inHg',
  C: '°C',
  F: '°F',
};

export function createQuantity(value: string, unit = ''): Quantity {
  return { value, unit, text: unit ? value + NO_BREAK_SPACE + unit : value };
}

export function isKnown(value: number | null): value is number {
  return value !== null && Number.isFinite(value);
}
