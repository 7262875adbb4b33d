import { getFirstRow, type SqlConnection, type SqlExecutor, type SqlValue } from './SqlDatabase';

/** expo-sqlite has no error code for these, but includes SQLite's message in its own. */
const CORRUPTION_MESSAGE =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

/** Reads the schema and each table's first row, at a cost that does not grow with the data. */
export async function probeTables(database: SqlExecutor): Promise<void> {
  const tables = await database.getAll<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'"
  );
  await database.execute(
    tables.map(({ name }) => `SELECT 1 FROM "${name}" NOT INDEXED LIMIT 1;`).join('\n')
  );
}

/** Reads every page of the file, and compares each index with its table. */
export async function passesIntegrityCheck(database: SqlExecutor): Promise<boolean> {
  const result = await getFirstRow<{ integrity_check: string }>(
    database,
    'PRAGMA integrity_check(1)'
  );
  return result?.integrity_check === 'ok';
}

/** Calls `onCorruption` before a query rejects because the file is corrupt. */
export function observeCorruption(
  connection: SqlConnection,
  onCorruption: () => Promise<void>
): SqlConnection {
  async function reportAndRethrow(error: unknown): Promise<never> {
    // The query's own error matters more to its caller than a failure to report it.
    if (isCorruptionError(error)) await onCorruption().catch(() => undefined);
    throw error;
  }
  return {
    execute: (sql) => connection.execute(sql).catch(reportAndRethrow),
    run: (sql, parameters) => connection.run(sql, parameters).catch(reportAndRethrow),
    getAll: <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.getAll<Row>(sql, parameters).catch(reportAndRethrow),
    close: () => connection.close(),
  };
}
