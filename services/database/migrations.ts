import { AIRSPACE_SCHEMA } from './schema/airspace';
import { APPROACH_SCHEMA } from './schema/approach';
import { LOGBOOK_SCHEMA } from './schema/logbook';
import { PREFERENCES_SCHEMA } from './schema/preferences';
import { RECORDING_SCHEMA } from './schema/recording';
import { STATISTICS_SCHEMA } from './schema/statistics';
import { WATCH_SCHEMA } from './schema/watch';
import { WEATHER_SCHEMA } from './schema/weather';
import type { SqlDatabase } from './SqlDatabase';

/**
 * The entry at index `i` takes the user database from version `i` to `i + 1`. A released entry
 * never changes, and `schema/` is the first one: append an entry to change a table.
 */
export const USER_DATABASE_MIGRATIONS = [
  [
    PREFERENCES_SCHEMA,
    RECORDING_SCHEMA,
    LOGBOOK_SCHEMA,
    STATISTICS_SCHEMA,
    AIRSPACE_SCHEMA,
    APPROACH_SCHEMA,
    WEATHER_SCHEMA,
    WATCH_SCHEMA,
  ].join('\n'),
];

export async function getSchemaVersion(database: SqlDatabase): Promise<number> {
  const [row] = await database.getAll<{ user_version: number }>('PRAGMA user_version');
  return row.user_version;
}

/** Each step commits together with its version number, so a crash repeats at most that step. */
export async function migrateDatabase(database: SqlDatabase, migrations: string[]): Promise<void> {
  for (let version = await getSchemaVersion(database); version < migrations.length; version++) {
    await database.runTransaction((transaction) =>
      transaction.execute(`${migrations[version]}; PRAGMA user_version = ${version + 1}`)
    );
  }
}
