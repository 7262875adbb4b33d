import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { LoadingView, StateView } from '@/components/ui/StateView';
import { StorageProvider, useServices } from '@/providers/ServicesContext';

/** Renders its children once the databases are open. */
export function StorageGate({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { openStorage } = useServices();
  const opening = useQuery({ queryKey: ['storage'], queryFn: openStorage });

  if (opening.data) return <StorageProvider value={opening.data}>{children}</StorageProvider>;
  return (
    <Screen>
      {opening.isFetching ? (
        <LoadingView message={t('common.startup.preparing')} />
      ) : (
        <StateView
          icon="alert-circle-outline"
          title={t('common.startup.failedTitle')}
          message={t('common.startup.failedMessage')}>
          <Button label={t('common.retry')} onPress={opening.refetch} />
        </StateView>
      )}
    </Screen>
  );
}
