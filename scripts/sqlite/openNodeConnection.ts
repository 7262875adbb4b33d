import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '@/services/database/SqlDatabase';

/** Opens a SQLite file in Node, for scripts and tests. */
export function openNodeConnection(filePath: string, { readOnly = false } = {}): SqlConnection {
  const database = new Database(filePath, { readOnly });
  // The driver has no shared memory, without which WAL mode needs exclusive locking.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  // The first read takes the lock, which exclusive mode then holds until `close`.
  if (readOnly) database.exec('PRAGMA schema_version');
  return {
    execute: async (sql) => database.exec(sql),
    run: async (sql, parameters) => ({ changeCount: database.run(sql, parameters).changes }),
    getAll: async <Row>(sql: string, parameters?: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    close: async () => database.close(),
  };
}
