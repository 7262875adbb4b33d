import type { DatabaseFiles } from './DatabaseFiles';
import { migrateDatabase, USER_DATABASE_MIGRATIONS } from './migrations';
import { createSqlDatabase, type SqlDatabase } from './SqlDatabase';

export const USER_DATABASE_NAME = 'user.db';

export async function openUserDatabase(databaseFiles: DatabaseFiles): Promise<SqlDatabase> {
  const database = createSqlDatabase(await databaseFiles.open(USER_DATABASE_NAME));
  await database.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await migrateDatabase(database, USER_DATABASE_MIGRATIONS);
  return database;
}
