import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createStoreContext } from '@/providers/createStoreContext';
import type { Preferences } from '@/services/database/Preferences';

/** A refresh takes two requests an airport, and the provider allows 100 a minute. */
export const MAX_STATION_COUNT = 20;

export type StationListState = {
  idents: string[];
  /** Puts `idents` first. Returns false, and changes nothing, if they do not fit. */
  addIdents(idents: string[]): boolean;
  removeIdent(ident: string): void;
};

export function createStationListStore(preferences: Preferences): StoreApi<StationListState> {
  return createStore<StationListState>()(
    persist(
      (set, get): StationListState => ({
        idents: [],
        addIdents(addedIdents) {
          const idents = [...new Set([...addedIdents, ...get().idents])];
          if (idents.length > MAX_STATION_COUNT) return false;
          set({ idents });
          return true;
        },
        removeIdent: (ident) => set({ idents: get().idents.filter((other) => other !== ident) }),
      }),
      { name: 'weatherStations', storage: createJSONStorage(() => preferences) }
    )
  );
}

export const { StoreProvider: StationListStoreProvider, useSelector: useStationList } =
  createStoreContext<StationListState>('WeatherStations');
