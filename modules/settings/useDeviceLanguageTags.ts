import { useSyncExternalStore } from 'react';

import { useServices } from '@/providers/ServicesContext';

/** Android changes the language of a running app, so the tags are read on each return to it. */
export function useDeviceLanguageTags(): string[] {
  const { device } = useServices();
  // The snapshot is a string because React compares it by identity.
  const joinedTags = useSyncExternalStore(device.onForeground, () =>
    device.getLanguageTags().join()
  );
  return joinedTags.split(',');
}
