import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { useStorage } from '@/providers/ServicesContext';

import { ActiveNavStoreProvider, createActiveNavStore } from './activeNavStore';

export function ActiveNavProvider({ children }: PropsWithChildren): ReactElement {
  const { preferences } = useStorage();
  const [store] = useState(() => createActiveNavStore(preferences));
  return <ActiveNavStoreProvider value={store}>{children}</ActiveNavStoreProvider>;
}
