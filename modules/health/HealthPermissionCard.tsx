import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoCard } from '@/components/ui/InfoCard';
import { Notice } from '@/components/ui/Notice';

import { AccessRequest } from './AccessRequest';
import { useHealthAccess } from './healthQueries';

export function HealthPermissionCard(): ReactElement {
  const { t } = useTranslation();
  const access = useHealthAccess().data ?? 'notGranted';
  return (
    <InfoCard
      icon="heart"
      title={t('health.optionalTitle')}
      message={t('common.permissions.health')}>
      {access === 'granted' ? (
        <Notice
          tone="normal"
          icon="checkmark-circle"
          title={t('health.allowed')}
          testID="health-allowed"
        />
      ) : (
        <AccessRequest access={access} />
      )}
    </InfoCard>
  );
}
