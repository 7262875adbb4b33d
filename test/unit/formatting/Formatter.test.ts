import { createFormatter } from '@/services/formatting/Formatter';
import type { Units } from '@/types/units';

const DEFAULT_UNITS: Units = {
  speed: 'kt',
  altitude: 'ft',
  distance: 'NM',
  runwayLength: 'm',
  fuel: 'L',
  pressure: 'hPa',
  temperature: 'C',
};

function createTestFormatter(units: Partial<Units> = {}, locale = 'en-GB') {
  return createFormatter({
    locale,
    units: { ...DEFAULT_UNITS, ...units },
    durationSymbols: { hour: 'h', minute: 'min' },
  });
}

const formatter = createTestFormatter();

test.each([
  'formatSpeed',
  'formatAltitude',
  'formatVerticalSpeed',
  'formatDistance',
  'formatRunwayLength',
  'formatPressure',
  'formatTemperature',
  'formatDuration',
  'formatTime',
] as const)('%s shows a dash without a unit for null and NaN', (method) => {
  expect([formatter[method](null).text, formatter[method](NaN).text]).toEqual(['—', '—']);
});

test.each([
  ['formatSpeed', { speed: 'kmh' }, 100, '185\u00A0km/h'],
  ['formatSpeed', { speed: 'mph' }, 100, '115\u00A0mph'],
  ['formatAltitude', { altitude: 'm' }, 10_000, '3,048\u00A0m'],
  ['formatVerticalSpeed', { altitude: 'm' }, -500, '−2.5\u00A0m/s'],
  ['formatDistance', { distance: 'km' }, 10, '18.5\u00A0km'],
  ['formatDistance', { distance: 'SM' }, 100, '115\u00A0SM'],
  ['formatRunwayLength', { runwayLength: 'ft' }, 1000, '3,281\u00A0ft'],
  ['formatPressure', { pressure: 'inHg' }, 1013.25, '29.92\u00A0inHg'],
  ['formatTemperature', { temperature: 'F' }, -40, '−40\u00A0°F'],
] as const)('%s converts to %j', (method, units, baseValue, expectedText) => {
  expect(createTestFormatter(units)[method](baseValue).text).toBe(expectedText);
});

test('numbers use the separators of the locale', () => {
  expect(createTestFormatter({}, 'de').formatNumber(3250.5, 1)).toBe('3.250,5');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatter.formatTemperature(-0.2).text).toBe('0\u00A0°C');
});

test('an altimeter setting has no group separator', () => {
  expect(formatter.formatPressure(1018).text).toBe('1018\u00A0hPa');
});

test('altitude rounds to the given step', () => {
  expect(formatter.formatAltitude(3246, 10).text).toBe('3,250\u00A0ft');
});

test.each([
  [12.4, '012°M'],
  [0, '360°M'],
  [359.7, '360°M'],
  [-10, '350°M'],
])('bearing %d reads %s', (bearingDeg, expectedText) => {
  expect(formatter.formatBearing(bearingDeg, 'magnetic').text).toBe(expectedText);
});

test.each([
  [7.2, '7\u00A0min'],
  [59.6, '1:00\u00A0h'],
  [130, '2:10\u00A0h'],
])('a duration of %d minutes reads %s', (durationMin, expectedText) => {
  expect(formatter.formatDuration(durationMin).text).toBe(expectedText);
});

test('the stopwatch shows hours, minutes and seconds', () => {
  expect(formatter.formatStopwatch(2_530_900)).toBe('0:42:10');
});

test('a date is the UTC date', () => {
  expect(formatter.formatDate(Date.parse('2027-01-09T23:59:00Z'), 'date')).toBe('9 Jan 2027');
});
