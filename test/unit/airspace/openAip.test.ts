import { containsPosition } from '@/aviation/airspace/rings';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import {
  createOpenAipFeature,
  createOpenAipText,
  SQUARE_RING,
} from '@/test/support/createOpenAipText';

async function readFeature(...featureArguments: Parameters<typeof createOpenAipFeature>) {
  const text = createOpenAipText([createOpenAipFeature(...featureArguments)]);
  return (await readAirspaceFile(text)).airspaces;
}

test.each([
  [1, 8, 'restricted', null],
  [2, 8, 'danger', null],
  [3, 8, 'prohibited', null],
  [4, 3, 'CTR', 'D'],
  [36, 3, 'CTR', 'D'],
  [5, 4, 'TMZ', 'E'],
  [6, 6, 'RMZ', 'G'],
  [7, 2, 'TMA', 'C'],
  [26, 0, 'TMA', 'A'],
  [0, 2, 'TMA', 'C'],
  [8, 8, 'reserved', null],
  [9, 8, 'reserved', null],
  [10, 2, 'other', null],
  [13, 3, 'TMA', 'D'],
  [13, 6, 'other', 'G'],
  [21, 8, 'other', null],
])('type %d of class %d is %s', async (type, classCode, kind, icaoClass) => {
  const lowerLimit = { value: 1500, unit: 1, referenceDatum: 1 };
  const airspaces = await readFeature({ type, icaoClass: classCode, lowerLimit });
  expect(airspaces).toMatchObject([{ kind, icaoClass }]);
});

test.each([
  [{ value: 65, unit: 6, referenceDatum: 2 }, 6500, 'FL'],
  [{ value: 300, unit: 0, referenceDatum: 0 }, 984, 'AGL'],
  [{ value: 2500, unit: 1, referenceDatum: 1 }, 2500, 'MSL'],
])('the limit %j is %d ft %s', async (upperLimit, valueFt, reference) => {
  expect(await readFeature({ upperLimit })).toMatchObject([{ ceiling: { valueFt, reference } }]);
});

test('a limit in an unknown unit stays unknown', async () => {
  const upperLimit = { value: 3, unit: 9, referenceDatum: 1 };
  expect(await readFeature({ upperLimit })).toMatchObject([{ ceiling: null }]);
});

test('the primary frequency is kept', async () => {
  const frequencies = [{ value: '121.900' }, { value: '118.100', primary: true }];
  expect(await readFeature({ frequencies })).toMatchObject([{ frequencyMhz: 118.1 }]);
});

test('each part of a MultiPolygon becomes an airspace', async () => {
  const coordinates = [[SQUARE_RING], [SQUARE_RING.map(([lon, lat]) => [lon + 2, lat])]];
  expect(await readFeature({}, { type: 'MultiPolygon', coordinates })).toHaveLength(2);
});

test('a hole is outside the airspace', async () => {
  const outerRing = SQUARE_RING.map(([lon, lat]) => [lon * 3 - 19, lat * 3 - 97]);
  const geometry = { type: 'Polygon', coordinates: [outerRing, SQUARE_RING] };
  const [airspace] = await readFeature({}, geometry);
  const containsLongitude = (lon: number) => containsPosition(airspace, { lat: 48.5, lon });
  expect([8.5, 9.5].map(containsLongitude)).toEqual([true, false]);
});

test.each([
  [createOpenAipFeature({}, { type: 'Point', coordinates: [9, 48] }), 'noArea'],
  [createOpenAipFeature({}, { type: 'Polygon', coordinates: [[[9, 148]]] }), 'invalidBoundary'],
  [createOpenAipFeature({ type: undefined }), 'notAirspace'],
])('faulty feature %# is reported', async (feature, reason) => {
  const file = await readAirspaceFile(createOpenAipText([feature, createOpenAipFeature()]));
  expect(file.skippedRecords).toMatchObject([{ reason }]);
});

test.each([
  ['a truncated file', createOpenAipText().slice(0, -20), 'invalidJson'],
  ['other JSON', '{"flights": []}', 'unknownFormat'],
  ['an empty collection', createOpenAipText([]), 'noAirspace'],
])('%s is refused', async (_, text, code) => {
  await expect(readAirspaceFile(text)).rejects.toMatchObject({ code });
});
