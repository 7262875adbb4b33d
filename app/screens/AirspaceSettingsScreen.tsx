import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { AirspaceSourceList } from '@/modules/map/airspace/sources/AirspaceSourceList';
import { ImportDialog } from '@/modules/map/airspace/sources/ImportDialog';
import { useAirspaceImport } from '@/modules/map/airspace/sources/useAirspaceImport';

import type { StackScreenProps } from '../navigation/routes';

type Props = StackScreenProps<'AirspaceSettings'>;

export function AirspaceSettingsScreen({ navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const { state, pickAndImport, dismiss } = useAirspaceImport();
  return (
    <Screen
      header={<ScreenHeader title={t('airspace.title')} onBack={navigation.goBack} />}
      testID="airspace-settings">
      <AirspaceSourceList onImport={pickAndImport} />
      <ImportDialog state={state} onDismiss={dismiss} />
    </Screen>
  );
}
