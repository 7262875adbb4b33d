import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '@/providers/createRequiredContext';
import type { BackupStatus, BackupWriter } from '@/services/backup/BackupWriter';

export const [BackupWriterProvider, useBackupWriter] =
  createRequiredContext<BackupWriter>('BackupWriter');

export function useBackupStatus(): BackupStatus {
  const writer = useBackupWriter();
  return useSyncExternalStore(writer.subscribe, writer.getStatus);
}
