import fc from 'fast-check';

import { openBundledRepository } from '@/scripts/sqlite/openBundledRepository';
import { assertProperty } from '@/test/support/assertProperty';
import type { LatLon } from '@/types/geo';

const aviation = openBundledRepository();
const DUEBENDORF = { lat: 47.398, lon: 8.648 };

async function searchIdents(query: string, origin: LatLon | null = null, limit = 20) {
  const waypoints = await aviation.searchWaypoints(query, origin, limit);
  return waypoints.map((match) => (match.kind === 'airport' ? match.airport : match.navaid).ident);
}

test.each(['zurich', 'zuerich', 'ZÜRICH', 'Zu\u0308rich', ' Zürich Airport ', 'zurich airp'])(
  '"%s" gives LSZH first',
  async (query) => {
    expect((await searchIdents(query))[0]).toBe('LSZH');
  }
);

test('a city name gives its large airport before a nearer airfield of that city', async () => {
  expect((await searchIdents('zurich', DUEBENDORF)).slice(0, 2)).toEqual(['LSZH', 'LSMD']);
});

test.each([
  ['an ICAO code', 'lszq', 'LSZQ'],
  ['an IATA code', 'ZRH', 'LSZH'],
  ['a local code', 'RHV', 'KRHV'],
  ['an OurAirports code', 'DE-0202', 'EDTE'],
  ['an inner word', 'mineta', 'KSJC'],
  ['the start of a word', 'bressau', 'LSZQ'],
  ['a municipality', 'samedan', 'LSZS'],
  ['words in any order', 'hillview reid', 'KRHV'],
  ['a name with its apostrophe', "O'Hare", 'KORD'],
  ['a name without its apostrophe', 'ohare', 'KORD'],
  ['a name without its special letter', 'tromso', 'ENTC'],
])('%s finds the airport', async (_, query, expectedIdent) => {
  expect((await searchIdents(query))[0]).toBe(expectedIdent);
});

test('a navaid is found by its ident', async () => {
  const [match] = await aviation.searchWaypoints('zue', null, 5);
  expect(match).toMatchObject({
    kind: 'navaid',
    navaid: { ident: 'ZUE', type: 'VOR', freq: 110.05, hasDme: true },
  });
});

test('an exact ident comes before nearer names that start with it', async () => {
  const portland = { lat: 45.59, lon: -122.6 };
  expect((await searchIdents('KELP', portland))[0]).toBe('KELP');
});

test.each([
  ['KSPI', { lat: 39.84, lon: -89.68 }],
  ['KVSF', { lat: 43.34, lon: -72.52 }],
])('equal matches come nearest first: %s', async (expectedIdent, origin) => {
  expect((await searchIdents('springfield', origin))[0]).toBe(expectedIdent);
});

test('every word must match', async () => {
  expect(await searchIdents('zurich mineta')).toEqual([]);
});

test('airports and navaids together stay within the limit', async () => {
  expect(await searchIdents('san', null, 7)).toHaveLength(7);
});

test.each(['', '  ', '%', '_', "'"])('"%s" finds nothing', async (query) => {
  expect(await searchIdents(query)).toEqual([]);
});

test('any text can be searched for', () =>
  assertProperty(
    fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 3 }), async (query) => {
      expect((await searchIdents(query, DUEBENDORF, 3)).length).toBeLessThanOrEqual(3);
    }),
    50
  ));
