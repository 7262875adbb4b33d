import { readFileSync } from 'node:fs';

import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import { getCorpusPath } from '@/test/support/corpus';
import type { AltitudeUnit } from '@/types/airspace';

function readText(fileName: string) {
  const format = fileName.endsWith('.txt') ? 'openair' : 'openaip';
  return readFileSync(getCorpusPath('airspace', format, fileName), 'utf8');
}

function readCorpusFile(fileName: string, altitudeUnit?: AltitudeUnit) {
  return readAirspaceFile(readText(fileName), { altitudeUnit });
}

function countRecords(text: string) {
  return text.startsWith('{') ? JSON.parse(text).features.length : text.match(/^AC /gm)!.length;
}

test.each([
  'ca.txt',
  'de-daec.txt',
  'de-dfs.txt',
  'fr-ffvp.txt',
  'at_asp.geojson',
  'ch_asp.geojson',
  'de_asp.geojson',
  'fr_asp.geojson',
  'it_asp.geojson',
])('every record of %s loads with both limits', async (fileName) => {
  const { airspaces } = await readCorpusFile(fileName);
  const completeAirspaces = airspaces.filter(({ floor, ceiling }) => floor && ceiling);
  expect(completeAirspaces).toHaveLength(countRecords(readText(fileName)));
});

test('the Swiss file skips its cables and nothing else', async () => {
  const { airspaces, skippedRecords } = await readCorpusFile('ch-flyland.txt');
  expect(skippedRecords.filter(({ name }) => !/^(KABEL|BERGBAHN)/.test(name))).toEqual([]);
  expect([airspaces.length, skippedRecords.length]).toEqual([305, 24_477]);
});

test('the UK file skips its class B graphics and nothing else', async () => {
  const { airspaces, skippedRecords } = await readCorpusFile('gb-asselect.txt');
  expect(airspaces.filter(({ icaoClass }) => icaoClass === 'B')).toEqual([]);
  expect([airspaces.length, skippedRecords.length]).toEqual([1112, 1459]);
});

test('the Canadian file is read as feet', async () => {
  const { airspaces } = await readCorpusFile('ca.txt');
  expect(airspaces.filter(({ ceiling }) => ceiling?.valueFt === 18_000).length).toBeGreaterThan(
    900
  );
});

test('the Norwegian file loads whole, with its eight ceilings of 0 ft unknown', async () => {
  const { airspaces } = await readCorpusFile('no.txt');
  expect([airspaces.length, airspaces.filter(({ ceiling }) => !ceiling).length]).toEqual([501, 8]);
});

test('the metres file is refused without a unit', async () => {
  await expect(readCorpusFile('no-metres.txt')).rejects.toMatchObject({
    code: 'ambiguousAltitudeUnit',
  });
});

test('the metres file gives the limits of its twin to within a metre', async () => {
  const { airspaces: expected } = await readCorpusFile('no.txt');
  const { airspaces } = await readCorpusFile('no-metres.txt', 'm');
  const errorsFt = expected.flatMap(({ floor, ceiling }, index) => [
    Math.abs(floor!.valueFt - airspaces[index].floor!.valueFt),
    ceiling ? Math.abs(ceiling.valueFt - airspaces[index].ceiling!.valueFt) : 0,
  ]);
  expect(Math.max(...errorsFt)).toBeLessThanOrEqual(4);
});
