import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LoadErrorView, LoadingView, StateView } from '@/components/ui/StateView';

type Props = { status: 'pending' | 'error' | 'success'; onRetry(): void; onBack(): void };

/** The screen in place of a flight that is loading, failed to load or no longer exists. */
export function FlightPlaceholder({ status, onRetry, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('logbook.title.unknownRoute')} onBack={onBack} />}>
      {status === 'pending' && <LoadingView />}
      {status === 'error' && <LoadErrorView onRetry={onRetry} />}
      {status === 'success' && (
        <StateView
          icon="book-outline"
          title={t('logbook.missing.title')}
          message={t('logbook.missing.message')}
        />
      )}
    </Screen>
  );
}
