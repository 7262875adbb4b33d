import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useServices, useStorage } from '@/providers/ServicesContext';
import { createBackupWriter } from '@/services/backup/BackupWriter';

import { BackupWriterProvider } from './backup/BackupWriterContext';

/** Writes pending backups at launch, after every change and on each return to the foreground. */
export function LogbookProvider({ children }: PropsWithChildren): ReactElement {
  const { files, device } = useServices();
  const { userDatabase, logbook } = useStorage();
  const [writer] = useState(() =>
    createBackupWriter({ database: userDatabase, logbook, directory: files.backupDirectory })
  );

  useEffect(() => void writer.writePendingBackups(), [writer]);
  useEffect(() => logbook.subscribe(writer.writePendingBackups), [logbook, writer]);
  useEffect(() => device.onForeground(writer.writePendingBackups), [device, writer]);

  return <BackupWriterProvider value={writer}>{children}</BackupWriterProvider>;
}
