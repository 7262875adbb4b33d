import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useServices } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';
import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { EdgeInsets, MapCamera, MapLayer, MapMarker, ViewSize } from '@/types/mapScene';

import { FOOTER_HEIGHT, getFooterAreas, MapFooter } from './MapFooter';
import { getOwnshipObstacles, type OwnshipFootprint } from './ownship/ownshipObstacles';
import { findWaypointAt } from './symbols/layoutSymbols';
import { createBoxObstacle } from './symbols/obstacles';
import { useMapBackground } from './tiles/useMapBackground';
import { useAviationLayers } from './useAviationLayers';

const NO_LABELS: MapMarker[] = [];

type Props = {
  camera: MapCamera;
  /** Drawn above the tiles, the airspace and the symbols. */
  layers: MapLayer[];
  /** Decluttered with the map's own labels, so some may be left out. */
  labels?: MapMarker[];
  /** Relates the airspace to the aircraft's present position and altitude. */
  isLive?: boolean;
  /** Gets the highlight ring. A waypoint there is shown at every zoom. */
  selectedPosition?: LatLon | null;
  /** A waypoint there is shown at every zoom. */
  targetPosition?: LatLon | null;
  /** These airports are shown at every zoom. */
  pinnedAirportIdents?: string[];
  /** The edges that overlays cover. The scale and the credits stay inside them. */
  insets?: Partial<EdgeInsets>;
  /** The frames of controls over the map. Labels keep clear of them. */
  coveredAreas?: LayoutRectangle[];
  /** Labels keep clear of it. The caller draws it. */
  ownship?: OwnshipFootprint | null;
  /** Views over the map, beneath the scale and the credits. */
  children?: ReactNode;
  /** `waypoint` is the symbol under the press, if there is one. */
  onPress?(position: LatLon, waypoint: Waypoint | null): void;
  onLongPress?(position: LatLon): void;
  onGestureStart?(): void;
  /** Called when a gesture ends. Pass the camera back in `camera`. */
  onCameraChange?(camera: MapCamera): void;
  onSizeChange?(size: ViewSize): void;
};

/** The map that every screen shares. It fills its parent. */
export function AviationMap({
  camera,
  layers,
  labels = NO_LABELS,
  isLive = false,
  selectedPosition = null,
  targetPosition = null,
  pinnedAirportIdents = [],
  insets: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  coveredAreas = [],
  ownship = null,
  children,
  onPress,
  onLongPress,
  onGestureStart,
  onCameraChange,
  onSizeChange,
}: Props): ReactElement {
  const { MapRenderer } = useServices();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const [size, setSize] = useState<ViewSize>({ width: window.width, height: window.height });
  const viewport = { ...size, camera };
  const insets = { top, right, bottom, left };
  const logoInset = bottom + FOOTER_HEIGHT;
  const { background, credits, chartGap } = useMapBackground(camera);
  const footerAreas = getFooterAreas(size, insets, credits.length + (chartGap ? 1 : 0));
  const obstacles = [
    ...[...coveredAreas, ...footerAreas].map(createBoxObstacle),
    ...(ownship ? getOwnshipObstacles(ownship, viewport) : []),
  ];
  const aviation = useAviationLayers({
    view: { viewport, obstacles },
    labels,
    insets: { ...insets, bottom: logoInset },
    isLive,
    selectedPosition,
    targetPosition,
    pinnedAirportIdents,
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A screen that is covered or detached can report an empty layout.
    if (width === 0 || height === 0) return;
    setSize({ width, height });
    onSizeChange?.({ width, height });
  }

  return (
    <View
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapGround }]}
      testID="aviation-map">
      <MapRenderer
        scene={{ camera, background, logoInset, layers: [...aviation.layers, ...layers] }}
        onPress={(position) => onPress?.(position, findWaypointAt(position, aviation.layout))}
        onLongPress={onLongPress}
        onGestureStart={onGestureStart}
        onCameraChange={onCameraChange}
      />
      {children}
      <MapFooter camera={camera} insets={insets} credits={credits} chartGap={chartGap} />
    </View>
  );
}
