import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import { BackupDirectorySection } from '@/modules/logbook/backup/BackupDirectorySection';
import { BackupImportSection } from '@/modules/logbook/backup/BackupImportSection';
import { BackupStatusCard } from '@/modules/logbook/backup/BackupStatusCard';
import { LogbookExportSection } from '@/modules/logbook/backup/LogbookExportSection';
import { useLogbookTotals } from '@/modules/logbook/useLogbookTotals';

import type { StackScreenProps } from '../navigation/routes';

export function BackupSettingsScreen({
  navigation,
}: StackScreenProps<'BackupSettings'>): ReactElement {
  const { t } = useTranslation();
  const totals = useLogbookTotals();
  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} onBack={navigation.goBack} />}
      testID="backup-settings">
      {totals.isPending && <LoadingView />}
      {totals.isLoadingError && <LoadErrorView onRetry={totals.refetch} />}
      {totals.data && (
        <ScrollContent>
          <BackupStatusCard flightCount={totals.data.entryCount} />
          <BackupDirectorySection />
          {totals.data.entryCount > 0 && <LogbookExportSection />}
          <BackupImportSection />
        </ScrollContent>
      )}
    </Screen>
  );
}
