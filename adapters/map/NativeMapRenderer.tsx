import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type MapViewProps } from 'react-native-maps';

import { toPosition } from '@/aviation/mercator';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/constants/map';
import type { MapRendererProps } from '@/services/map/MapRenderer';
import type { MapScene, ScreenPoint, ViewSize } from '@/types/mapScene';

import { NativeBackground } from './NativeBackground';
import { getAppleAltitudeM, isAppleMaps, toLatLon, toNativeCamera } from './nativeCamera';
import { CameraHeadingContext, NativeMarkers } from './NativeMarkers';
import { NativeShapes } from './NativeShapes';
import { getOverlayKeys } from './overlayKeys';
import { useNativeCamera } from './useNativeCamera';

/** Google Maps needs some of the view left between its paddings. */
const MAX_PADDING_FRACTION = 0.4;

function getAppleProps({ camera, logoInset }: MapScene, { height }: ViewSize): MapViewProps {
  // A rounded latitude keeps the range constant from one fix to the next.
  const center = { lat: Math.round(camera.center.lat), lon: 0 };
  const logoInsets = { top: 0, right: 0, bottom: logoInset, left: 0 };
  return {
    cameraZoomRange: {
      minCenterCoordinateDistance: getAppleAltitudeM(center, MAX_MAP_ZOOM, height),
      maxCenterCoordinateDistance: getAppleAltitudeM(center, MIN_MAP_ZOOM, height),
    },
    appleLogoInsets: logoInsets,
    legalLabelInsets: logoInsets,
  };
}

function getGoogleProps({ logoInset }: MapScene, { height }: ViewSize): MapViewProps {
  // Equal padding above and below lifts the logo and leaves the centre where it is.
  const padding = Math.min(logoInset, height * MAX_PADDING_FRACTION);
  return {
    mapType: 'none',
    minZoomLevel: MIN_MAP_ZOOM,
    maxZoomLevel: MAX_MAP_ZOOM,
    mapPadding: { top: padding, right: 0, bottom: padding, left: 0 },
  };
}

function SizedMap({
  size,
  scene,
  ...handlers
}: MapRendererProps & { size: ViewSize }): ReactElement {
  const { camera, background, layers } = scene;
  const mapRef = useRef<MapView>(null);
  const touchPoint = useRef<ScreenPoint>({ x: 0, y: 0 });
  const [isReady, setIsReady] = useState(false);
  // Apple Maps jumps to `initialCamera` whenever that prop changes.
  const [initialCamera] = useState(() => toNativeCamera(camera, size.height));
  const { headingTrueDeg, startGesture, handleRegionChange, handleRegionChangeComplete } =
    useNativeCamera({ ...handlers, mapRef, camera, viewHeight: size.height, isReady });
  const keys = getOverlayKeys(scene);

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    touchPoint.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function handleTouchMove({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length > 1) startGesture();
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') handlers.onPress?.(toLatLon(nativeEvent.coordinate));
  }

  /** A marker takes every press within its frame, and reports its own position for it. */
  function handleMarkerPress(): void {
    handlers.onPress?.(toPosition(touchPoint.current, { ...size, camera }));
  }

  return (
    <View style={styles.fill} onTouchStart={handleTouchStart} onTouchMove={handleTouchMove}>
      <CameraHeadingContext value={Math.round(headingTrueDeg)}>
        <MapView
          ref={mapRef}
          style={styles.fill}
          initialCamera={initialCamera}
          {...(isAppleMaps() ? getAppleProps(scene, size) : getGoogleProps(scene, size))}
          userInterfaceStyle={background.isNight ? 'dark' : 'light'}
          moveOnMarkerPress={false}
          pitchEnabled={false}
          showsCompass={false}
          toolbarEnabled={false}
          onMapReady={() => setIsReady(true)}
          onPress={handlePress}
          onMarkerPress={handleMarkerPress}
          onLongPress={({ nativeEvent }) =>
            handlers.onLongPress?.(toLatLon(nativeEvent.coordinate))
          }
          // Only Google Maps sets `isGesture`. Apple Maps has drags, double presses and pinches.
          onRegionChangeStart={(_region, details) => details.isGesture && startGesture()}
          onPanDrag={startGesture}
          onDoublePress={startGesture}
          onRegionChange={handleRegionChange}
          onRegionChangeComplete={handleRegionChangeComplete}
          testID="map">
          <NativeBackground key={keys.background} background={background} />
          {layers.map(({ polygons, polylines }, index) => (
            <NativeShapes
              key={keys.layers[index]}
              polygons={polygons}
              polylines={polylines}
              layerIndex={index}
            />
          ))}
          {layers.map(
            ({ id, markers }, index) =>
              markers && <NativeMarkers key={id} markers={markers} zIndex={index} />
          )}
        </MapView>
      </CameraHeadingContext>
    </View>
  );
}

/** Draws a scene with react-native-maps, once the size that Apple's camera depends on is known. */
export function NativeMapRenderer(props: MapRendererProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
      testID="map-container">
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
