import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/providers/FormatterContext';
import { useServices, useStorage } from '@/providers/ServicesContext';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';

export function DatabaseVersionRow(): ReactElement {
  const { t } = useTranslation();
  const { aviation } = useStorage();
  const { formatDate } = useFormatter();
  const { data: info } = useQuery({
    queryKey: ['aviationInfo'],
    queryFn: () => aviation.getInfo(),
  });
  return (
    <ListRow
      icon="server-outline"
      title={t('settings.database')}
      subtitle={
        info
          ? t('settings.databaseVersion', {
              date: formatDate(Date.parse(info.dataDate), 'date'),
              version: info.version,
            })
          : UNKNOWN_TEXT
      }
      testID="database-version"
    />
  );
}

export function AppVersionRow(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={t('settings.appVersion')}
      value={device.appVersion ?? UNKNOWN_TEXT}
    />
  );
}
