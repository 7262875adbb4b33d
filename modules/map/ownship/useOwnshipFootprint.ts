import { usePosition } from '@/modules/position/positionStore';

import { getRoseRadius, type MapFrame } from './cameraAnchor';
import { useCamera } from './cameraStore';
import { selectOwnshipTrueDeg } from './ownshipGeometry';
import type { OwnshipFootprint } from './ownshipObstacles';

/** The rose needs a followed ownship and a current fix. Returns `null` before the first fix. */
export function useOwnshipFootprint(frame: MapFrame, allowsRose: boolean): OwnshipFootprint | null {
  const position = usePosition((state) => state.lastFix);
  const directionTrueDeg = usePosition(selectOwnshipTrueDeg);
  const hasDeclination = usePosition((state) => !!state.fix && state.declinationDeg !== null);
  const isAnchored = useCamera((state) => state.isFollowing && !state.focusPosition);
  const hasRose = allowsRose && hasDeclination && isAnchored;
  const roseRadius = hasRose ? getRoseRadius(frame.clearArea) : null;
  return position && { position, directionTrueDeg, roseRadius };
}
