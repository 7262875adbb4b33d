import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateView } from '@/components/ui/StateView';

function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="crash-view">
      <ScrollContent>
        <StateView
          icon="construct-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button label={t('common.crash.action')} icon="map" onPress={resetErrorBoundary} />
        </StateView>
      </ScrollContent>
    </Screen>
  );
}

/** Resetting mounts the navigator again, which opens on the map. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashView}>{children}</ErrorBoundary>;
}
