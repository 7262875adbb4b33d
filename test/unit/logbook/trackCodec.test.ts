import fc from 'fast-check';

import { runWithoutPause } from '@/aviation/steps';
import { decodeTrack, encodeTrack } from '@/services/logbook/trackCodec';

import { assertProperty } from '../../support/assertProperty';
import { createTestPoints } from '../../support/createTestFlight';

const createScaledArbitrary = (min: number, max: number, scale: number) =>
  fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);

const pointArbitrary = fc.record({
  t: fc.integer({ min: 0, max: 4e12 }),
  lat: createScaledArbitrary(-90, 90, 1e6),
  lon: createScaledArbitrary(-180, 180, 1e6),
  altMsl: fc.option(createScaledArbitrary(-1500, 60_000, 10)),
  groundElev: fc.option(createScaledArbitrary(-1500, 29_000, 10)),
  speedKt: fc.option(createScaledArbitrary(0, 600, 10)),
  trackDeg: fc.option(createScaledArbitrary(0, 360, 10)),
});

test('decodes any track to the points that were encoded', () => {
  assertProperty(
    fc.property(fc.array(pointArbitrary), (points) => {
      expect(runWithoutPause(decodeTrack(runWithoutPause(encodeTrack(points))))).toEqual(points);
    })
  );
});

test('decodes arbitrary bytes without throwing, to at most one point for every seven', () => {
  assertProperty(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
      const { length: pointCount } = runWithoutPause(decodeTrack(bytes));
      expect(pointCount).toBeLessThanOrEqual(Math.ceil(bytes.length / 7));
    })
  );
});

test('stores a non-finite value as unknown, and keeps the values after it', () => {
  const points = createTestPoints(3);
  points[1].altMsl = Infinity;

  expect(
    runWithoutPause(decodeTrack(runWithoutPause(encodeTrack(points)))).map(({ altMsl }) => altMsl)
  ).toEqual([1000, null, 1002]);
});

test('stores a ten-hour track in under 400 kB', () => {
  expect(runWithoutPause(encodeTrack(createTestPoints(36_000))).length).toBeLessThan(400_000);
});
