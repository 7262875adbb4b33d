import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import { useBackupStatus } from './BackupWriterContext';

type Props = { onOpenSettings(): void };

export function BackupFailureNotice({ onOpenSettings }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { hasFailed, pendingCount } = useBackupStatus();
  if (!hasFailed) return null;
  return (
    <Notice
      tone="caution"
      icon="warning"
      title={t('backup.status.failedTitle')}
      message={t('backup.status.pending', { count: pendingCount })}
      action={{ label: t('backup.status.fix'), onPress: onOpenSettings }}
      testID="backup-failure"
    />
  );
}
