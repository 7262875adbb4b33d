import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createStoreContext } from '@/providers/createStoreContext';
import type { Preferences } from '@/services/database/Preferences';
import type { ActiveNav, Approach, NavTarget } from '@/types/navigation';

export type ActiveNavState = {
  activeNav: ActiveNav;
  startDirectTo(target: NavTarget): void;
  startApproach(approach: Approach): void;
  cancelNavigation(): void;
};

export function createActiveNavStore(preferences: Preferences): StoreApi<ActiveNavState> {
  return createStore<ActiveNavState>()(
    persist(
      (set): ActiveNavState => ({
        activeNav: { mode: 'none' },
        startDirectTo: (target) => set({ activeNav: { mode: 'direct', target } }),
        startApproach: (approach) => set({ activeNav: { mode: 'approach', approach } }),
        cancelNavigation: () => set({ activeNav: { mode: 'none' } }),
      }),
      { name: 'activeNav', storage: createJSONStorage(() => preferences) }
    )
  );
}

export function selectDirectToTarget({ activeNav }: ActiveNavState): NavTarget | null {
  return activeNav.mode === 'direct' ? activeNav.target : null;
}

export const {
  StoreProvider: ActiveNavStoreProvider,
  useSelector: useActiveNav,
  useStoreApi: useActiveNavStore,
} = createStoreContext<ActiveNavState>('ActiveNav');
