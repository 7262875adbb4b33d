import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { useStorage } from '@/providers/ServicesContext';

import { createFlightComputerStore, FlightComputerStoreProvider } from './flightComputerStore';

export function FlightComputerProvider({ children }: PropsWithChildren): ReactElement {
  const { preferences } = useStorage();
  const [store] = useState(() => createFlightComputerStore(preferences));
  return <FlightComputerStoreProvider value={store}>{children}</FlightComputerStoreProvider>;
}
