import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { useStorage } from '@/providers/ServicesContext';

import { createMapLayersStore, MapLayersStoreProvider } from './mapLayersStore';
import { useTileCachePruning } from './tiles/useTileCache';

function TileCachePruner(): null {
  useTileCachePruning();
  return null;
}

export function MapLayersProvider({ children }: PropsWithChildren): ReactElement {
  const { preferences } = useStorage();
  const [store] = useState(() => createMapLayersStore(preferences));
  return (
    <MapLayersStoreProvider value={store}>
      <TileCachePruner />
      {children}
    </MapLayersStoreProvider>
  );
}
