import { createBackupWriter } from '@/services/backup/BackupWriter';
import { getAllFlights } from '@/services/logbook/logbookQueries';

import { openTestStorage } from './openTestStorage';

/** Opens the storage together with a backup writer, which runs only when a test calls it. */
export async function openStorageWithWriter(options?: Parameters<typeof openTestStorage>[0]) {
  const storage = await openTestStorage(options);
  const { userDatabase, logbook, files } = storage;
  const directory = files.backupDirectory;
  const writer = createBackupWriter({ database: userDatabase, logbook, directory });
  return { ...storage, directory, writer, getFlights: () => getAllFlights(userDatabase) };
}
