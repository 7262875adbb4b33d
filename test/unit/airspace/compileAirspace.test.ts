import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { compileAirspace } from '@/scripts/data/airspace/compileAirspace';
import { hasAirspace } from '@/scripts/data/airspace/hasAirspace';
import { inspectAirspace } from '@/scripts/inspect/inspectAirspace';
import { openNodeConnection } from '@/scripts/sqlite/openNodeConnection';
import { AIRSPACE_SCHEMA } from '@/services/database/schema/airspace';
import { createSqlDatabase } from '@/services/database/SqlDatabase';
import { createOpenAirRecord } from '@/test/support/createAirspace';
import { createOpenAipText } from '@/test/support/createOpenAipText';
import { createTemporaryDirectory } from '@/test/support/createTemporaryDirectory';

const METERS_TEXT = createOpenAirRecord({ ceiling: '762 MSL' });

let directory: string;
let databasePath: string;

beforeEach(() => {
  directory = createTemporaryDirectory();
  databasePath = path.join(directory, 'test.db');
});

async function compileFiles(files: Record<string, string>, altitudeUnit?: string) {
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(directory, name), text);
  const database = createSqlDatabase(openNodeConnection(databasePath));
  await database.execute(AIRSPACE_SCHEMA);
  const options = { database, sourceDirectory: directory, altitudeUnit, log() {} };
  return compileAirspace(options).finally(database.close);
}

test('both formats are compiled, and other files are ignored', async () => {
  const totals = await compileFiles({
    'a.txt': createOpenAirRecord(),
    'b.geojson': createOpenAipText(),
    'LICENSE.txt': 'Public domain',
    'airports.csv': 'id,ident',
  });
  expect(totals).toEqual({ sourceCount: 2, airspaceCount: 2 });
});

test('an ambiguous file fails the build, and names the option', async () => {
  await expect(compileFiles({ 'no.txt': METERS_TEXT })).rejects.toThrow(/no.txt.*--altitude-unit/);
});

test('an invalid altitude unit is refused', async () => {
  await expect(compileFiles({ 'no.txt': METERS_TEXT }, 'km')).rejects.toThrow('must be ft or m');
});

test.each([
  [{}, false],
  [{ 'a.txt': createOpenAirRecord() }, true],
])('the release check of build %# is %s', async (files, expected) => {
  await compileFiles(files);
  expect(await hasAirspace(databasePath)).toBe(expected);
});

test('file:inspect prints the limits in feet', async () => {
  expect(await inspectAirspace(METERS_TEXT, { altitudeUnit: 'm' })).toMatchObject({
    airspaces: [{ kind: 'CTR', class: 'D', floorFt: 0, ceilingFt: 2500, ceilingReference: 'MSL' }],
    skippedRecords: [],
  });
});
