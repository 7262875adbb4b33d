import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createDeviceDatabaseFiles } from '@/adapters/database/createDeviceDatabaseFiles';

const mockDatabase = {
  execAsync: jest.fn(),
  runAsync: jest.fn(async () => ({ changes: 2 })),
  getAllAsync: jest.fn(async () => [{ id: 1 }]),
  closeAsync: jest.fn(),
};
const mockAssetFile = new File(Paths.cache, 'bundled.db');

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockAssetFile.uri }) }) },
}));
jest.mock('@/assets/data/aviation.db', () => 1);

const getOpenedDirectory = () => jest.mocked(openDatabaseAsync).mock.lastCall?.[2];

afterEach(() => jest.restoreAllMocks());

test('on iOS the databases are in Library, which the Files app does not show', async () => {
  await createDeviceDatabaseFiles().open('user.db');
  expect(getOpenedDirectory()).toMatch(/\/Library\/Databases\/?$/);
  expect(getOpenedDirectory()).not.toContain(Paths.document.uri);
});

test('on Android the databases are in the private files directory', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createDeviceDatabaseFiles().open('user.db');
  expect(getOpenedDirectory()).toBe(new Directory(Paths.document, 'Databases').uri);
});

test('a database excluded from backup is in the cache directory', async () => {
  await createDeviceDatabaseFiles().openExcludedFromBackup('health.db');
  expect(getOpenedDirectory()).toBe(new Directory(Paths.cache, 'Databases').uri);
});

test('a write reports the number of changed rows', async () => {
  const connection = await createDeviceDatabaseFiles().open('user.db');
  expect(await connection.run('DELETE FROM notes WHERE id > ?', [1])).toEqual({ changeCount: 2 });
  expect(mockDatabase.runAsync).toHaveBeenCalledWith('DELETE FROM notes WHERE id > ?', [1]);
});

test('a copy of the bundled database can be listed, renamed and deleted', async () => {
  mockAssetFile.write('data');
  const files = createDeviceDatabaseFiles();
  expect(await files.listFileNames()).toEqual([]);

  await files.copyBundledDatabase('partial.db');
  await files.rename('partial.db', 'final.db');
  expect(await files.listFileNames()).toEqual(['final.db']);

  await files.delete('final.db');
  expect(await files.listFileNames()).toEqual([]);
});
