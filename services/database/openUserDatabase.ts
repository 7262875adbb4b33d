import {
  isCorruptionError,
  observeCorruption,
  passesIntegrityCheck,
  probeTables,
} from './corruption';
import type { DatabaseFiles } from './DatabaseFiles';
import { getSchemaVersion, migrateDatabase, USER_DATABASE_MIGRATIONS } from './migrations';
import { createSqlDatabase, type SqlDatabase } from './SqlDatabase';
import { UserDatabaseError } from './UserDatabaseError';

export const USER_DATABASE_NAME = 'user.db';

/**
 * A full check takes longer as the logbook grows, so a launch runs one only when this empty file
 * records that a query has met corruption.
 */
const CORRUPTION_MARKER_NAME = 'user-needs-check.db';

/** The main file moves last: SQLite discards a journal that it finds beside a new database. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

async function createCorruptionMarker(files: DatabaseFiles): Promise<void> {
  await (await files.open(CORRUPTION_MARKER_NAME)).close();
}

async function assertKnownVersion(database: SqlDatabase, latestVersion: number): Promise<void> {
  const version = await getSchemaVersion(database);
  if (version > latestVersion) {
    const message = `${USER_DATABASE_NAME} has version ${version}; the latest known is ${latestVersion}`;
    throw new UserDatabaseError('newerVersion', message);
  }
}

async function assertIntact(database: SqlDatabase, files: DatabaseFiles): Promise<void> {
  await probeTables(database);
  if (!(await files.listFileNames()).includes(CORRUPTION_MARKER_NAME)) return;
  if (!(await passesIntegrityCheck(database))) {
    throw new UserDatabaseError('damaged', `${USER_DATABASE_NAME} failed PRAGMA integrity_check`);
  }
  await files.delete(CORRUPTION_MARKER_NAME);
}

/** Rejects with a `UserDatabaseError`, before any write, for a newer or a damaged database. */
export async function openUserDatabase(
  files: DatabaseFiles,
  migrations = USER_DATABASE_MIGRATIONS
): Promise<SqlDatabase> {
  const connection = await files.open(USER_DATABASE_NAME);
  const database = createSqlDatabase(
    observeCorruption(connection, () => createCorruptionMarker(files))
  );
  try {
    await assertKnownVersion(database, migrations.length);
    await assertIntact(database, files);
    await database.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await database.close().catch(() => undefined);
    if (!isCorruptionError(error)) throw error;
    throw new UserDatabaseError('damaged', `${USER_DATABASE_NAME} is corrupt`, { cause: error });
  }
}

/** Renames the closed user database, so that the next open creates one. Returns the new name. */
export async function setAsideUserDatabase(files: DatabaseFiles): Promise<string> {
  const fileNames = await files.listFileNames();
  let copyNumber = 1;
  while (fileNames.includes(`user-damaged-${copyNumber}.db`)) copyNumber++;
  const newName = `user-damaged-${copyNumber}.db`;
  for (const suffix of FILE_SUFFIXES) {
    // After an interrupted attempt, the journal that moved first is the one with the data.
    if (fileNames.includes(USER_DATABASE_NAME + suffix) && !fileNames.includes(newName + suffix)) {
      await files.rename(USER_DATABASE_NAME + suffix, newName + suffix);
    }
  }
  return newName;
}
