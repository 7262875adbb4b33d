import { XMLParser } from 'fast-xml-parser';

import { runWithoutPause } from '@/aviation/steps';
import { writeGpx } from '@/services/tracks/writeGpx';
import type { TrackPoint } from '@/types/track';

const POINT: TrackPoint = {
  t: Date.parse('2026-05-31T14:30:00Z'),
  lat: 47.5,
  lon: 8,
  altMsl: 1000,
  groundElev: null,
  speedKt: 90,
  trackDeg: 270,
};

const writePoint = (changes: Partial<TrackPoint>) =>
  runWithoutPause(writeGpx({ name: 'Flight', points: [{ ...POINT, ...changes }] }));

test('1,000 ft is written as 304.8 m, with the time in UTC', () => {
  expect(writePoint({})).toContain(
    '<trkpt lat="47.5" lon="8"><ele>304.8</ele><time>2026-05-31T14:30:00Z</time></trkpt>'
  );
});

test('an unknown altitude has no elevation', () => {
  expect(writePoint({ altMsl: null })).not.toContain('<ele>');
});

test('a tiny coordinate has no exponent', () => {
  expect(writePoint({ lon: 1e-7 })).toContain('lon="0.0000001"');
});

test('longitude 180 is written as -180', () => {
  expect(writePoint({ lon: 180 })).toContain('lon="-180"');
});

test('markup in the name stays text', () => {
  const name = 'Zürich <b> & "home" ✈';
  expect(new XMLParser().parse(runWithoutPause(writeGpx({ name, points: [] }))).gpx.trk.name).toBe(
    name
  );
});
