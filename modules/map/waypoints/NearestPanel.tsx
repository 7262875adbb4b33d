import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomPanel } from '@/components/ui/BottomPanel';

import { NearestList } from './NearestList';
import type { PanelProps } from './PanelProps';
import { useNearestCaption } from './useNearestCaption';
import type { WaypointActions } from './WaypointRow';

type Props = PanelProps & WaypointActions;

export function NearestPanel({ onDirectTo, onShowDetails, ...panelProps }: Props): ReactElement {
  const { t } = useTranslation();
  const caption = useNearestCaption();
  return (
    <BottomPanel
      title={t('navigation.nearest.title')}
      subtitle={caption ?? t('navigation.nearest.hint')}
      testID="nearest-panel"
      {...panelProps}>
      <NearestList rowAction="directTo" onDirectTo={onDirectTo} onShowDetails={onShowDetails} />
    </BottomPanel>
  );
}
