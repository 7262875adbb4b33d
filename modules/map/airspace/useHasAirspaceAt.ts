import { useCallback } from 'react';

import type { LatLon } from '@/types/geo';

import { useAirspaceRepository } from './AirspaceRepositoryContext';

/** A failed read resolves to `true`, so that the stack panel opens and shows the failure. */
export function useHasAirspaceAt(): (position: LatLon) => Promise<boolean> {
  const repository = useAirspaceRepository();
  return useCallback(
    (position) =>
      repository.findAtPosition(position).then(
        (airspaces) => airspaces.length > 0,
        () => true
      ),
    [repository]
  );
}
