import { toSqlConnection } from '@/adapters/database/toSqlConnection';
import bundledDatabaseAssetId from '@/assets/data/aviation.db';
import { AVIATION_DATABASE_NAME } from '@/services/aviation-data/openAviationDatabase';
import type { DatabaseFiles } from '@/services/database/DatabaseFiles';
import type { SqlConnection } from '@/services/database/SqlDatabase';
import { Asset } from 'expo-asset';
import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

async function loadBundledDatabase(): Promise<SqlConnection> {
  const response = await fetch(Asset.fromModule(bundledDatabaseAssetId).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return toSqlConnection(await deserializeDatabaseAsync(bytes));
}

async function openStoredDatabase(fileName: string): Promise<SqlConnection> {
  return toSqlConnection(await openDatabaseAsync(fileName));
}

/**
 * expo-sqlite's browser build holds six files and can neither list nor rename them. So the
 * aviation database is read into memory, and renaming a file discards it.
 */
export function createBrowserDatabaseFiles(): DatabaseFiles {
  const openedFileNames = new Set<string>();

  async function deleteFile(fileName: string): Promise<void> {
    await deleteDatabaseAsync(fileName);
    openedFileNames.delete(fileName);
  }

  return {
    open(fileName) {
      if (fileName === AVIATION_DATABASE_NAME) return loadBundledDatabase();
      openedFileNames.add(fileName);
      return openStoredDatabase(fileName);
    },
    openExcludedFromBackup: openStoredDatabase,
    deleteExcludedFromBackup: deleteFile,
    async copyBundledDatabase() {
      throw new Error('assets/data/aviation.db does not have the version in aviation.json');
    },
    listFileNames: async () => [...openedFileNames],
    rename: deleteFile,
    delete: deleteFile,
  };
}
