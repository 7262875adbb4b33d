import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStorage } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';
import { createWatchReceiver, type StoreFlightResult } from '@/services/watch/WatchReceiver';

import { createWatchStore, WatchStoreProvider } from './watchStore';

/** Checks the watch inbox at launch, on each return to the foreground and on each link event. */
export function WatchProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { watch: inbox, device, clock } = useServices();
  const { logbook, userDatabase: database } = useStorage();
  const [receiver] = useState(() => createWatchReceiver({ inbox, logbook, database, clock }));
  const [store] = useState(() => createWatchStore(inbox, receiver));

  const announceResult = useEffectEvent((result: StoreFlightResult) => {
    if (result.status === 'added') {
      showToast({ tone: 'success', message: t('watch.received', { count: result.flightCount }) });
    } else if (result.status === 'addedWithoutFlight') {
      showToast({ tone: 'success', message: t('watch.receivedWithoutFlight') });
    }
  });

  useEffect(() => {
    const refresh = (): void => void store.getState().refresh();
    const subscriptions = [
      inbox.onFlight(async (payload) => announceResult(await receiver.storeFlight(payload))),
      inbox.onChange(refresh),
      device.onForeground(refresh),
    ];
    refresh();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [inbox, device, receiver, store]);

  return <WatchStoreProvider value={store}>{children}</WatchStoreProvider>;
}
