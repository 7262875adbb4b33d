import { openBundledConnection } from '@/scripts/sqlite/openBundledConnection';
import { openNodeConnection } from '@/scripts/sqlite/openNodeConnection';
import { AVIATION_DATABASE_NAME } from '@/services/aviation-data/openAviationDatabase';
import type { DatabaseFiles } from '@/services/database/DatabaseFiles';
import type { SqlConnection } from '@/services/database/SqlDatabase';

/** Read-only, so the tests of one file share it. */
let bundledConnection: SqlConnection | undefined;

/** Closing an in-memory database would discard it, so `close` does nothing. */
function openInMemory(connections: Map<string, SqlConnection>, fileName: string) {
  if (!connections.has(fileName)) connections.set(fileName, openNodeConnection(':memory:'));
  return { ...connections.get(fileName)!, close: async () => undefined };
}

/** Databases that outlive a restart of the app within one test, with aviation data installed. */
export function createFakeDatabaseFiles(): DatabaseFiles {
  const bundled = (bundledConnection ??= openBundledConnection());
  const connections = new Map([[AVIATION_DATABASE_NAME, bundled]]);
  const excludedConnections = new Map<string, SqlConnection>();
  return {
    open: async (fileName) => openInMemory(connections, fileName),
    openExcludedFromBackup: async (fileName) => openInMemory(excludedConnections, fileName),
    deleteExcludedFromBackup: async (fileName) => void excludedConnections.delete(fileName),
    copyBundledDatabase: async (fileName) => void connections.set(fileName, bundled),
    listFileNames: async () => [...connections.keys()],
    async rename(fileName, newFileName) {
      connections.set(newFileName, connections.get(fileName)!);
      connections.delete(fileName);
    },
    delete: async (fileName) => void connections.delete(fileName),
  };
}
