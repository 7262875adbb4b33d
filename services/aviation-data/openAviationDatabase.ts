import manifest from '@/assets/data/aviation.json';

import { passesIntegrityCheck } from '../database/corruption';
import type { DatabaseFiles } from '../database/DatabaseFiles';
import {
  createSqlDatabase,
  getFirstRow,
  type SqlConnection,
  type SqlDatabase,
} from '../database/SqlDatabase';

const FILE_NAME_PREFIX = 'aviation-';
const PARTIAL_FILE_NAME = `${FILE_NAME_PREFIX}partial.db`;

export const AVIATION_DATABASE_NAME = `${FILE_NAME_PREFIX}${manifest.version}.db`;

/** Returns `null`, and closes the file, unless it holds the bundled version. */
async function openIfCurrent(
  files: DatabaseFiles,
  fileName: string
): Promise<SqlConnection | null> {
  const connection = await files.open(fileName);
  const info = await getFirstRow<{ version: string }>(
    connection,
    'SELECT version FROM dataInfo'
  ).catch(() => null);
  if (info?.version === manifest.version) return connection;
  await connection.close();
  return null;
}

async function isIntact(files: DatabaseFiles, fileName: string): Promise<boolean> {
  const connection = await openIfCurrent(files, fileName);
  if (!connection) return false;
  try {
    return await passesIntegrityCheck(connection);
  } finally {
    await connection.close();
  }
}

/** The copy gets its final name only after a full check, so later launches need none. */
async function installBundledDatabase(files: DatabaseFiles): Promise<SqlConnection> {
  // Earlier copies go first: this version cannot use them, and the new one may need their space.
  for (const fileName of await files.listFileNames()) {
    if (fileName.startsWith(FILE_NAME_PREFIX)) await files.delete(fileName);
  }
  await files.copyBundledDatabase(PARTIAL_FILE_NAME);
  if (!(await isIntact(files, PARTIAL_FILE_NAME))) {
    throw new Error(`The copy of aviation database ${manifest.version} failed validation`);
  }
  await files.rename(PARTIAL_FILE_NAME, AVIATION_DATABASE_NAME);
  return files.open(AVIATION_DATABASE_NAME);
}

/** Opens the installed copy of the bundled database, and installs it first where necessary. */
export async function openAviationDatabase(files: DatabaseFiles): Promise<SqlDatabase> {
  const installed = await openIfCurrent(files, AVIATION_DATABASE_NAME);
  return createSqlDatabase(installed ?? (await installBundledDatabase(files)));
}
