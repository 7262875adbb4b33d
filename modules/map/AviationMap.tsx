import type { ReactElement } from 'react';

import { useServices } from '@/providers/ServicesContext';
import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { MapCamera, MapLayer } from '@/types/mapScene';

type Props = {
  camera: MapCamera;
  /** Drawn above the tiles, the airspace and the symbols. */
  layers: MapLayer[];
  /** The distance from the bottom edge at which the credit and the scale stay visible. */
  bottomInset?: number;
  /** `waypoint` is the symbol under the press, if there is one. */
  onPress?(position: LatLon, waypoint: Waypoint | null): void;
  onLongPress?(position: LatLon): void;
  onGestureStart?(): void;
  onCameraChange?(camera: MapCamera): void;
};

/** The map that every screen shares. It fills its parent. */
export function AviationMap({ camera, layers }: Props): ReactElement {
  const { MapRenderer } = useServices();
  return <MapRenderer scene={{ camera, layers }} />;
}
