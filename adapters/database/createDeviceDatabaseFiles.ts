import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import bundledDatabaseAssetId from '@/assets/data/aviation.db';
import type { DatabaseFiles } from '@/services/database/DatabaseFiles';
import type { SqlConnection } from '@/services/database/SqlDatabase';

import { toSqlConnection } from './toSqlConnection';

const DIRECTORY_NAME = 'Databases';

/** iOS shows Documents in the Files app, but not Library. Android's equivalent is private. */
function getPrivateDirectory(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', DIRECTORY_NAME)
    : new Directory(Paths.document, DIRECTORY_NAME);
}

/** expo-sqlite creates `directory` if it is absent. */
async function openConnection(directory: Directory, fileName: string): Promise<SqlConnection> {
  return toSqlConnection(await openDatabaseAsync(fileName, {}, directory.uri));
}

export function createDeviceDatabaseFiles(): DatabaseFiles {
  const directory = getPrivateDirectory();
  // The cache is the only directory that expo-file-system offers and neither platform backs up.
  const excludedDirectory = new Directory(Paths.cache, DIRECTORY_NAME);
  return {
    open: (fileName) => openConnection(directory, fileName),
    openExcludedFromBackup: (fileName) => openConnection(excludedDirectory, fileName),
    deleteExcludedFromBackup: async (fileName) => new File(excludedDirectory, fileName).delete(),
    async copyBundledDatabase(fileName) {
      const { localUri } = await Asset.fromModule(bundledDatabaseAssetId).downloadAsync();
      if (!localUri) throw new Error('The bundled aviation database has no localUri');
      directory.create({ idempotent: true, intermediates: true });
      await new File(localUri).copy(new File(directory, fileName));
    },
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    rename: async (fileName, newFileName) => new File(directory, fileName).rename(newFileName),
    delete: async (fileName) => new File(directory, fileName).delete(),
  };
}
