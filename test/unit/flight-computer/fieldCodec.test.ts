import { createFieldCodec } from '@/modules/flight-computer/fieldCodec';
import { type FieldName, FIELDS } from '@/modules/flight-computer/fields';
import type { Entry } from '@/modules/flight-computer/flightComputerStore';
import type { Units } from '@/types/units';

const UNITS: Units = {
  speed: 'kmh',
  altitude: 'ft',
  distance: 'NM',
  runwayLength: 'm',
  fuel: 'kg',
  pressure: 'hPa',
  temperature: 'C',
};

function readEntry(name: FieldName, entry: Entry) {
  return createFieldCodec(FIELDS[name], {
    units: UNITS,
    locale: 'en',
    fuelType: '100LL',
  }).readEntry(entry);
}

test('a speed typed in knots keeps its value in km/h', () => {
  expect(readEntry('tas', { text: '100', unit: 'kt', locale: 'en' })).toMatchObject({
    text: '185',
    value: 100,
  });
});

test('fuel typed in litres is shown as its mass', () => {
  expect(readEntry('fuelOnBoard', { text: '100', unit: 'L', locale: 'en' }).text).toBe('72');
});

test('a number keeps its meaning after a change of language', () => {
  expect(readEntry('altitude', { text: '4.500', unit: 'ft', locale: 'de' })).toMatchObject({
    text: '4500',
    value: 4500,
  });
});

test.each([
  ['-', null],
  ['abc', 'notANumber'],
  ['-300', 'outOfRange'],
])('the temperature "%s" has no value and the problem %s', (text, problem) => {
  expect(readEntry('temperature', { text, unit: 'C', locale: 'en' })).toEqual({
    text,
    value: null,
    problem,
  });
});

test.each(['7', '07', '25', '36'])('the runway number %s is refused as a heading', (text) => {
  expect(readEntry('runwayHeading', { text, unit: null, locale: 'en' })).toMatchObject({
    value: null,
    problem: 'runwayNumber',
  });
});

test.each([
  ['025', 25],
  ['70', 70],
  ['250', 250],
])('the runway heading %s is %d degrees', (text, expectedDeg) => {
  expect(readEntry('runwayHeading', { text, unit: null, locale: 'en' }).value).toBe(expectedDeg);
});

test('a filled runway heading has three digits', () => {
  const context = { units: UNITS, locale: 'en', fuelType: '100LL' } as const;

  expect(createFieldCodec(FIELDS.runwayHeading, context).formatValue(25)).toBe('025');
});
