import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/services/database/DatabaseFiles';

export function createDatabaseFiles(directory?: string): DatabaseFiles {
  return {
    async open(fileName) {
      const database = await openDatabaseAsync(fileName, {}, directory);
      return {
        execute: (sql) => database.execAsync(sql),
        run: async (sql, parameters = []) => ({
          changeCount: (await database.runAsync(sql, parameters)).changes,
        }),
        getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        close: () => database.closeAsync(),
      };
    },
    copyBundledDatabase: async () => undefined,
    delete: (fileName) => deleteDatabaseAsync(fileName, directory),
  };
}
