import { useEffect, useMemo, useRef, useState } from 'react';

import { anchorCamera, fitCamera, toScreenPoint } from '@/aviation/mercator';
import type { LatLon } from '@/types/geo';
import type { EdgeInsets, MapCamera, MapViewport, ViewSize } from '@/types/mapScene';
import type { EpochMs } from '@/types/time';

import { BALLOON_REACH } from './Balloon';
import { usePlaybackStore } from './playbackStore';
import { getFinalPoints, type ReplayTrack } from './replayTrack';

const FIT_MARGIN = { top: BALLOON_REACH + 6, side: 36, bottom: 48 };
/** The fit button is shown beside a fitted final, and must not cover it. */
const FIT_BUTTON_CLEARANCE = 48;

export type ReplayCamera = {
  viewport: MapViewport;
  isFitted: boolean;
  fitTrack(): void;
  startGesture(): void;
  endGesture(camera: MapCamera): void;
};

function isUncovered(position: LatLon, viewport: MapViewport, insets: EdgeInsets): boolean {
  const { x, y } = toScreenPoint(position, viewport);
  return (
    x >= insets.left &&
    x <= viewport.width - insets.right &&
    y >= insets.top &&
    y <= viewport.height - insets.bottom
  );
}

/**
 * Fits the track inside `insets`, or only the final that begins at `startAt`, until the pilot moves
 * the map. It centres on the aircraft whenever that leaves the view. `size` and `insets` must be
 * memoized.
 */
export function useReplayCamera(
  track: ReplayTrack,
  size: ViewSize,
  insets: EdgeInsets,
  startAt?: EpochMs
): ReplayCamera {
  const store = usePlaybackStore();
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const [finalPoints, setFinalPoints] = useState(() =>
    startAt === undefined ? null : getFinalPoints(track, startAt)
  );
  const isGestureActive = useRef(false);

  const fittedCamera = useMemo(
    () =>
      fitCamera(finalPoints ?? track.corners, size, {
        top: insets.top + FIT_MARGIN.top,
        right: insets.right + FIT_MARGIN.side + (finalPoints ? FIT_BUTTON_CLEARANCE : 0),
        bottom: insets.bottom + FIT_MARGIN.bottom,
        left: insets.left + FIT_MARGIN.side,
      }),
    [track, finalPoints, size, insets]
  );
  const camera = movedCamera ?? fittedCamera;
  const isFitted = movedCamera === null && finalPoints === null;

  useEffect(() => {
    if (isFitted) return;
    const viewport = { ...size, camera };
    const center = {
      x: (insets.left + size.width - insets.right) / 2,
      y: (insets.top + size.height - insets.bottom) / 2,
    };
    return store.subscribe(({ frame, isScrubbing }, previous) => {
      if (isGestureActive.current || isUncovered(frame.position, viewport, insets)) return;
      // During playback, a pilot who has panned away from the aircraft is left there.
      if (isScrubbing || isUncovered(previous.frame.position, viewport, insets)) {
        setMovedCamera(anchorCamera(frame.position, center, viewport));
      }
    });
  }, [store, isFitted, camera, size, insets]);

  return {
    viewport: { ...size, camera },
    isFitted,
    fitTrack() {
      setMovedCamera(null);
      setFinalPoints(null);
    },
    startGesture() {
      isGestureActive.current = true;
    },
    endGesture(newCamera) {
      isGestureActive.current = false;
      setMovedCamera(newCamera);
    },
  };
}
