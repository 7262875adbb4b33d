import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createStoreContext } from '@/providers/createStoreContext';
import type { Preferences } from '@/services/database/Preferences';
import type { Settings } from '@/types/settings';
import type { Units } from '@/types/units';

export type SettingsState = Settings & { updateSettings(changes: Partial<Settings>): void };

const STANDARD_UNITS: Units = {
  speed: 'kt',
  altitude: 'ft',
  distance: 'NM',
  runwayLength: 'm',
  fuel: 'L',
  pressure: 'hPa',
  temperature: 'C',
};

const REGIONAL_UNITS: Record<string, Partial<Units>> = {
  US: { runwayLength: 'ft', fuel: 'USG', pressure: 'inHg' },
  CA: { runwayLength: 'ft', pressure: 'inHg' },
};

export function createSettingsStore(
  preferences: Preferences,
  regionCode: string | null
): StoreApi<SettingsState> {
  return createStore<SettingsState>()(
    persist(
      (set): SettingsState => ({
        locale: null,
        units: { ...STANDARD_UNITS, ...REGIONAL_UNITS[regionCode ?? ''] },
        theme: 'system',
        calloutsOn: true,
        autoRecordOn: true,
        disclaimerAccepted: false,
        updateSettings: (changes) => set(changes),
      }),
      { name: 'settings', storage: createJSONStorage(() => preferences) }
    )
  );
}

export const {
  StoreProvider: SettingsStoreProvider,
  useSelector: useSettings,
  useStoreApi: useSettingsStore,
} = createStoreContext<SettingsState>('Settings');
