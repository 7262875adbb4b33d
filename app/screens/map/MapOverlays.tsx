import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';
import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ApproachBar } from '@/modules/guidance/approach/ApproachBar';
import { DirectToBar } from '@/modules/guidance/direct-to/DirectToBar';
import { useDirectToRequest } from '@/modules/guidance/direct-to/useDirectToRequest';
import { AirspaceCoverageChip } from '@/modules/map/airspace/AirspaceCoverageNotice';
import { selectHasWarning, useAirspaceStatus } from '@/modules/map/airspace/airspaceStatusStore';
import { CameraButtons } from '@/modules/map/ownship/CameraButtons';
import { useCamera } from '@/modules/map/ownship/cameraStore';
import { InstrumentStrip } from '@/modules/map/ownship/InstrumentStrip';
import { findTargetSelection } from '@/modules/map/waypoints/findTargetSelection';
import { NearestButton } from '@/modules/map/waypoints/NearestButton';
import type { PanelProps } from '@/modules/map/waypoints/PanelProps';
import { type MapSelection, toNavTarget } from '@/modules/map/waypoints/toNavTarget';
import { WaypointSearch } from '@/modules/map/waypoints/WaypointSearch';
import { useStorage } from '@/providers/ServicesContext';
import type { NavTarget } from '@/types/navigation';

import { MapBanners } from './MapBanners';
import { DIRECT_TO_SEARCH_MODE, FLIGHT_MODE, type MapMode, NEAREST_MODE } from './mapMode';
import { MapOverlayLayout } from './MapOverlayLayout';
import { MapPanel } from './MapPanel';
import { MapToolbar } from './MapToolbar';
import type { OverlayGeometry } from './overlayGeometry';
import { useMapNavigation } from './useMapNavigation';

type Props = {
  mode: MapMode;
  screenHeight: number;
  onChangeMode(mode: MapMode): void;
  onGeometryChange(geometry: OverlayGeometry): void;
};

export function MapOverlays({ mode, onChangeMode, ...layoutProps }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useMapNavigation();
  const { aviation } = useStorage();
  const { isShort } = useWindowLayout();
  const followOwnship = useCamera((state) => state.followOwnship);
  const hasWarning = useAirspaceStatus(selectHasWarning);
  const isFlightMode = mode.kind === 'flight';
  const hasPanel = !isFlightMode && mode.kind !== 'search';
  // In a short window the buttons may wrap, which leaves no room beside them.
  const hasToastAboveBars = isShort && isFlightMode;

  const closeOverlay = (): void => onChangeMode(FLIGHT_MODE);
  const { requestDirectTo, confirmDialog } = useDirectToRequest(() => {
    closeOverlay();
    followOwnship();
  });
  const flyDirectTo = (selection: MapSelection): void => requestDirectTo(toNavTarget(selection));

  async function showTarget(target: NavTarget): Promise<void> {
    onChangeMode(await findTargetSelection(aviation, target));
  }

  function renderButtons(): ReactElement | null {
    if (isFlightMode) {
      return (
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
      );
    }
    // A warning has the Nearest button beside it, and the search lists the nearest airports.
    const needsNearestButton = hasPanel && mode.kind !== 'nearest' && !hasWarning;
    return needsNearestButton ? <NearestButton onPress={() => onChangeMode(NEAREST_MODE)} /> : null;
  }

  function renderPanel(panelProps: Omit<PanelProps, 'onClose'>): ReactElement {
    return (
      <MapPanel
        mode={mode}
        onSelect={onChangeMode}
        onDirectTo={flyDirectTo}
        onClose={closeOverlay}
        {...panelProps}
      />
    );
  }

  return (
    <>
      <MapOverlayLayout
        instruments={<InstrumentStrip />}
        banners={<MapBanners mode={mode} onChangeMode={onChangeMode} />}
        messages={
          <>
            {!isFlightMode && <AirspaceCoverageChip />}
            {!hasToastAboveBars && <ToastOutlet />}
          </>
        }
        buttons={renderButtons()}
        bars={
          isFlightMode && (
            <>
              {hasToastAboveBars && <ToastOutlet />}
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
        renderPanel={hasPanel ? renderPanel : null}
        {...layoutProps}
      />
      {confirmDialog}
    </>
  );
}
