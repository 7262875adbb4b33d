import manifest from '@/assets/data/aviation.json';
import { getDistanceNm } from '@/aviation/geodesy';
import { FEET_PER_NM } from '@/aviation/units';
import { openBundledRepository } from '@/scripts/sqlite/openBundledRepository';

const aviation = openBundledRepository();

async function getRunwayEnd(ident: string, endIdent: string) {
  const airport = await aviation.getAirport(ident);
  return airport!.runways.find((runway) => runway.endIdent === endIdent)!;
}

test('the database has the version of its manifest', async () => {
  expect((await aviation.getInfo()).version).toBe(manifest.version);
});

test('the database covers the world', async () => {
  const { airportCount, navaidCount } = await aviation.getInfo();
  expect(airportCount).toBeGreaterThan(45_000);
  expect(navaidCount).toBeGreaterThan(9000);
});

test('an airport has its details, and its tower frequency first', async () => {
  const airport = await aviation.getAirport('LSZH');
  expect(airport).toMatchObject({
    icaoCode: 'LSZH',
    countryCode: 'CH',
    size: 'large',
    hasTower: true,
    longestRunwayM: 3700,
  });
  expect(airport!.freqs[0]).toEqual({ type: 'TWR', MHz: 118.1 });
});

test('an unknown ident gives null', async () => {
  expect(await aviation.getAirport('NOWHERE')).toBeNull();
});

test('several airports come in the requested order, each with its own runways', async () => {
  const airports = await aviation.getAirports(['LSZS', 'NOWHERE', 'LSZQ']);
  expect(airports.map(({ runways }) => runways.map(({ endIdent }) => endIdent))).toEqual([
    ['03', '21'],
    ['07', '25'],
  ]);
});

test('no idents give no airports', async () => {
  expect(await aviation.getAirports([])).toEqual([]);
});

test('the threshold of KSJC 30R is displaced 2,537 ft, at 55.4 ft', async () => {
  const { thrLat, thrLon, thrElevFt } = await getRunwayEnd('KSJC', '30R');
  const pavementEnd = { lat: 37.352259, lon: -121.915256 };
  const displacementFt = getDistanceNm(pavementEnd, { lat: thrLat!, lon: thrLon! }) * FEET_PER_NM;
  expect(displacementFt).toBeCloseTo(2537, -1);
  expect(thrElevFt).toBe(55.4);
});

test('a VOR has the declination that it is aligned to', async () => {
  const bounds = { south: 37.6, west: -122.4, north: 37.65, east: -122.35 };
  const [navaid] = await aviation.findNavaidsInBounds(bounds, 1);
  expect(navaid).toMatchObject({ ident: 'SFO', freq: 115.8, declination: 17 });
});
