import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/providers/ServicesContext';

import { selectHeadingSource } from './positionSelectors';
import { createPositionStore, PositionStoreProvider } from './positionStore';

export function PositionProvider({ children }: PropsWithChildren): ReactElement {
  const { location, clock, device } = useServices();
  const [store] = useState(() => createPositionStore({ location, clock }));
  const { refreshAccess, receiveFix, receiveCompassHeading, expireFix } = store.getState();
  const hasAccess = useStore(store, (state) => state.access === 'precise');
  const hasFix = useStore(store, (state) => state.fix !== null);
  const needsCompass = useStore(store, (state) => selectHeadingSource(state) === 'compass');

  useEffect(() => device.onForeground(() => void refreshAccess()), [device, refreshAccess]);

  // Withdrawn access has no event of its own: it shows only as fixes that stop.
  useEffect(() => {
    if (!hasFix) void refreshAccess();
  }, [hasFix, refreshAccess]);

  useEffect(() => {
    if (!hasAccess) return;
    const stopWatching = location.watchFixes(receiveFix);
    return () => {
      stopWatching();
      expireFix();
    };
  }, [hasAccess, location, receiveFix, expireFix]);

  useEffect(() => {
    if (!needsCompass) return;
    const stopWatching = location.watchCompass(receiveCompassHeading);
    return () => {
      stopWatching();
      receiveCompassHeading(null);
    };
  }, [needsCompass, location, receiveCompassHeading]);

  return <PositionStoreProvider value={store}>{children}</PositionStoreProvider>;
}
