import { useEffect, useMemo, useRef, useState } from 'react';

import { anchorCamera, fitCamera, toScreenPoint } from '@/aviation/mercator';
import type { LatLon } from '@/types/geo';
import type { EdgeInsets, MapCamera, MapViewport, ViewSize } from '@/types/mapScene';

import { BALLOON_REACH } from './Balloon';
import { usePlaybackStore } from './playbackStore';
import type { ReplayTrack } from './replayTrack';

const FIT_MARGIN = { top: BALLOON_REACH + 6, side: 36, bottom: 48 };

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
 * Fits the track inside `insets` until the pilot moves the map. From then on, the map centres on
 * the aircraft whenever that leaves the view. `size` and `insets` must be memoized.
 */
export function useReplayCamera(
  track: ReplayTrack,
  size: ViewSize,
  insets: EdgeInsets
): ReplayCamera {
  const store = usePlaybackStore();
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const isGestureActive = useRef(false);

  const fittedCamera = useMemo(
    () =>
      fitCamera(track.corners, size, {
        top: insets.top + FIT_MARGIN.top,
        right: insets.right + FIT_MARGIN.side,
        bottom: insets.bottom + FIT_MARGIN.bottom,
        left: insets.left + FIT_MARGIN.side,
      }),
    [track, size, insets]
  );

  useEffect(() => {
    if (!movedCamera) return;
    const viewport = { ...size, camera: movedCamera };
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
  }, [store, movedCamera, size, insets]);

  return {
    viewport: { ...size, camera: movedCamera ?? fittedCamera },
    isFitted: movedCamera === null,
    fitTrack: () => setMovedCamera(null),
    startGesture() {
      isGestureActive.current = true;
    },
    endGesture(camera) {
      isGestureActive.current = false;
      setMovedCamera(camera);
    },
  };
}
