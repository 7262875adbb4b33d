import { getTimes } from 'suncalc';

import { isNight } from '@/aviation/daylight';

const ZURICH = { lat: 47.46, lon: 8.55 };
const LONGYEARBYEN = { lat: 78.25, lon: 15.47 };
const MARGIN_MS = 30_000;

const { dawn, dusk } = getTimes(new Date('2026-03-20T12:00:00Z'), ZURICH.lat, ZURICH.lon);

test('night begins at the end of evening civil twilight', () => {
  expect(isNight(ZURICH, dusk!.getTime() - MARGIN_MS)).toBe(false);
  expect(isNight(ZURICH, dusk!.getTime() + MARGIN_MS)).toBe(true);
});

test('night ends at the start of morning civil twilight', () => {
  expect(isNight(ZURICH, dawn!.getTime() - MARGIN_MS)).toBe(true);
  expect(isNight(ZURICH, dawn!.getTime() + MARGIN_MS)).toBe(false);
});

test('noon in the polar night is night', () => {
  expect(isNight(LONGYEARBYEN, Date.parse('2026-12-21T11:00:00Z'))).toBe(true);
});

test('midnight under the midnight sun is day', () => {
  expect(isNight(LONGYEARBYEN, Date.parse('2026-06-21T23:00:00Z'))).toBe(false);
});
