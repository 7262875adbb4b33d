import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { createHealthRepository, HEALTH_DATABASE_NAME } from '@/services/health/HealthRepository';

import { createDiskDatabaseFiles } from '../../fakes/createDiskDatabaseFiles';
import { createFakeDatabaseFiles } from '../../fakes/createFakeDatabaseFiles';
import { createTestReading } from '../../support/createTestReading';

const READINGS = [createTestReading()];

it('writes no file to the directory that the system backs up', async () => {
  const files = createDiskDatabaseFiles();
  await createHealthRepository(files).replaceReadings('flight', READINGS);
  expect(await files.listFileNames()).toEqual([]);
});

it('leaves no trace of deleted readings in the file', async () => {
  const files = createDiskDatabaseFiles();
  const repository = createHealthRepository(files);
  await repository.replaceReadings('flight', READINGS);
  await repository.deleteReadings(['flight']);
  const content = readFileSync(files.getExcludedPath(HEALTH_DATABASE_NAME), 'latin1');
  expect(content).not.toContain('Test Watch');
});

it.each([
  ['damaged', 'This is not a SQLite file. '.repeat(200)],
  ['emptied', ''],
])('starts again from a %s file', async (_condition, content) => {
  const files = createDiskDatabaseFiles();
  writeFileSync(files.getExcludedPath(HEALTH_DATABASE_NAME), content);
  const repository = createHealthRepository(files);
  await repository.replaceReadings('flight', READINGS);
  expect(await repository.getReadings('flight')).toEqual(READINGS);
});

it('opens the file again after its connection fails', async () => {
  const files = createDiskDatabaseFiles();
  const open = jest.spyOn(files, 'openExcludedFromBackup');
  const repository = createHealthRepository(files);
  await repository.getFlightIds();
  await (await open.mock.results[0].value).close();
  rmSync(files.getExcludedPath(HEALTH_DATABASE_NAME));

  await repository.replaceReadings('flight', READINGS);

  expect(await repository.getFlightIds()).toEqual(['flight']);
});

it('refuses a file from a newer version', async () => {
  const files = createFakeDatabaseFiles();
  const connection = await files.openExcludedFromBackup(HEALTH_DATABASE_NAME);
  await connection.execute('PRAGMA user_version = 99');
  await expect(createHealthRepository(files).getFlightIds()).rejects.toThrow('version 99');
});
