import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TileCacheSettings } from '@/modules/map/tiles/TileCacheSettings';

export function MapSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title={t('basemap.settingsTitle')} onBack={navigation.goBack} />}
      testID="map-settings">
      <ScrollContent>
        <TileCacheSettings />
      </ScrollContent>
    </Screen>
  );
}
