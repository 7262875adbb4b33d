import {
  createContext,
  memo,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { View } from 'react-native';
import { type MapMarker as NativeMarkerHandle, Marker } from 'react-native-maps';

import type { MapMarker } from '@/types/mapScene';

import { isAppleMaps, toLatLng } from './nativeCamera';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const CameraHeadingContext = createContext(0);

/** Apple Maps ignores a marker's `rotation`, so its content is turned instead. */
function RotatedContent(props: PropsWithChildren<{ rotationTrueDeg: number }>): ReactElement {
  const rotationDeg = props.rotationTrueDeg - useContext(CameraHeadingContext);
  return <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>{props.children}</View>;
}

type MarkerProps = { marker: MapMarker; zIndex: number };

function NativeMarker({ marker, zIndex }: MarkerProps): ReactElement {
  const { position, content, contentKey, width, height, rotationTrueDeg } = marker;
  const markerRef = useRef<NativeMarkerHandle>(null);
  const isRotated = rotationTrueDeg !== undefined;

  // Android tracks a marker's view for a few frames after a layout, and then keeps the bitmap.
  useEffect(() => {
    if (!isAppleMaps()) markerRef.current?.redraw();
  }, [contentKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      flat={isRotated}
      rotation={isAppleMaps() ? undefined : rotationTrueDeg}>
      <View collapsable={false} pointerEvents="none" style={{ width, height }}>
        {isRotated && isAppleMaps() ? (
          <RotatedContent rotationTrueDeg={rotationTrueDeg}>{content}</RotatedContent>
        ) : (
          content
        )}
      </View>
    </Marker>
  );
}

type Props = { markers: MapMarker[]; zIndex: number };

/** Android reads `zIndex` only at mount, and an iOS marker never shrinks, so both are in the key. */
export const NativeMarkers = memo(function NativeMarkers({ markers, zIndex }: Props) {
  return markers.map((marker) => (
    <NativeMarker
      key={[marker.id, marker.width, marker.height, zIndex].join()}
      marker={marker}
      zIndex={zIndex}
    />
  ));
});
