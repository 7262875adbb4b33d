import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { LoadingView, StateView } from '@/components/ui/StateView';
import { StorageProvider, useServices } from '@/providers/ServicesContext';
import { UserDatabaseError } from '@/services/database/UserDatabaseError';

import { DamagedDatabaseView } from './DamagedDatabaseView';

/** Renders its children once the databases are open. */
export function StorageGate({ children }: PropsWithChildren): ReactElement {
  const { openStorage } = useServices();
  const { data, error, refetch } = useQuery({ queryKey: ['storage'], queryFn: openStorage });

  if (data) return <StorageProvider value={data}>{children}</StorageProvider>;
  return (
    <Screen>
      <ScrollContent>
        <StartupState error={error} onRetry={refetch} />
      </ScrollContent>
    </Screen>
  );
}

type StartupStateProps = { error: Error | null; onRetry(): void };

function StartupState({ error, onRetry }: StartupStateProps): ReactElement {
  const { t } = useTranslation();
  if (!error) return <LoadingView message={t('common.startup.preparing')} />;

  switch (error instanceof UserDatabaseError && error.code) {
    case 'damaged':
      return <DamagedDatabaseView onContinue={onRetry} />;
    case 'newerVersion':
      return (
        <StateView
          icon="cloud-download-outline"
          title={t('common.startup.newerTitle')}
          message={t('common.startup.newerMessage')}
          testID="newer-database"
        />
      );
    default:
      return (
        <StateView
          icon="alert-circle-outline"
          title={t('common.startup.failedTitle')}
          message={t('common.startup.failedMessage')}
          testID="startup-failed">
          <Button label={t('common.retry')} onPress={onRetry} />
        </StateView>
      );
  }
}
