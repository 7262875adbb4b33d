import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { MIN_TRACK_SPEED_KT } from '@/constants/limits';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useHasAirspaceAt } from '@/modules/map/airspace/useHasAirspaceAt';
import { StatusBarScrim } from '@/modules/map/StatusBarScrim';
import { usePosition } from '@/modules/position/positionStore';
import { useTheme } from '@/providers/ThemeContext';
import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';

import { DIRECT_TO_SEARCH_MODE, FLIGHT_MODE, NEAREST_MODE } from './map/mapMode';
import { MapOverlays } from './map/MapOverlays';
import { MapScreenProviders } from './map/MapScreenProviders';
import { MovingMap } from './map/MovingMap';
import type { OverlayGeometry } from './map/overlayGeometry';
import { useMapMode } from './map/useMapMode';
import type { TabScreenProps } from '../navigation/routes';

const UNMEASURED_AREA: LayoutRectangle = { x: 0, y: 0, width: 0, height: 0 };
const UNMEASURED_GEOMETRY: OverlayGeometry = { clearArea: UNMEASURED_AREA, coveredAreas: [] };

type Props = TabScreenProps<'Map'>;

export function MapScreen(props: Props): ReactElement {
  // The screen stays awake while the aircraft moves, and with `lastFix` through a GPS outage.
  useScreenAwake(usePosition(({ lastFix }) => (lastFix?.speedKt ?? 0) >= MIN_TRACK_SPEED_KT));
  return (
    <MapScreenProviders>
      <MapScreenContent {...props} />
    </MapScreenProviders>
  );
}

function MapScreenContent({ navigation, route }: Props): ReactElement {
  const { colors } = useTheme();
  const hasAirspaceAt = useHasAirspaceAt();
  const [mode, changeMode] = useMapMode();
  const [{ width, height }, setScreenArea] = useState(UNMEASURED_AREA);
  const [geometry, setGeometry] = useState(UNMEASURED_GEOMETRY);
  const frame = useMemo(() => ({ width, height, ...geometry }), [width, height, geometry]);
  const { opensSearch, opensNearest } = route.params ?? {};

  useEffect(() => {
    if (!opensSearch && !opensNearest) return;
    changeMode(opensNearest ? NEAREST_MODE : DIRECT_TO_SEARCH_MODE);
    navigation.setParams({ opensSearch: false, opensNearest: false });
  }, [opensSearch, opensNearest, changeMode, navigation]);

  // A press beside the symbols closes an open panel, or else lists the airspace there, if any.
  async function handleMapPress(position: LatLon, waypoint: Waypoint | null): Promise<void> {
    if (waypoint) return changeMode(waypoint);
    if (mode.kind !== 'flight' && mode.kind !== 'airspace') return changeMode(FLIGHT_MODE);
    changeMode((await hasAirspaceAt(position)) ? { kind: 'airspace', position } : FLIGHT_MODE);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setScreenArea(nativeEvent.layout)}
      style={[styles.screen, { backgroundColor: colors.mapGround }]}
      testID="map-screen">
      <MovingMap
        mode={mode}
        frame={frame}
        onPress={(position, waypoint) => void handleMapPress(position, waypoint)}
        onLongPress={(position) => changeMode({ kind: 'point', position })}
      />
      <StatusBarScrim />
      <MapOverlays
        mode={mode}
        screenHeight={height}
        onChangeMode={changeMode}
        onGeometryChange={setGeometry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
