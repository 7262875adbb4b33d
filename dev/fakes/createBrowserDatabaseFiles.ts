import { createDatabaseFiles } from '@/adapters/database/createDatabaseFiles';
import type { DatabaseFiles } from '@/services/database/DatabaseFiles';

export function createBrowserDatabaseFiles(): DatabaseFiles {
  return createDatabaseFiles();
}
