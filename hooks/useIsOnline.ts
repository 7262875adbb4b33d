import { useSyncExternalStore } from 'react';

import { useServices } from '@/providers/ServicesContext';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
