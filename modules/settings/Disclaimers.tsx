import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoCard } from '@/components/ui/InfoCard';

export function Disclaimers(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <InfoCard
        icon="compass"
        title={t('settings.disclaimers.navigationTitle')}
        message={t('settings.disclaimers.navigation')}
      />
      <InfoCard
        icon="heart"
        title={t('settings.disclaimers.healthTitle')}
        message={t('settings.disclaimers.health')}
      />
    </>
  );
}
