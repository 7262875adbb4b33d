import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';

type Props = { label: string };

export function OpenHubButton({ label }: Props): ReactElement {
  const { t } = useTranslation();
  const { health } = useServices();
  const showToast = useShowToast();
  return (
    <Button
      label={label}
      variant="tinted"
      onPress={() =>
        health.openHub().catch(() => showToast({ message: t('health.openFailed'), tone: 'error' }))
      }
      testID="open-health-hub"
    />
  );
}
