import { toScreenPoint } from '@/aviation/mercator';
import type { MapRendererProps } from '@/services/map/MapRenderer';
import type { MapMarker, MapViewport, ViewSize } from '@/types/mapScene';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { attachMapGestures } from './attachMapGestures';
import { SvgShapes } from './SvgShapes';
import { TileBackground } from './TileBackground';
import { useAnimatedCamera } from './useAnimatedCamera';

type MarkerProps = { marker: MapMarker; viewport: MapViewport };

function MarkerView({ marker, viewport }: MarkerProps): ReactElement {
  const { id, position, content, width, height, rotationTrueDeg } = marker;
  const { x, y } = toScreenPoint(position, viewport);
  const rotationDeg =
    rotationTrueDeg === undefined ? 0 : rotationTrueDeg - viewport.camera.headingTrueDeg;
  const transform = [
    { translateX: x - width / 2 },
    { translateY: y - height / 2 },
    { rotate: `${rotationDeg}deg` },
  ];
  return (
    <View style={[styles.marker, { width, height, transform }]} testID={`marker-${id}`}>
      {content}
    </View>
  );
}

/** Draws a scene in the browser, where react-native-maps does not run. */
export function SvgMapRenderer({ scene, ...handlers }: MapRendererProps): ReactElement {
  const container = useRef<View>(null);
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });
  const [camera, drawCamera] = useAnimatedCamera(scene.camera);
  const viewport = { ...size, camera };

  const getGestureTarget = useEffectEvent(() => ({ ...handlers, viewport, drawCamera }));
  useEffect(() => {
    // In react-native-web, the ref of a View is its DOM element.
    const element = container.current as unknown as HTMLElement;
    return attachMapGestures(element, () => getGestureTarget());
  }, []);

  return (
    <View
      ref={container}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={styles.map}
      testID="map">
      <View style={styles.content}>
        <TileBackground background={scene.background} viewport={viewport} />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {scene.layers.map((layer) => (
            <SvgShapes key={layer.id} layer={layer} viewport={viewport} />
          ))}
        </Svg>
        {scene.layers.flatMap(({ id, markers = [] }) =>
          markers.map((marker) => (
            <MarkerView key={`${id}-${marker.id}`} marker={marker} viewport={viewport} />
          ))
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  content: { flex: 1, pointerEvents: 'none' },
  marker: { position: 'absolute', top: 0, left: 0 },
});
