import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StateView } from '@/components/ui/StateView';
import { useServices } from '@/providers/ServicesContext';
import { restoreFromBackupDirectory } from '@/services/backup/importBackups';
import { setAsideUserDatabase } from '@/services/database/openUserDatabase';

type Props = { onContinue(): void };

export function DamagedDatabaseView({ onContinue }: Props): ReactElement {
  const { t } = useTranslation();
  const { databaseFiles, openStorage, files } = useServices();
  // A retry after a failed restore must not set the new database aside as well.
  const isSetAside = useRef(false);

  const restoring = useMutation({
    async mutationFn() {
      if (!isSetAside.current) await setAsideUserDatabase(databaseFiles);
      isSetAside.current = true;
      const { logbook } = await openStorage();
      return restoreFromBackupDirectory(logbook, files.backupDirectory);
    },
  });

  if (restoring.data) {
    const { added, unchanged, failures } = restoring.data;
    return (
      <StateView
        icon="checkmark-circle-outline"
        title={t('common.startup.restored', { count: added + unchanged })}
        message={t('common.startup.restoredMessage')}>
        {failures.length > 0 && (
          <Notice
            tone="caution"
            icon="warning"
            title={t('common.startup.unreadableBackups', { count: failures.length })}
          />
        )}
        <Button label={t('onboarding.continue')} onPress={onContinue} testID="startup-continue" />
      </StateView>
    );
  }

  return (
    <StateView
      icon="medkit-outline"
      title={t('common.startup.damagedTitle')}
      message={t('common.startup.damagedMessage')}
      testID="damaged-database">
      {restoring.isError && (
        <Notice tone="warning" icon="warning" title={t('common.startup.restoreFailed')} />
      )}
      <Button
        label={t('common.startup.restore')}
        icon="archive-outline"
        isBusy={restoring.isPending}
        onPress={restoring.mutate}
        testID="restore-backups"
      />
      {restoring.isError && (
        <Button label={t('onboarding.continue')} variant="plain" onPress={onContinue} />
      )}
    </StateView>
  );
}
