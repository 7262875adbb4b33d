import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useServices } from '@/providers/ServicesContext';

const CREDITS = [
  { subject: 'airports', name: 'OurAirports', url: 'https://ourairports.com/data/' },
  { subject: 'usData', name: 'FAA', url: 'https://www.faa.gov/air_traffic/flight_info/aeronav/' },
  { subject: 'airspace', name: 'openAIP (CC BY-NC 4.0)', url: 'https://www.openaip.net' },
  {
    subject: 'streetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    subject: 'charts',
    name: '© open flightmaps association, NASA',
    url: 'https://openflightmaps.org',
  },
  { subject: 'weather', name: 'NOAA Aviation Weather Center', url: 'https://aviationweather.gov' },
  {
    subject: 'models',
    name: 'World Magnetic Model, EGM96',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
] as const;

export function CreditSection(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ListSection title={t('settings.credits.title')}>
      {CREDITS.map(({ subject, name, url }) => (
        <ListRow
          key={subject}
          title={name}
          subtitle={t(`settings.credits.${subject}`)}
          trailing={<Icon name="open-outline" size={18} color="secondaryText" />}
          onPress={() => device.openUrl(url)}
        />
      ))}
    </ListSection>
  );
}
