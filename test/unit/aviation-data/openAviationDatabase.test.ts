import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { createAviationRepository } from '@/services/aviation-data/AviationRepository';
import {
  AVIATION_DATABASE_NAME,
  openAviationDatabase,
} from '@/services/aviation-data/openAviationDatabase';
import type { DatabaseFiles } from '@/services/database/DatabaseFiles';
import { createDiskDatabaseFiles } from '@/test/fakes/createDiskDatabaseFiles';

const ONE_MEGABYTE = 1_000_000;

async function launchAndReadAirport(files: DatabaseFiles) {
  const database = await openAviationDatabase(files);
  const airport = await createAviationRepository(database).getAirport('LSZH');
  await database.close();
  return airport?.ident;
}

test('the first launch installs one copy under the versioned name', async () => {
  const files = createDiskDatabaseFiles();
  expect(await launchAndReadAirport(files)).toBe('LSZH');
  expect(await files.listFileNames()).toEqual([AVIATION_DATABASE_NAME]);
});

test('a later launch does not copy again', async () => {
  const files = createDiskDatabaseFiles();
  await launchAndReadAirport(files);
  const copyBundledDatabase = jest.fn();
  await launchAndReadAirport({ ...files, copyBundledDatabase });
  expect(copyBundledDatabase).not.toHaveBeenCalled();
});

test('the launch after an interrupted copy installs the database', async () => {
  const files = createDiskDatabaseFiles();
  async function copyBundledDatabase(fileName: string) {
    await files.copyBundledDatabase(fileName);
    truncateSync(files.getPath(fileName), ONE_MEGABYTE);
    throw new Error('ENOSPC');
  }
  await expect(openAviationDatabase({ ...files, copyBundledDatabase })).rejects.toThrow('ENOSPC');

  expect(await launchAndReadAirport(files)).toBe('LSZH');
  expect(await files.listFileNames()).toEqual([AVIATION_DATABASE_NAME]);
});

test('a copy with damaged pages is not installed', async () => {
  const files = createDiskDatabaseFiles();
  async function copyBundledDatabase(fileName: string) {
    await files.copyBundledDatabase(fileName);
    const bytes = readFileSync(files.getPath(fileName));
    writeFileSync(files.getPath(fileName), bytes.fill(0, ONE_MEGABYTE, 2 * ONE_MEGABYTE));
  }
  await expect(openAviationDatabase({ ...files, copyBundledDatabase })).rejects.toThrow();
  expect(await files.listFileNames()).not.toContain(AVIATION_DATABASE_NAME);
});

test('an installed copy that was truncated is replaced', async () => {
  const files = createDiskDatabaseFiles();
  await launchAndReadAirport(files);
  truncateSync(files.getPath(AVIATION_DATABASE_NAME), ONE_MEGABYTE);
  expect(await launchAndReadAirport(files)).toBe('LSZH');
});

test('an upgrade removes the old copy and leaves the user database', async () => {
  const files = createDiskDatabaseFiles();
  writeFileSync(files.getPath('aviation-2025-01-01-00000000.db'), 'old data');
  writeFileSync(files.getPath('user.db'), 'flights');

  await launchAndReadAirport(files);

  expect(await files.listFileNames()).toEqual([AVIATION_DATABASE_NAME, 'user.db']);
  expect(readFileSync(files.getPath('user.db'), 'utf8')).toBe('flights');
});
