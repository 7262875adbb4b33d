import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MS_PER_MINUTE } from '@/constants/time';
import { useServices } from '@/providers/ServicesContext';
import { getCurrentCacheNames } from '@/services/tiles/tileSets';

import { useMapLayers } from '../mapLayersStore';

export const BYTES_PER_MB = 1_000_000;

const CACHE_SIZE_QUERY_KEY = ['tileCacheSize'];
const PRUNE_INTERVAL_MS = 30 * MS_PER_MINUTE;

export function useTileCacheSizeBytes(): UseQueryResult<number> {
  const { tiles } = useServices();
  return useQuery({ queryKey: CACHE_SIZE_QUERY_KEY, queryFn: () => tiles.getCacheSizeBytes() });
}

export function useClearTileCache(): ReturnType<typeof useMutation<void>> {
  const { tiles } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => tiles.clearCache(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: CACHE_SIZE_QUERY_KEY }),
  });
}

/** Prunes the cache at launch, when its limit changes, and then at intervals. */
export function useTileCachePruning(): void {
  const { tiles, clock } = useServices();
  const queryClient = useQueryClient();
  const limitMb = useMapLayers((state) => state.cacheLimitMb);

  useEffect(() => {
    function pruneCache(): void {
      tiles
        .pruneCache(getCurrentCacheNames(clock.now()), limitMb * BYTES_PER_MB)
        .then(() => queryClient.invalidateQueries({ queryKey: CACHE_SIZE_QUERY_KEY }))
        // The system may delete cached files during a run. The next run starts afresh.
        .catch(() => undefined);
    }
    pruneCache();
    const timer = setInterval(pruneCache, PRUNE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tiles, clock, queryClient, limitMb]);
}
