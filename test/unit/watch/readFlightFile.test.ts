import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { runWithoutPause } from '@/aviation/steps';
import { MS_PER_DAY } from '@/constants/time';
import { readFlightFile } from '@/services/watch/readFlightFile';

import { assertProperty } from '../../support/assertProperty';
import { TEST_TIME } from '../../support/openTestStorage';

const FIXTURE = readFileSync(path.join(__dirname, '../../fixtures/watch-flight-v1.json'), 'utf8');
const POINT = [TEST_TIME, 48.69, 9.22, 400, 50, 250, 5];

function readWithOverrides(overrides: object) {
  return runWithoutPause(
    readFlightFile(JSON.stringify({ ...JSON.parse(FIXTURE), ...overrides }), TEST_TIME)
  );
}

function readPoints(points: unknown[], altitudeDatum = 'msl') {
  const result = readWithOverrides({ points, pointCount: points.length, altitudeDatum });
  if (result.status !== 'complete') throw new Error(`Status is ${result.status}`);
  return result.points;
}

test('the version 1 fixture is read in feet and knots, with absent values as null', () => {
  expect(runWithoutPause(readFlightFile(FIXTURE, TEST_TIME))).toMatchObject({
    status: 'complete',
    id: '3f2b8c1e-5a47-4d09-9c63-7e1d0b4a2f58',
    points: [
      { t: 1799485200000, lat: 48.689878, lon: 9.221964, altMsl: expect.closeTo(1250), speedKt: 0 },
      { altMsl: null, groundElev: null, speedKt: null, trackDeg: null },
      { altMsl: expect.closeTo(2000), speedKt: expect.closeTo(99.9, 1), trackDeg: 254 },
    ],
  });
});

test('an ellipsoidal altitude at Stuttgart is lowered by the geoid height of about 157 ft', () => {
  const [mslPoint] = readPoints([POINT], 'msl');
  const [ellipsoidPoint] = readPoints([POINT], 'ellipsoid');

  expect(mslPoint.altMsl! - ellipsoidPoint.altMsl!).toBeCloseTo(157, -1);
});

test('points are sorted by time', () => {
  const points = readPoints([POINT.with(0, TEST_TIME + 1000), POINT]);

  expect(points.map(({ t }) => t)).toEqual([TEST_TIME, TEST_TIME + 1000]);
});

test('a point less accurate than 100 m is left out', () => {
  expect(readPoints([POINT, POINT.with(6, 101)])).toHaveLength(1);
});

test('a time from a receiver that missed the GPS week rollover is corrected', () => {
  const [point] = readPoints([POINT.with(0, TEST_TIME - 1024 * 7 * MS_PER_DAY)]);

  expect(point.t).toBe(TEST_TIME);
});

test('a file truncated at any byte is partial', () => {
  const text = FIXTURE.trimEnd();
  const statuses = [...text].map(
    (_, length) => runWithoutPause(readFlightFile(text.slice(0, length), TEST_TIME)).status
  );

  expect(new Set(statuses)).toEqual(new Set(['partial']));
});

test('a file with fewer points than pointCount is partial', () => {
  expect(readWithOverrides({ pointCount: 4 }).status).toBe('partial');
});

test('a newer version is recognised whatever its other fields are', () => {
  expect(runWithoutPause(readFlightFile('{"version":2}', TEST_TIME)).status).toBe('newerVersion');
});

test('text that is not a JSON object is invalid', () => {
  expect(runWithoutPause(readFlightFile('<gpx>', TEST_TIME)).status).toBe('invalid');
});

test.each([
  ['no version', { version: undefined }],
  ['no id', { id: undefined }],
  ['an unknown altitude datum', { altitudeDatum: 'pressure' }],
  ['more points than pointCount', { pointCount: 2 }],
  ['no points', { pointCount: 0, points: [] }],
  ['a latitude of 91', { pointCount: 1, points: [POINT.with(1, 91)] }],
  ['a longitude of 181', { pointCount: 1, points: [POINT.with(2, 181)] }],
  ['a time in microseconds', { pointCount: 1, points: [POINT.with(0, TEST_TIME * 1000)] }],
  ['a point with a missing field', { pointCount: 1, points: [POINT.slice(0, 6)] }],
  ['a string in a point', { pointCount: 1, points: [[...POINT.slice(0, 6), '5']] }],
  ['only inaccurate points', { pointCount: 1, points: [POINT.with(6, 3000)] }],
])('a file with %s is invalid', (_description, overrides) => {
  expect(readWithOverrides(overrides).status).toBe('invalid');
});

test('a file with any one character replaced does not throw', () => {
  const replacement = fc.constantFrom(...'0123456789-.,e"[]{}n ');
  assertProperty(
    fc.property(fc.nat(FIXTURE.length - 1), replacement, (index, character) => {
      const text = [...FIXTURE].with(index, character).join('');

      expect(() => runWithoutPause(readFlightFile(text, TEST_TIME))).not.toThrow();
    }),
    1000
  );
});
