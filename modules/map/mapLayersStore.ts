import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createStoreContext } from '@/providers/createStoreContext';
import type { Preferences } from '@/services/database/Preferences';

export const CHART_OPACITY_CHOICES = [0.4, 0.7, 1];
export const CACHE_LIMIT_CHOICES_MB = [100, 250, 500, 1000];

type MapOptions = {
  showsAirports: boolean;
  showsNavaids: boolean;
  showsChart: boolean;
  chartOpacity: number;
  cacheLimitMb: number;
  /** Nearest leaves out airports that are known to have no runway this long. */
  minRunwayM: number;
};

export type MapLayersState = MapOptions & { updateOptions(changes: Partial<MapOptions>): void };

export function createMapLayersStore(preferences: Preferences): StoreApi<MapLayersState> {
  return createStore<MapLayersState>()(
    persist(
      (set): MapLayersState => ({
        showsAirports: true,
        showsNavaids: true,
        showsChart: false,
        chartOpacity: 1,
        cacheLimitMb: 250,
        minRunwayM: 0,
        updateOptions: (changes) => set(changes),
      }),
      { name: 'mapLayers', storage: createJSONStorage(() => preferences) }
    )
  );
}

export const { StoreProvider: MapLayersStoreProvider, useSelector: useMapLayers } =
  createStoreContext<MapLayersState>('MapLayers');
