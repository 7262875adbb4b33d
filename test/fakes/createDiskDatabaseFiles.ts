import { copyFile, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { BUNDLED_DATABASE_PATH } from '@/scripts/data/paths';
import { openNodeConnection } from '@/scripts/sqlite/openNodeConnection';
import type { DatabaseFiles } from '@/services/database/DatabaseFiles';

import { createTemporaryDirectory } from '../support/createTemporaryDirectory';

/** Real files, for tests of installation, crashes and corruption. */
export function createDiskDatabaseFiles() {
  const directory = createTemporaryDirectory();
  const getPath = (fileName: string) => path.join(directory, fileName);
  const excludedDirectory = createTemporaryDirectory();
  const getExcludedPath = (fileName: string) => path.join(excludedDirectory, fileName);
  const databaseFiles: DatabaseFiles = {
    open: async (fileName) => openNodeConnection(getPath(fileName)),
    openExcludedFromBackup: async (fileName) => openNodeConnection(getExcludedPath(fileName)),
    deleteExcludedFromBackup: (fileName) => rm(getExcludedPath(fileName)),
    copyBundledDatabase: (fileName) => copyFile(BUNDLED_DATABASE_PATH, getPath(fileName)),
    // The Node driver's locks are directories.
    listFileNames: async () => (await readdir(directory)).filter((name) => !name.endsWith('.lock')),
    rename: (fileName, newFileName) => rename(getPath(fileName), getPath(newFileName)),
    delete: (fileName) => rm(getPath(fileName)),
  };
  return { ...databaseFiles, getPath, getExcludedPath };
}
