import { useEffect } from 'react';

import { useScreenAwake } from '@/hooks/useScreenAwake';

import { usePlayback } from './playbackStore';

/** Android redraws a marker's bitmap at most every 40 ms. */
const FRAME_INTERVAL_MS = 80;
/** Timers stop in the background, and that time must not be played on return. */
const MAX_ELAPSED_MS = 1_000;

export function usePlaybackTimer(): void {
  const isPlaying = usePlayback((state) => state.isPlaying);
  const advanceTime = usePlayback((state) => state.advanceTime);
  useScreenAwake(isPlaying);

  useEffect(() => {
    if (!isPlaying) return;
    let previousMs = performance.now();
    const timer = setInterval(() => {
      const currentMs = performance.now();
      advanceTime(Math.min(currentMs - previousMs, MAX_ELAPSED_MS));
      previousMs = currentMs;
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, advanceTime]);
}
