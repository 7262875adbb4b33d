import type { SqlConnection } from './SqlDatabase';

export type DatabaseFiles = {
  /** Opens the file, and creates it if it is absent. */
  open(fileName: string): Promise<SqlConnection>;
  /**
   * Opens a file in a separate directory that the system's cloud backup excludes. The system may
   * empty that directory, so it suits only data that can be read again from its source.
   */
  openExcludedFromBackup(fileName: string): Promise<SqlConnection>;
  /** Deletes a closed file that `openExcludedFromBackup` created. */
  deleteExcludedFromBackup(fileName: string): Promise<void>;
  /** Copies the aviation database from the app bundle to `fileName`, which must not exist. */
  copyBundledDatabase(fileName: string): Promise<void>;
  /** Includes SQLite's `-wal`, `-shm` and `-journal` files. */
  listFileNames(): Promise<string[]>;
  /** The file must be closed, and `newFileName` must not exist. */
  rename(fileName: string, newFileName: string): Promise<void>;
  /** The file must be closed. */
  delete(fileName: string): Promise<void>;
};
