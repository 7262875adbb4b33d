import fc from 'fast-check';

import { runWithoutPause } from '@/aviation/steps';
import { getTrackId } from '@/services/tracks/getTrackId';
import { readTrackFile } from '@/services/tracks/readTrackFile';
import { TrackFileError } from '@/services/tracks/TrackFileError';
import { writeGpx } from '@/services/tracks/writeGpx';
import { assertProperty } from '@/test/support/assertProperty';
import { buildTrack, ONE_CIRCUIT } from '@/test/support/buildTrack';
import type { TrackPoint } from '@/types/track';

const POINTS = buildTrack(ONE_CIRCUIT).slice(200, 205);
const GPX = runWithoutPause(writeGpx({ name: 'Flight', points: POINTS }));
const GARMIN_LOG = [
  '#airframe_info, log_version="1.00", airframe_name="Trainer",',
  '#yyy-mm-dd, hh:mm:ss,   hh:mm,  degrees,   degrees, ft msl,     kt, deg, ft wgs',
  '  Lcl Date, Lcl Time, UTCOfst, Latitude, Longitude, AltMSL, GndSpd, TRK, AltGPS',
  '2026-05-31, 23:59:58,  -05:00,  47.5000,   -8.2500, 1234.5,  90.00, 273, 1390.0',
  '2026-05-31, 23:59:59,  -05:00,  47.5001,   -8.2506, 1240.5,  90.50, 274, 1396.0',
  '2026-06-01, 00:00:00,  -05:00,  47.5002,   -8.2512,       ,  91.00, 275, 1402.0',
].join('\n');

function writeCsv(points: TrackPoint[]) {
  const rows = points.map(({ t, lat, lon, altMsl }) =>
    [new Date(t).toISOString(), lat, lon, altMsl].join()
  );
  return ['time,lat,lon,altMslFt', ...rows].join('\n');
}

const trackPoint = fc.record({
  t: fc.integer({ min: 0, max: Date.parse('2100-01-01T00:00:00Z') }),
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 179.999, noNaN: true }),
  altMsl: fc.double({ min: -1500, max: 50_000, noNaN: true }),
  groundElev: fc.constant(null),
  speedKt: fc.constant(null),
  trackDeg: fc.constant(null),
});

test('a written GPX file reads back as the same points, whatever its name', async () => {
  await assertProperty(
    fc.asyncProperty(
      fc.string({ unit: 'binary' }),
      fc.array(trackPoint, { minLength: 1 }),
      async (name, points) => {
        expect(await readTrackFile(runWithoutPause(writeGpx({ name, points })))).toEqual(
          points.map((point) => ({
            ...point,
            lat: expect.closeTo(point.lat, 6),
            lon: expect.closeTo(point.lon, 6),
            altMsl: expect.closeTo(point.altMsl, 1),
          }))
        );
      }
    )
  );
});

test.each([
  ['GPX', GPX],
  ['CSV', writeCsv(POINTS)],
  ['Garmin', GARMIN_LOG],
])('a corrupted %s file gives valid points or a TrackFileError', async (_name, text) => {
  const insertion = fc.oneof(
    fc.string(),
    fc.constantFrom('<', '"', ',', '\n', '<!--', '\0', 'e99')
  );
  await assertProperty(
    fc.asyncProperty(
      fc.nat(text.length),
      fc.nat(40),
      insertion,
      async (offset, length, inserted) => {
        const corruptedText = text.slice(0, offset) + inserted + text.slice(offset + length);
        const points = await readTrackFile(corruptedText).catch((error) => {
          expect(error).toBeInstanceOf(TrackFileError);
          return [];
        });
        for (const { t, lat, lon, altMsl } of points) {
          expect([t, lat, lon, altMsl ?? 0].every(Number.isFinite)).toBe(true);
        }
      }
    ),
    1000
  );
});

test('a GPX file cut off anywhere is refused', async () => {
  for (let length = 0; length < GPX.trimEnd().length; length++) {
    await expect(readTrackFile(GPX.slice(0, length))).rejects.toBeInstanceOf(TrackFileError);
  }
});

test('one recording has the same id as GPX and as CSV', async () => {
  expect(runWithoutPause(getTrackId(await readTrackFile(GPX)))).toBe(
    runWithoutPause(getTrackId(await readTrackFile(writeCsv(POINTS))))
  );
});

test('recordings at the same time in different positions have different ids', () => {
  expect(runWithoutPause(getTrackId(POINTS.map((point) => ({ ...point, lat: 48 }))))).not.toBe(
    runWithoutPause(getTrackId(POINTS))
  );
});
