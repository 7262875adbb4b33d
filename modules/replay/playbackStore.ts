import { createStore, type StoreApi } from 'zustand';

import { clamp } from '@/aviation/math';
import { createStoreContext } from '@/providers/createStoreContext';
import type { EpochMs } from '@/types/time';

import { getFrame, type ReplayFrame, type ReplayTrack } from './replayTrack';

export const PLAYBACK_RATES = [1, 4, 16] as const;
export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

type PlaybackState = {
  time: EpochMs;
  frame: ReplayFrame;
  rate: PlaybackRate;
  isPlaying: boolean;
  /** Time does not advance while a finger holds the scrub bar. */
  isScrubbing: boolean;
  seekTo(time: EpochMs): void;
  advanceTime(elapsedMs: number): void;
  togglePlaying(): void;
  setRate(rate: PlaybackRate): void;
  setScrubbing(isScrubbing: boolean): void;
};

export function createPlaybackStore(
  track: ReplayTrack,
  startAt: EpochMs = track.startedAt
): StoreApi<PlaybackState> {
  const { startedAt, endedAt } = track;
  const initialTime = clamp(startAt, startedAt, endedAt);
  return createStore<PlaybackState>()((set, get) => ({
    time: initialTime,
    frame: getFrame(track, initialTime),
    rate: 4,
    isPlaying: false,
    isScrubbing: false,
    seekTo(requestedTime) {
      const time = clamp(requestedTime, startedAt, endedAt);
      set({ time, frame: getFrame(track, time) });
    },
    advanceTime(elapsedMs) {
      const { time, rate, isScrubbing, seekTo } = get();
      if (isScrubbing) return;
      seekTo(time + elapsedMs * rate);
      if (get().time === endedAt) set({ isPlaying: false });
    },
    togglePlaying() {
      const { time, isPlaying, seekTo } = get();
      if (!isPlaying && time === endedAt) seekTo(startedAt);
      set({ isPlaying: !isPlaying });
    },
    setRate: (rate) => set({ rate }),
    setScrubbing: (isScrubbing) => set({ isScrubbing }),
  }));
}

export const {
  StoreProvider: PlaybackProvider,
  useSelector: usePlayback,
  useStoreApi: usePlaybackStore,
} = createStoreContext<PlaybackState>('Playback');
