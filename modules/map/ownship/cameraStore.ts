import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createStoreContext } from '@/providers/createStoreContext';
import type { Preferences } from '@/services/database/Preferences';
import type { LatLon } from '@/types/geo';
import type { MapCamera } from '@/types/mapScene';

export type MapOrientation = 'trackUp' | 'northUp';

export type CameraState = {
  /** Shown while there is nothing to follow. While following, it trails the view by up to 1 NM. */
  camera: MapCamera;
  orientation: MapOrientation;
  isFollowing: boolean;
  /** A selection that the view shows in place of the ownship. */
  focusPosition: LatLon | null;
  saveCamera(camera: MapCamera): void;
  /** Switching to track-up also resumes following. */
  toggleOrientation(): void;
  followOwnship(): void;
  setFocusPosition(position: LatLon | null): void;
  /** `camera` is the one on screen. */
  beginGesture(camera: MapCamera): void;
  endGesture(camera: MapCamera): void;
};

/** About 20 NM across a phone. */
const DEFAULT_ZOOM = 10;
const MIN_PINCH_ZOOM_CHANGE = 0.1;

const EUROPE: LatLon = { lat: 50.03, lon: 8.56 };

/** Where the map opens before the first fix, by the device's region. */
const REGION_CENTERS: Record<string, LatLon> = {
  AU: { lat: -33.92, lon: 150.99 },
  BR: { lat: -23.51, lon: -46.64 },
  CA: { lat: 43.68, lon: -79.63 },
  CN: { lat: 40.08, lon: 116.58 },
  GB: { lat: 51.47, lon: -0.46 },
  JP: { lat: 35.55, lon: 139.78 },
  NZ: { lat: -37.01, lon: 174.79 },
  US: { lat: 39.12, lon: -94.59 },
  ZA: { lat: -26.14, lon: 28.25 },
};

export function createCameraStore(
  preferences: Preferences,
  regionCode: string | null
): StoreApi<CameraState> {
  const center = REGION_CENTERS[regionCode ?? ''] ?? EUROPE;
  let wasFollowingBeforeGesture = false;

  return createStore<CameraState>()(
    persist(
      (set, get): CameraState => ({
        camera: { center, zoom: DEFAULT_ZOOM, headingTrueDeg: 0 },
        orientation: 'trackUp',
        isFollowing: true,
        focusPosition: null,

        saveCamera: (camera) => set({ camera }),
        toggleOrientation: () =>
          set(({ orientation, camera }) =>
            orientation === 'trackUp'
              ? { orientation: 'northUp', camera: { ...camera, headingTrueDeg: 0 } }
              : { orientation: 'trackUp', isFollowing: true }
          ),
        followOwnship: () => set({ isFollowing: true, focusPosition: null }),
        setFocusPosition: (focusPosition) => set({ focusPosition }),

        beginGesture(camera) {
          wasFollowingBeforeGesture = get().isFollowing && get().focusPosition === null;
          set({ camera, isFollowing: false, focusPosition: null });
        },

        // A pinch changes the range and keeps following. A pan stops following.
        endGesture(camera) {
          const isPinch = Math.abs(camera.zoom - get().camera.zoom) >= MIN_PINCH_ZOOM_CHANGE;
          set({ camera, isFollowing: wasFollowingBeforeGesture && isPinch });
        },
      }),
      {
        name: 'mapCamera',
        storage: createJSONStorage(() => preferences),
        partialize: ({ camera, orientation }) => ({
          camera: { ...camera, headingTrueDeg: 0 },
          orientation,
        }),
      }
    )
  );
}

export const {
  StoreProvider: CameraStoreProvider,
  useSelector: useCamera,
  useStoreApi: useCameraStore,
} = createStoreContext<CameraState>('Camera');
