import type { Provider } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from './createRequiredContext';

type StoreContext<State> = {
  StoreProvider: Provider<StoreApi<State> | null>;
  /** Re-renders the caller only when the selected value changes. */
  useSelector<Selection>(selector: (state: State) => Selection): Selection;
  /** For reading or subscribing without a render. */
  useStoreApi(): StoreApi<State>;
};

export function createStoreContext<State>(name: string): StoreContext<State> {
  const [StoreProvider, useStoreApi] = createRequiredContext<StoreApi<State>>(name);

  function useSelector<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(useStoreApi(), selector);
  }

  return { StoreProvider, useSelector, useStoreApi };
}
