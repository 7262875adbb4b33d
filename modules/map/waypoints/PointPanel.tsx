import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomPanel } from '@/components/ui/BottomPanel';
import type { LatLon } from '@/types/geo';

import { DirectToButton } from './DirectToButton';
import { LegTiles } from './LegTiles';
import type { PanelProps } from './PanelProps';
import { ReadoutTileGrid } from './ReadoutTile';
import { formatCoordinates } from './waypointText';

type Props = PanelProps & { position: LatLon; onDirectTo(): void };

export function PointPanel({ position, onDirectTo, ...panelProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomPanel
      title={t('navigation.point.title')}
      subtitle={formatCoordinates(position)}
      testID="point-panel"
      {...panelProps}>
      <DirectToButton onPress={onDirectTo} />
      <ReadoutTileGrid>
        <LegTiles destination={position} />
      </ReadoutTileGrid>
    </BottomPanel>
  );
}
