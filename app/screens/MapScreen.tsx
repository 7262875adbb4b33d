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

import { DIRECT_TO_SEARCH_MODE, FLIGHT_MODE } from './map/mapMode';
import { MapOverlays } from './map/MapOverlays';
import { MapScreenProviders } from './map/MapScreenProviders';
import { MovingMap } from './map/MovingMap';
import { useMapMode } from './map/useMapMode';
import type { TabScreenProps } from '../navigation/routes';

const UNMEASURED_AREA: LayoutRectangle = { x: 0, y: 0, width: 0, height: 0 };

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
  const [clearArea, setClearArea] = useState(UNMEASURED_AREA);
  const frame = useMemo(() => ({ width, height, clearArea }), [width, height, clearArea]);
  const opensSearch = route.params?.opensSearch;

  useEffect(() => {
    if (!opensSearch) return;
    changeMode(DIRECT_TO_SEARCH_MODE);
    navigation.setParams({ opensSearch: false });
  }, [opensSearch, changeMode, navigation]);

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
      <MapOverlays mode={mode} onChangeMode={changeMode} onClearAreaChange={setClearArea} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
