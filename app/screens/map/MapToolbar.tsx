import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ToolbarButton } from '@/components/ui/ToolbarButton';
import { useActiveNav } from '@/modules/guidance/activeNavStore';
import { RecordButton } from '@/modules/recording/RecordButton';

import { useMapNavigation } from './useMapNavigation';

type Props = { onOpenDirectTo(): void };

export function MapToolbar({ onOpenDirectTo }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useMapNavigation();
  const activeNav = useActiveNav((state) => state.activeNav);

  function openApproach(): void {
    if (activeNav.mode === 'approach') return navigation.navigate('Approach');
    const target = activeNav.mode === 'direct' ? activeNav.target : null;
    const airportIdent = target?.kind === 'airport' ? target.ident : null;
    navigation.navigate('ApproachSetup', { airportIdent: airportIdent ?? undefined });
  }

  return (
    <Card isFloating style={styles.toolbar} testID="map-toolbar">
      <ToolbarButton
        icon="navigate"
        label={t('navigation.directTo.title')}
        isActive={activeNav.mode === 'direct'}
        onPress={onOpenDirectTo}
        testID="open-direct-to"
      />
      <ToolbarButton
        icon="trending-down"
        label={t('navigation.controls.approach')}
        isActive={activeNav.mode === 'approach'}
        onPress={openApproach}
        testID="open-approach"
      />
      <ToolbarButton
        icon="cube-outline"
        label={t('navigation.controls.cockpit')}
        onPress={() => navigation.navigate('Cockpit')}
        testID="open-cockpit"
      />
      <RecordButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 4, padding: 5 },
});
