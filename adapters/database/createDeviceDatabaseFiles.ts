import type { DatabaseFiles } from '@/services/database/DatabaseFiles';

import { createDatabaseFiles } from './createDatabaseFiles';

export function createDeviceDatabaseFiles(): DatabaseFiles {
  return createDatabaseFiles();
}
