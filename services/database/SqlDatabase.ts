import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null | Uint8Array;

export type SqlExecutor = {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<{ changeCount: number }>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
};

/** One SQLite connection, as a driver provides it. */
export type SqlConnection = SqlExecutor & { close(): Promise<void> };

export type SqlDatabase = SqlConnection & {
  /** Inside `work`, query only through `transaction`: the database itself waits for the commit. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
};

/** Queues all access to `connection`, so that no unrelated query joins an open transaction. */
export function createSqlDatabase(connection: SqlConnection): SqlDatabase {
  const mutex = new Mutex();
  return {
    execute: (sql) => mutex.runExclusive(() => connection.execute(sql)),
    run: (sql, parameters) => mutex.runExclusive(() => connection.run(sql, parameters)),
    getAll: <Row>(sql: string, parameters?: SqlValue[]) =>
      mutex.runExclusive(() => connection.getAll<Row>(sql, parameters)),
    close: () => mutex.runExclusive(() => connection.close()),
    runTransaction: (work) =>
      mutex.runExclusive(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and the first error
          // is the one to report.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

export async function getFirstRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[]
): Promise<Row | null> {
  const [row] = await executor.getAll<Row>(sql, parameters);
  return row ?? null;
}

/** Returns `?, ?, ?` for three values. */
export function createPlaceholders(values: unknown[]): string {
  return values.map(() => '?').join(', ');
}
