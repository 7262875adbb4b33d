import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/providers/ServicesContext';
import type { HealthAccess } from '@/services/health/HealthSource';

import { HealthMessage } from './HealthMessage';
import { HEALTH_QUERY_KEY } from './healthQueries';
import { OpenHubButton } from './OpenHubButton';

type Props = { access: Exclude<HealthAccess, 'granted'> };

/** Offers the step that leads to access, where there is one. */
export function AccessRequest({ access }: Props): ReactElement {
  const { t } = useTranslation();
  const { health } = useServices();
  const queryClient = useQueryClient();
  const request = useMutation({
    mutationFn: () => health.requestAccess(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [HEALTH_QUERY_KEY] }),
  });

  if (access === 'unavailable') {
    return (
      <HealthMessage
        title={t('health.unavailableTitle')}
        message={t('health.unavailableMessage')}
        testID="health-unavailable"
      />
    );
  }
  if (access === 'updateRequired') {
    return (
      <>
        <HealthMessage
          title={t('health.updateTitle')}
          message={t('health.updateMessage')}
          testID="health-update-required"
        />
        <OpenHubButton label={t('health.update')} />
      </>
    );
  }
  // Android stops showing the prompt after two denials, which leaves only its settings.
  if (request.isSuccess || request.isError) {
    return (
      <>
        <HealthMessage
          title={t('health.deniedTitle')}
          message={t('health.deniedMessage')}
          testID="health-denied"
        />
        <OpenHubButton label={t('health.openHub')} />
      </>
    );
  }
  return (
    <Button
      label={t('health.allow')}
      variant="tinted"
      isBusy={request.isPending}
      onPress={request.mutate}
      testID="allow-health"
    />
  );
}
