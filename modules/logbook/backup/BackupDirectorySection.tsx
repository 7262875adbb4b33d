import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useShowToast } from '@/providers/ToastContext';

import { useBackupStatus, useBackupWriter } from './BackupWriterContext';

export function BackupDirectorySection(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const writer = useBackupWriter();
  const { location } = useBackupStatus();
  const directoryChange = useMutation({
    mutationFn: writer.changeDirectory,
    onError: () => showToast({ tone: 'error', message: t('backup.directory.unusable') }),
  });
  return (
    <ListSection title={t('backup.directory.title')}>
      <ListRow
        icon="folder-outline"
        title={location.kind === 'chosen' ? location.name : t(`backup.directory.${location.kind}`)}
        subtitle={t(`backup.directory.${location.kind}Hint`)}
        onPress={location.kind === 'filesApp' ? undefined : directoryChange.mutate}
        testID="backup-directory"
      />
    </ListSection>
  );
}
