import { useEffect, useState } from 'react';

import { getDistanceNm } from '@/aviation/geodesy';
import { usePositionStore } from '@/modules/position/positionStore';
import type { LatLon } from '@/types/geo';

import { useCameraStore } from '../ownship/cameraStore';

/** Rows that reordered on every fix would move under the pilot's finger. */
const REFRESH_DISTANCE_NM = 2;

/** Returns the last known position, or else the centre of the map. It changes in steps of 2 NM. */
export function useSearchOrigin(): LatLon {
  const positionStore = usePositionStore();
  const cameraStore = useCameraStore();
  const [origin, setOrigin] = useState<LatLon>(
    () => positionStore.getState().lastFix ?? cameraStore.getState().camera.center
  );
  useEffect(
    () =>
      positionStore.subscribe(({ lastFix }) => {
        if (lastFix && getDistanceNm(origin, lastFix) >= REFRESH_DISTANCE_NM) setOrigin(lastFix);
      }),
    [positionStore, origin]
  );
  return origin;
}
