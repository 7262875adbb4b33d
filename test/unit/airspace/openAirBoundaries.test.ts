import { containsPosition } from '@/aviation/airspace/rings';
import { getDestination, getDistanceNm } from '@/aviation/geodesy';
import { METERS_PER_NM } from '@/aviation/units';
import { parseCoordinates } from '@/services/airspace/openair/parseCoordinates';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import { createOpenAirRecord } from '@/test/support/createAirspace';

const CENTER = { lat: 48, lon: 9 };
const CENTER_LINE = 'V X=48:00:00 N 009:00:00 E';

async function readBoundary(...boundaryLines: string[]) {
  return (await readAirspaceFile(createOpenAirRecord({ boundaryLines }))).airspaces[0];
}

describe('coordinates', () => {
  test.each([
    '47:30:36 N 008:15:00 E',
    '47:30:36N 8:15:00E',
    '47:30:36 N008:15:00 E',
    '47:30:36.0 n, 008:15:00.0 e',
    '47:30:36,0 N 008:15:00,0 E',
    '47:30.6 N 008:15.0 E',
    '47:30:36 N 008:14:60 E',
    '47.51 N 8.25 E',
    '47 30 36 N 008 15 00 E',
    `47°30'36"N 008°15'00"E`,
    '473036N 0081500E',
    '4730.6N 00815E',
    'N47:30:36 E008:15:00',
    '47:30:36 N 008:15:00 E ; church',
  ])('%s is 47.51°N 8.25°E', (text) => {
    expect(parseCoordinates(text)).toEqual([
      { lat: expect.closeTo(47.51, 6), lon: expect.closeTo(8.25, 6) },
    ]);
  });

  test('south and west are negative', () => {
    expect(parseCoordinates('33:30:00 S 070:45:00 W')).toEqual([{ lat: -33.5, lon: -70.75 }]);
  });

  test.each([
    '91:00:00 N 008:00:00 E',
    '47:75:00 N 008:00:00 E',
    '47:00:00 N 181:00:00 E',
    '4O:30:36 N 008:15:00 E',
    '47.30.36 N 008.15.00 E',
  ])('%s is invalid', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('curves', () => {
  test('the edges of a circle stay within 40 m of it', async () => {
    const [ring] = (await readBoundary(CENTER_LINE, 'DC 20')).rings;
    const errorsM = ring.slice(1).map(([lon, lat], index) => {
      const midpoint = { lon: (lon + ring[index][0]) / 2, lat: (lat + ring[index][1]) / 2 };
      return Math.abs(getDistanceNm(CENTER, midpoint) - 20) * METERS_PER_NM;
    });
    expect(Math.max(...errorsM)).toBeLessThan(40);
  });

  test('a circle smaller than the tolerance is kept', async () => {
    expect(containsPosition(await readBoundary(CENTER_LINE, 'DC 0.005'), CENTER)).toBe(true);
  });

  test.each([
    ['DA 5,0,180', 'V Z=100', 90],
    ['DA 5,0,180', 'V D=-', 270],
    ['DA 5, 270, 90', 'V D=+', 0],
    ['DB 48:05:00 N 009:00:00 E, 47:55:00 N 009:00:00 E', 'V D=+', 90],
    ['DB 48:05:00 N 009:00:00 E,47:55:00 N 009:00:00 E', 'v d = -', 270],
  ])('%s after %s bulges towards %d°', async (arcLine, variableLine, bearingDeg) => {
    const airspace = await readBoundary(CENTER_LINE, variableLine, arcLine);
    const containsBearing = (bearing: number) =>
      containsPosition(airspace, getDestination(CENTER, bearing, 4));
    expect([bearingDeg, bearingDeg + 180].map(containsBearing)).toEqual([true, false]);
  });

  test('an arc from 0° to 360° is a full circle', async () => {
    expect(containsPosition(await readBoundary(CENTER_LINE, 'DA 5,0,360'), CENTER)).toBe(true);
  });

  test('the direction is clockwise again in the next record', async () => {
    const { airspaces } = await readAirspaceFile(
      createOpenAirRecord({ boundaryLines: [CENTER_LINE, 'V D=-', 'DA 5,0,180'] }) +
        createOpenAirRecord({ boundaryLines: [CENTER_LINE, 'DA 5,0,180'] })
    );
    expect(containsPosition(airspaces[1], getDestination(CENTER, 90, 4))).toBe(true);
  });
});

test('an airway reaches half its width to each side', async () => {
  const airway = await readBoundary('V W=10', 'DY 47 N 9 E', 'DY 49 N 9 E', 'DY 49 N 11 E');
  const containsOffset = (offsetNm: number) =>
    containsPosition(airway, getDestination(CENTER, 90, offsetNm));
  expect([-5.5, -4.5, 4.5, 5.5].map(containsOffset)).toEqual([false, true, true, false]);
});

test('a boundary across the antimeridian contains only the short side', async () => {
  const bounds = { south: 50, west: 179, north: 52, east: -179 };
  const [airspace] = (await readAirspaceFile(createOpenAirRecord({ bounds }))).airspaces;
  const containsLongitude = (lon: number) => containsPosition(airspace, { lat: 51, lon });
  expect([179.5, -179.5, 0].map(containsLongitude)).toEqual([true, true, false]);
});

test.each([
  ['a mistyped point', ['DP 48 N 9 E', 'DP 49 N', 'DP 49 N 10 E'], 'invalidBoundary'],
  ['a circle without a centre', ['DC 5'], 'invalidBoundary'],
  ['a radius in another unit', [CENTER_LINE, 'DC 500m'], 'invalidBoundary'],
  ['an arc with one bearing', [CENTER_LINE, 'DA 5,90'], 'invalidBoundary'],
  ['an unknown direction', [CENTER_LINE, 'V D=left', 'DA 5,0,90'], 'invalidBoundary'],
  ['an airway without a width', ['DY 47 N 9 E', 'DY 49 N 9 E'], 'invalidBoundary'],
  ['a line', ['DP 48 N 9 E', 'DP 49 N 9 E'], 'noArea'],
  ['only styles', ['SP 0,1,0,0,255'], 'noArea'],
])('a record with %s is skipped and reported', async (_, boundaryLines, reason) => {
  const text = createOpenAirRecord({ name: 'Faulty', boundaryLines }) + createOpenAirRecord();
  expect(await readAirspaceFile(text)).toMatchObject({
    airspaces: [{ name: 'CTR Test' }],
    skippedRecords: [{ name: 'Faulty', reason }],
  });
});
