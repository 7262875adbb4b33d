import fc from 'fast-check';

import { getDistanceNm, isWithinBounds } from '@/aviation/geodesy';
import { openBundledConnection } from '@/scripts/sqlite/openBundledConnection';
import { createAviationRepository } from '@/services/aviation-data/AviationRepository';
import { assertProperty } from '@/test/support/assertProperty';
import type { LatLon } from '@/types/geo';

const connection = openBundledConnection();
const aviation = createAviationRepository(connection);
const WORLD = { south: -90, west: -180, north: 90, east: 180 };
const SWITZERLAND = { south: 45.8, west: 6, north: 47.8, east: 10.5 };
const FIJI = { south: -20, west: 177, north: -15, east: -178 };

const createDegrees = (limit: number) =>
  fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
const anyPosition = fc.record({ lat: createDegrees(90), lon: createDegrees(180) });

let allAirports: (LatLon & { ident: string })[];
beforeAll(async () => {
  allAirports = await connection.getAll('SELECT ident, lat, lon FROM airports ORDER BY id');
});

test('the nearest airports are those of a scan of all airports', () =>
  assertProperty(
    fc.asyncProperty(anyPosition, async (position) => {
      const distancesNm = Float64Array.from(allAirports, (airport) =>
        getDistanceNm(position, airport)
      );
      const expected = [...distancesNm.sort().slice(0, 5)].map((nm) => expect.closeTo(nm, 2));
      const nearest = await aviation.findNearestAirports(position, 5);
      expect(nearest.map((airport) => getDistanceNm(position, airport))).toEqual(expected);
    }),
    10
  ));

test('the nearest airport may lie across the antimeridian', async () => {
  const [nearest] = await aviation.findNearestAirports({ lat: -16.69, lon: 179.99 }, 1);
  expect(nearest.ident).toBe('NFNM');
  expect(nearest.lon).toBeLessThan(0);
});

test('the airports in bounds are those of a scan of all airports', () =>
  assertProperty(
    fc.asyncProperty(anyPosition, anyPosition, async (first, second) => {
      const south = Math.min(first.lat, second.lat);
      const north = Math.max(first.lat, second.lat);
      const bounds = { south, north, west: first.lon, east: second.lon };
      const expected = allAirports.filter((airport) => isWithinBounds(airport, bounds));
      const airports = await aviation.findAirportsInBounds(bounds, 200);
      expect(airports.map(({ ident }) => ident)).toEqual(
        expected.slice(0, 200).map(({ ident }) => ident)
      );
    }),
    20
  ));

test('the whole world gives large airports only', async () => {
  const airports = await aviation.findAirportsInBounds(WORLD, 100);
  expect(airports.map(({ size }) => size)).toEqual(Array(100).fill('large'));
});

test('smaller airports follow the large ones', async () => {
  const airports = await aviation.findAirportsInBounds(SWITZERLAND, 100);
  expect([...new Set(airports.map(({ size }) => size))]).toEqual(['large', 'medium', 'small']);
});

test('bounds across the antimeridian give the airports of both sides', async () => {
  const idents = (await aviation.findAirportsInBounds(FIJI, 100)).map(({ ident }) => ident);
  expect(idents).toEqual(expect.arrayContaining(['NFFN', 'NFNM']));
});

test('bounds that start and end in one cell give each airport once', async () => {
  const bounds = { south: 47.4, west: 8.5, north: 47.5, east: 8.4 };
  const airports = await aviation.findAirportsInBounds(bounds, 500);
  expect(airports.filter(({ ident }) => ident === 'LSZH')).toHaveLength(1);
});

test('VORs come before NDBs', async () => {
  const navaids = await aviation.findNavaidsInBounds(SWITZERLAND, 100);
  expect(navaids.map(({ type }) => type).join(' ')).toMatch(/^(VOR )+(NDB ?)+$/);
});
