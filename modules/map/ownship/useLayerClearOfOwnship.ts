import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getPointOffset } from '@/aviation/mercator';
import { usePosition } from '@/modules/position/positionStore';
import type { MapLayer } from '@/types/mapScene';

import { getRoseRadius, type MapFrame } from './cameraAnchor';
import { useCamera } from './cameraStore';
import { OWNSHIP_SIZE } from './OwnshipSymbol';

/** Omits the markers of `layer` that the ownship or its compass rose would cover. */
export function useLayerClearOfOwnship(layer: MapLayer, frame: MapFrame, zoom: number): MapLayer {
  const isFollowing = useCamera((state) => state.isFollowing);
  const roseRadius = isFollowing ? getRoseRadius(frame.clearArea) : null;
  const coveredRadius = roseRadius ?? OWNSHIP_SIZE / 2;
  const markers = usePosition(
    useShallow(({ lastFix }) =>
      layer.markers?.filter(({ position, width }) => {
        if (!lastFix) return true;
        const { x, y } = getPointOffset(lastFix, position, zoom);
        return Math.hypot(x, y) >= coveredRadius + width / 2;
      })
    )
  );
  return useMemo(() => ({ ...layer, markers }), [layer, markers]);
}
