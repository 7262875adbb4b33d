import { useEffect, useMemo } from 'react';

import { getDistanceNm } from '@/aviation/geodesy';
import { anchorCamera } from '@/aviation/mercator';
import { usePosition } from '@/modules/position/positionStore';
import type { MapCamera } from '@/types/mapScene';

import { getCenterAnchor, getOwnshipAnchor, type MapFrame } from './cameraAnchor';
import { useCamera, useCameraStore } from './cameraStore';
import { selectOwnshipTrueDeg } from './ownshipGeometry';

/** While following, the camera is saved after this distance instead of on every fix. */
const SAVE_DISTANCE_NM = 1;

/** Returns the camera that shows the selection, else the followed ownship, else the saved view. */
export function useDisplayedCamera(frame: MapFrame): MapCamera {
  const store = useCameraStore();
  const savedCamera = useCamera((state) => state.camera);
  const orientation = useCamera((state) => state.orientation);
  const focusPosition = useCamera((state) => state.focusPosition);
  const isFollowing = useCamera((state) => state.isFollowing);
  const ownshipPosition = usePosition((state) => (isFollowing ? state.lastFix : null));
  const ownshipTrueDeg = usePosition(selectOwnshipTrueDeg);

  const followedHeadingDeg = orientation === 'trackUp' ? ownshipTrueDeg : 0;
  const headingTrueDeg = (isFollowing ? followedHeadingDeg : null) ?? savedCamera.headingTrueDeg;
  const position = focusPosition ?? ownshipPosition;
  const hasFocus = focusPosition !== null;
  const { zoom } = savedCamera;

  const anchoredCamera = useMemo(() => {
    if (!position) return null;
    const anchor = hasFocus
      ? getCenterAnchor(frame.clearArea)
      : getOwnshipAnchor(frame.clearArea, orientation);
    const camera = { center: position, zoom, headingTrueDeg };
    return anchorCamera(position, anchor, { camera, width: frame.width, height: frame.height });
  }, [position, hasFocus, zoom, headingTrueDeg, orientation, frame]);

  useEffect(() => {
    if (!anchoredCamera) return;
    const { camera, saveCamera } = store.getState();
    const hasMovedFar = getDistanceNm(camera.center, anchoredCamera.center) >= SAVE_DISTANCE_NM;
    if (hasMovedFar || !isFollowing) saveCamera(anchoredCamera);
  }, [anchoredCamera, isFollowing, store]);

  return anchoredCamera ?? savedCamera;
}
