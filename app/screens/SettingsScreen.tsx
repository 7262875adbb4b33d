import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { DisplaySection, InFlightSection } from '@/modules/settings/PreferenceSections';
import { UnitSection } from '@/modules/settings/UnitSection';
import { AppVersionRow, DatabaseVersionRow } from '@/modules/settings/VersionRows';

import type { TabScreenProps } from '../navigation/routes';

const DATA_LINKS = [
  { route: 'BackupSettings', icon: 'archive-outline', key: 'backup' },
  { route: 'AirspaceSettings', icon: 'layers-outline', key: 'airspace' },
  { route: 'WatchSettings', icon: 'watch-outline', key: 'watch' },
  { route: 'MapSettings', icon: 'map-outline', key: 'mapCache' },
] as const;

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.settings')} />}>
      <ScrollContent>
        <InFlightSection />
        <DisplaySection />
        <ListSection title={t('settings.data')}>
          {DATA_LINKS.map(({ route, icon, key }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`settings.links.${key}`)}
              onPress={() => navigation.navigate(route)}
              testID={`settings-${key}`}
            />
          ))}
        </ListSection>
        <UnitSection />
        <ListSection title={t('settings.about')}>
          <ListRow
            icon="information-circle-outline"
            title={t('settings.links.legal')}
            onPress={() => navigation.navigate('Legal')}
            testID="settings-legal"
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
            testID="settings-privacy"
          />
          <DatabaseVersionRow />
          <AppVersionRow />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
