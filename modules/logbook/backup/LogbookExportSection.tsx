import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useServices, useStorage } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';
import { createArchiveFile, createCsvFile } from '@/services/backup/exportLogbook';

type ExportFormat = 'archive' | 'csv';

export function LogbookExportSection(): ReactElement {
  const { t } = useTranslation();
  const { files, clock } = useServices();
  const { userDatabase } = useStorage();
  const showToast = useShowToast();
  const [progress, setProgress] = useState(0);

  const exporting = useMutation({
    async mutationFn(format: ExportFormat) {
      await files.shareFile(
        format === 'csv'
          ? await createCsvFile(userDatabase, clock.now(), setProgress)
          : createArchiveFile(userDatabase, clock.now(), setProgress)
      );
    },
    onMutate: () => setProgress(0),
    onError: () => showToast({ tone: 'error', message: t('backup.exportFailed') }),
  });

  function startExport(format: ExportFormat): void {
    if (!exporting.isPending) exporting.mutate(format);
  }

  return (
    <>
      <ListSection title={t('backup.export.title')} footnote={t('backup.export.footnote')}>
        <ListRow
          icon="archive-outline"
          title={t('backup.export.archive')}
          subtitle={t('backup.export.archiveHint')}
          onPress={() => startExport('archive')}
          testID="export-archive"
        />
        <ListRow
          icon="grid-outline"
          title={t('backup.export.csv')}
          subtitle={t('backup.export.csvHint')}
          onPress={() => startExport('csv')}
          testID="export-csv"
        />
      </ListSection>
      {/* Not in a dialog: iOS would dismiss the share sheet together with it. */}
      {exporting.isPending && <ProgressBar fraction={progress} label={t('backup.export.title')} />}
    </>
  );
}
