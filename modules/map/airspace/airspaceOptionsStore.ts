import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createStoreContext } from '@/providers/createStoreContext';
import type { Preferences } from '@/services/database/Preferences';
import type { AirspaceKind } from '@/types/airspace';

/** With `hidesFarAbove`, the map leaves out airspace whose floor is this far above the aircraft. */
export const FAR_ABOVE_FT = 3000;

type AirspaceOptionsState = {
  hiddenKinds: AirspaceKind[];
  hidesFarAbove: boolean;
  toggleKind(kind: AirspaceKind): void;
  setHidesFarAbove(hidesFarAbove: boolean): void;
};

export function createAirspaceOptionsStore(
  preferences: Preferences
): StoreApi<AirspaceOptionsState> {
  return createStore<AirspaceOptionsState>()(
    persist(
      (set): AirspaceOptionsState => ({
        hiddenKinds: ['other'],
        hidesFarAbove: false,
        toggleKind: (kind) =>
          set(({ hiddenKinds }) => ({
            hiddenKinds: hiddenKinds.includes(kind)
              ? hiddenKinds.filter((hiddenKind) => hiddenKind !== kind)
              : [...hiddenKinds, kind],
          })),
        setHidesFarAbove: (hidesFarAbove) => set({ hidesFarAbove }),
      }),
      { name: 'airspaceOptions', storage: createJSONStorage(() => preferences) }
    )
  );
}

export const { StoreProvider: AirspaceOptionsProvider, useSelector: useAirspaceOptions } =
  createStoreContext<AirspaceOptionsState>('AirspaceOptions');
