import fc from 'fast-check';

import { formatTypedNumber, parseTypedNumber } from '@/services/formatting/typedNumbers';
import { LANGUAGES } from '@/types/settings';

import { assertProperty } from '../../support/assertProperty';

test.each([
  ['37,5', 'de', 37.5],
  ['37,5', 'en', 37.5],
  ['37.5', 'de', 37.5],
  [' 45 ', 'en', 45],
  ['−12', 'en', -12],
  [',5', 'fr', 0.5],
  ['1,500', 'en', 1500],
  ['1,500', 'de', 1.5],
  ['1.500', 'de', 1500],
  ['1.234,5', 'en', 1234.5],
  ['1,234.5', 'de', 1234.5],
  ['4 500', 'fr', 4500],
  ['4’500', 'de-CH', 4500],
  ['４５．５', 'ja', 45.5],
])('"%s" in locale %s is %d', (text, locale, expectedValue) => {
  expect(parseTypedNumber(text, locale)).toBe(expectedValue);
});

test.each(['', '-', 'abc', '1e3', '0x10', '1,2,3', '1.2.3', '12 L', 'Infinity'])(
  '"%s" is not a number',
  (text) => {
    expect(parseTypedNumber(text, 'en')).toBeNull();
  }
);

test('a number written for an input field reads back in every language', () => {
  const thousandths = fc.integer({ min: -99_999_999, max: 99_999_999 });
  assertProperty(
    fc.property(thousandths, fc.constantFrom(...LANGUAGES), (count, locale) => {
      const value = count / 1000;
      expect(parseTypedNumber(formatTypedNumber(value, locale, 3), locale)).toBe(value);
    })
  );
});
