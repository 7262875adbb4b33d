import type { SqlConnection } from './SqlDatabase';

export type DatabaseFiles = {
  /** Opens the file, and creates it if it is absent. */
  open(fileName: string): Promise<SqlConnection>;
  /** Copies the aviation database from the app bundle to `fileName`, over any existing file. */
  copyBundledDatabase(fileName: string): Promise<void>;
  delete(fileName: string): Promise<void>;
};
