import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useServices, useStorage } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';
import {
  importBackupFiles,
  type ImportReport,
  restoreFromBackupDirectory,
} from '@/services/backup/importBackups';

import { useBackupWriter } from './BackupWriterContext';
import { ImportReportView } from './ImportReportView';

export function BackupImportSection(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { logbook } = useStorage();
  const showToast = useShowToast();
  const writer = useBackupWriter();
  const [progress, setProgress] = useState(0);

  const importing = useMutation({
    // Unpaused, the writer would list the whole directory again after every flight.
    mutationFn: (runImport: () => Promise<ImportReport>) => writer.runPaused(runImport),
    onMutate: () => setProgress(0),
  });
  const picking = useMutation({
    mutationFn: () => files.pickFiles({ allowsMultiple: true }),
    onSuccess(pickedFiles) {
      if (pickedFiles.length > 0)
        importing.mutate(() => importBackupFiles(logbook, pickedFiles, setProgress));
    },
    onError: () => showToast({ tone: 'error', message: t('backup.import.pickFailed') }),
  });

  function closeDialog(): void {
    if (!importing.isPending) importing.reset();
  }

  return (
    <>
      <ListSection title={t('backup.import.title')} footnote={t('backup.import.footnote')}>
        <ListRow
          icon="download-outline"
          title={t('backup.import.files')}
          subtitle={t('backup.import.filesHint')}
          onPress={picking.mutate}
          testID="import-backups"
        />
        <ListRow
          icon="folder-open-outline"
          title={t('backup.import.directory')}
          subtitle={t('backup.import.directoryHint')}
          onPress={() =>
            importing.mutate(() =>
              restoreFromBackupDirectory(logbook, files.backupDirectory, setProgress)
            )
          }
          testID="restore-backups"
        />
      </ListSection>
      {importing.status !== 'idle' && (
        <Dialog
          title={t(`backup.report.title.${importing.status}`)}
          onDismiss={closeDialog}
          footer={
            importing.isPending ? undefined : (
              <Button label={t('common.done')} onPress={closeDialog} testID="close-report" />
            )
          }>
          {importing.isPending && (
            <ProgressBar fraction={progress} label={t('backup.report.title.pending')} />
          )}
          {importing.isError && <FieldError message={t('backup.report.interrupted')} />}
          {importing.isSuccess && <ImportReportView report={importing.data} />}
        </Dialog>
      )}
    </>
  );
}
