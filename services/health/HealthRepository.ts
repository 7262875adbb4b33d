import { Mutex } from 'async-mutex';

import type { HealthReading } from './HealthReading';
import { isCorruptionError } from '../database/corruption';
import type { DatabaseFiles } from '../database/DatabaseFiles';
import { getSchemaVersion, migrateDatabase } from '../database/migrations';
import { createSqlDatabase, getFirstRow, type SqlDatabase } from '../database/SqlDatabase';

export const HEALTH_DATABASE_NAME = 'health.db';

/** A released entry never changes: append an entry to change the table. */
const MIGRATIONS = [
  'CREATE TABLE flightReadings (flightId TEXT PRIMARY KEY, readingsJson TEXT NOT NULL)',
];

export type HealthRepository = {
  getFlightIds(): Promise<string[]>;
  getReadings(flightId: string): Promise<HealthReading[]>;
  replaceReadings(flightId: string, readings: HealthReading[]): Promise<void>;
  deleteReadings(flightIds: string[]): Promise<void>;
};

type Work<Result> = (database: SqlDatabase) => Promise<Result>;

async function prepareDatabase(database: SqlDatabase): Promise<void> {
  const version = await getSchemaVersion(database);
  if (version > MIGRATIONS.length) {
    throw new Error(`${HEALTH_DATABASE_NAME} has the unknown version ${version}`);
  }
  // Without it, deleted readings remain in the file's free pages.
  await database.execute('PRAGMA secure_delete = ON');
  await migrateDatabase(database, MIGRATIONS);
}

/** The readings have a database of their own, which no backup or export reads. */
export function createHealthRepository(files: DatabaseFiles): HealthRepository {
  const mutex = new Mutex();
  let database: SqlDatabase | null = null;

  /**
   * A failure closes the connection, because the system may have removed the file under it. A
   * damaged file is deleted, since the hub can supply its readings again.
   */
  async function runOnce<Result>(work: Work<Result>): Promise<Result> {
    try {
      if (!database) {
        database = createSqlDatabase(await files.openExcludedFromBackup(HEALTH_DATABASE_NAME));
        await prepareDatabase(database);
      }
      return await work(database);
    } catch (error) {
      await database?.close().catch(() => undefined);
      database = null;
      if (isCorruptionError(error)) await files.deleteExcludedFromBackup(HEALTH_DATABASE_NAME);
      throw error;
    }
  }

  function runWithRetry<Result>(work: Work<Result>): Promise<Result> {
    return mutex.runExclusive(() => runOnce(work).catch(() => runOnce(work)));
  }

  return {
    async getFlightIds() {
      const rows = await runWithRetry((executor) =>
        executor.getAll<{ flightId: string }>('SELECT flightId FROM flightReadings')
      );
      return rows.map(({ flightId }) => flightId);
    },
    async getReadings(flightId) {
      const row = await runWithRetry((executor) =>
        getFirstRow<{ readingsJson: string }>(
          executor,
          'SELECT readingsJson FROM flightReadings WHERE flightId = ?',
          [flightId]
        )
      );
      return row ? JSON.parse(row.readingsJson) : [];
    },
    async replaceReadings(flightId, readings) {
      await runWithRetry((executor) =>
        executor.run('INSERT OR REPLACE INTO flightReadings VALUES (?, ?)', [
          flightId,
          JSON.stringify(readings),
        ])
      );
    },
    async deleteReadings(flightIds) {
      await runWithRetry((executor) =>
        executor.run(
          'DELETE FROM flightReadings WHERE flightId IN (SELECT value FROM json_each(?))',
          [JSON.stringify(flightIds)]
        )
      );
    },
  };
}
