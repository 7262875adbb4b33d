import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/providers/createStoreContext';
import type { Device } from '@/services/device/Device';
import type { Recorder } from '@/services/recording/Recorder';
import type { Recording } from '@/services/recording/RecordingRepository';
import type { Flight } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

export type RecordingChoice = 'keep' | 'discard' | 'askLater';

export type RecordingState = {
  /** False until the recording of an earlier launch has been resumed or saved. */
  isRecovered: boolean;
  recording: Recording | null;
  /** The system did not start the background task, so only foreground fixes are recorded. */
  isBackgroundRefused: boolean;
  hasWriteFailed: boolean;
  idsWithoutFlight: string[];
  /** Resolves to the flights that an earlier launch left unsaved. */
  recover(): Promise<Flight[]>;
  start(takeoffPoints?: TrackPoint[]): Promise<void>;
  /** Resolves to the saved flights. */
  stop(): Promise<Flight[]>;
  resolveRecordingWithoutFlight(id: string, choice: RecordingChoice): Promise<void>;
};

export function createRecordingStore(recorder: Recorder, device: Device): StoreApi<RecordingState> {
  // A double tap, or a takeoff detected during a tap, must not start two recordings. Saving
  // runs outside the mutex, because it can take seconds, and a new recording must not wait for it.
  const mutex = new Mutex();

  return createStore<RecordingState>()((set, get) => {
    async function saveStopped(): Promise<Flight[]> {
      const { flights, idsWithoutFlight } = await recorder.saveStopped();
      set({ idsWithoutFlight });
      return flights;
    }

    return {
      isRecovered: false,
      recording: null,
      isBackgroundRefused: false,
      hasWriteFailed: false,
      idsWithoutFlight: [],

      async recover() {
        await mutex.runExclusive(async () => {
          try {
            set({ recording: await recorder.resume() });
          } finally {
            set({ isRecovered: true });
          }
        });
        return saveStopped();
      },

      start: (takeoffPoints) =>
        mutex.runExclusive(async () => {
          if (get().recording) return;
          set({ recording: await recorder.start(device.createUuid(), takeoffPoints) });
        }),

      async stop() {
        await mutex.runExclusive(async () => {
          const { recording } = get();
          if (recording) await recorder.stop(recording.id);
          set({ recording: null, isBackgroundRefused: false, hasWriteFailed: false });
        });
        return saveStopped();
      },

      async resolveRecordingWithoutFlight(id, choice) {
        if (choice !== 'askLater') await recorder[choice](id);
        set({ idsWithoutFlight: get().idsWithoutFlight.filter((otherId) => otherId !== id) });
      },
    };
  });
}

export const {
  StoreProvider: RecordingStoreProvider,
  useSelector: useRecording,
  useStoreApi: useRecordingStore,
} = createStoreContext<RecordingState>('Recording');
