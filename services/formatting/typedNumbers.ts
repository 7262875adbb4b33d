import { cacheByKey } from './cacheByKey';

const PLAIN_NUMBER = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the group separator. A decimal part uses the other separator. */
const GROUPED_NUMBER = /^[-+]?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

const getDecimalSeparator = cacheByKey((locale: string): string =>
  new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.'
);

/**
 * Reads a number as a pilot types it, with a decimal point or comma. `1,500` is valid both ways,
 * and is read the way that `locale` prints numbers. Returns `null` for anything else.
 */
export function parseTypedNumber(text: string, locale: string): number | null {
  const compactText = text
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace('−', '-');
  const isPlain = PLAIN_NUMBER.test(compactText);
  const groupSeparator = GROUPED_NUMBER.exec(compactText)?.[1];

  if (groupSeparator && !(isPlain && groupSeparator === getDecimalSeparator(locale))) {
    return Number(compactText.replaceAll(groupSeparator, '').replace(',', '.'));
  }
  return isPlain ? Number(compactText.replace(',', '.')) : null;
}

/** Writes a number for an input field, so that `parseTypedNumber` reads it back. */
export function formatTypedNumber(value: number, locale: string, maxFractionDigits = 2): string {
  return String(Number(value.toFixed(maxFractionDigits))).replace('.', getDecimalSeparator(locale));
}
