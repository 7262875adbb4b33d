import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapRendererProps } from '@/services/map/MapRenderer';
import type { LatLon } from '@/types/geo';
import type { MapCamera } from '@/types/mapScene';

/** Renders only the markers' content. Tests read the rest of the scene with the functions below. */
export function FakeMapRenderer({ scene }: MapRendererProps) {
  return (
    <View testID="map">
      {scene.layers.flatMap(({ id, markers = [] }) =>
        markers.map((marker) => (
          <View key={`${id}-${marker.id}`} testID={`marker-${marker.id}`}>
            {marker.content}
          </View>
        ))
      )}
    </View>
  );
}

/** Screens lower in the stack stay mounted, so the visible map is the last one. */
function getMapProps() {
  return screen.UNSAFE_getAllByType(FakeMapRenderer).at(-1)!.props as MapRendererProps;
}

/** Runs `action`, then lets the database reads and renders that it causes finish. */
async function actOnMap(action: (props: MapRendererProps) => void) {
  await act(async () => action(getMapProps()));
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export function getMapScene() {
  return getMapProps().scene;
}

export function getMapLayer(id: string) {
  return getMapScene().layers.find((layer) => layer.id === id);
}

export function pressMap({ lat, lon }: LatLon) {
  return actOnMap(({ onPress }) => onPress?.({ lat, lon }));
}

export function longPressMap({ lat, lon }: LatLon) {
  return actOnMap(({ onLongPress }) => onLongPress?.({ lat, lon }));
}

/** Pans, zooms or rotates as the user does. */
export async function moveMapCamera(changes: Partial<MapCamera>) {
  await actOnMap(({ onGestureStart }) => onGestureStart?.());
  await actOnMap(({ onCameraChange, scene }) => onCameraChange?.({ ...scene.camera, ...changes }));
}
