import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutRectangle } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { ApproachBar } from '@/modules/guidance/approach/ApproachBar';
import { DirectToBar } from '@/modules/guidance/direct-to/DirectToBar';
import { useDirectToRequest } from '@/modules/guidance/direct-to/useDirectToRequest';
import { CameraButtons } from '@/modules/map/ownship/CameraButtons';
import { useCamera } from '@/modules/map/ownship/cameraStore';
import { InstrumentStrip } from '@/modules/map/ownship/InstrumentStrip';
import { findTargetSelection } from '@/modules/map/waypoints/findTargetSelection';
import { type MapSelection, toNavTarget } from '@/modules/map/waypoints/toNavTarget';
import { WaypointSearch } from '@/modules/map/waypoints/WaypointSearch';
import { useStorage } from '@/providers/ServicesContext';
import type { NavTarget } from '@/types/navigation';

import { MapBanners } from './MapBanners';
import { DIRECT_TO_SEARCH_MODE, FLIGHT_MODE, type MapMode } from './mapMode';
import { MapOverlayLayout } from './MapOverlayLayout';
import { MapPanel } from './MapPanel';
import { MapToolbar } from './MapToolbar';
import { useMapNavigation } from './useMapNavigation';

type Props = {
  mode: MapMode;
  onChangeMode(mode: MapMode): void;
  onClearAreaChange(clearArea: LayoutRectangle): void;
};

export function MapOverlays({ mode, onChangeMode, onClearAreaChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useMapNavigation();
  const { aviation } = useStorage();
  const followOwnship = useCamera((state) => state.followOwnship);
  const [panelFrame, setPanelFrame] = useState<LayoutRectangle | null>(null);
  const isFlightMode = mode.kind === 'flight';
  const hasPanel = !isFlightMode && mode.kind !== 'search';

  const closeOverlay = (): void => onChangeMode(FLIGHT_MODE);
  const { requestDirectTo, confirmDialog } = useDirectToRequest(() => {
    closeOverlay();
    followOwnship();
  });
  const flyDirectTo = (selection: MapSelection): void => requestDirectTo(toNavTarget(selection));

  async function showTarget(target: NavTarget): Promise<void> {
    onChangeMode(await findTargetSelection(aviation, target));
  }

  return (
    <>
      <MapOverlayLayout
        instruments={<InstrumentStrip />}
        banners={<MapBanners mode={mode} onChangeMode={onChangeMode} />}
        buttons={
          isFlightMode && (
            <>
              <RoundButton
                isFloating
                icon="layers"
                label={t('navigation.controls.layers')}
                onPress={() => onChangeMode({ kind: 'layers' })}
                testID="open-layers"
              />
              <CameraButtons />
            </>
          )
        }
        bars={
          isFlightMode && (
            <>
              <DirectToBar onShowTarget={showTarget} />
              <ApproachBar onOpen={() => navigation.navigate('Approach')} />
              <MapToolbar onOpenDirectTo={() => onChangeMode(DIRECT_TO_SEARCH_MODE)} />
            </>
          )
        }
        search={
          mode.kind === 'search' && (
            <WaypointSearch
              rowAction={mode.rowAction}
              onDirectTo={flyDirectTo}
              onShowDetails={onChangeMode}
              onClose={closeOverlay}
            />
          )
        }
        panelFrame={hasPanel ? panelFrame : null}
        onClearAreaChange={onClearAreaChange}
      />
      <MapPanel
        mode={mode}
        onSelect={onChangeMode}
        onDirectTo={flyDirectTo}
        onClose={closeOverlay}
        onLayout={({ nativeEvent }) => setPanelFrame(nativeEvent.layout)}
      />
      {confirmDialog}
    </>
  );
}
