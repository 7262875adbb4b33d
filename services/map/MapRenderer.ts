import type { ComponentType } from 'react';

import type { LatLon } from '@/types/geo';
import type { MapCamera, MapScene } from '@/types/mapScene';

export type MapRendererProps = {
  scene: MapScene;
  onPress?(position: LatLon): void;
  onLongPress?(position: LatLon): void;
  /** Called when a pan, pinch or rotation by the user begins. */
  onGestureStart?(): void;
  /** Called when the user has moved the camera. */
  onCameraChange?(camera: MapCamera): void;
};

export type MapRenderer = ComponentType<MapRendererProps>;
