import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InfoCard } from '@/components/ui/InfoCard';
import { Notice } from '@/components/ui/Notice';

import { GpsStatusNotice } from './GpsStatusNotice';
import { usePosition } from './positionStore';

export function LocationPermissionCard(): ReactElement {
  const { t } = useTranslation();
  const access = usePosition((state) => state.access ?? 'undetermined');
  const requestAccess = usePosition((state) => state.requestAccess);
  return (
    <InfoCard
      icon="location"
      title={t('position.title')}
      message={t('common.permissions.location')}>
      {access === 'undetermined' && (
        <Button
          label={t('position.allowLocation')}
          variant="tinted"
          onPress={requestAccess}
          testID="allow-location"
        />
      )}
      {access === 'precise' && (
        <Notice tone="normal" icon="checkmark-circle" title={t('position.allowed')} />
      )}
      {access !== 'undetermined' && access !== 'precise' && <GpsStatusNotice isFloating={false} />}
    </InfoCard>
  );
}
