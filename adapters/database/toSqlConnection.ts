import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '@/services/database/SqlDatabase';

export function toSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => ({
      changeCount: (await database.runAsync(sql, parameters)).changes,
    }),
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
