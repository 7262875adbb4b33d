import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { createStore } from 'zustand';

import { CameraStoreProvider, createCameraStore } from '@/modules/map/ownship/cameraStore';
import { PositionStoreProvider, usePositionStore } from '@/modules/position/positionStore';
import { useServices, useStorage } from '@/providers/ServicesContext';

/** Provides the camera, and a copy of the position that pauses while the screen is covered. */
export function MapScreenProviders({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const { preferences } = useStorage();
  const isFocused = useIsFocused();
  const livePositionStore = usePositionStore();
  const [positionStore] = useState(() => createStore(livePositionStore.getState));
  const [cameraStore] = useState(() => createCameraStore(preferences, device.getRegionCode()));

  useEffect(() => {
    if (!isFocused) return;
    positionStore.setState(livePositionStore.getState());
    return livePositionStore.subscribe((state) => positionStore.setState(state));
  }, [isFocused, livePositionStore, positionStore]);

  return (
    <PositionStoreProvider value={positionStore}>
      <CameraStoreProvider value={cameraStore}>{children}</CameraStoreProvider>
    </PositionStoreProvider>
  );
}
