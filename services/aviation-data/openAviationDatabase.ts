import type { DatabaseFiles } from '../database/DatabaseFiles';
import { createSqlDatabase, type SqlDatabase } from '../database/SqlDatabase';

export async function openAviationDatabase(databaseFiles: DatabaseFiles): Promise<SqlDatabase> {
  return createSqlDatabase(await databaseFiles.open('aviation.db'));
}
