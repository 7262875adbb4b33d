import { openNodeConnection } from '@/scripts/sqlite/openNodeConnection';
import type { DatabaseFiles } from '@/services/database/DatabaseFiles';
import type { SqlConnection } from '@/services/database/SqlDatabase';

/** Databases that outlive a restart of the app within one test. */
export function createFakeDatabaseFiles(): DatabaseFiles {
  const connections = new Map<string, SqlConnection>();
  return {
    async open(fileName) {
      if (!connections.has(fileName)) connections.set(fileName, openNodeConnection(':memory:'));
      return connections.get(fileName)!;
    },
    copyBundledDatabase: async () => undefined,
    delete: async (fileName) => void connections.delete(fileName),
  };
}
