import type { TileSource } from '@/services/tiles/TileSource';

import type { FakeEnvironment } from './FakeEnvironment';

/** Translucent, so that it suits both themes. */
const GREY_TILE_URL = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"><rect width="256" height="256" fill="grey" opacity="0.01"/></svg>'
)}`;

export type FakeTileSource = TileSource & {
  getUsesRealTiles(): boolean;
  /** Requests tiles from the real servers, from the map's next render on. */
  setUsesRealTiles(usesRealTiles: boolean): void;
  setCacheSizeBytes(sizeBytes: number): void;
  /** Makes every cache operation reject. */
  setCacheFailing(isFailing: boolean): void;
};

export function createFakeTileSource(_environment: FakeEnvironment): FakeTileSource {
  let usesRealTiles = false;
  let cacheSizeBytes = 0;
  let isCacheFailing = false;

  function assertCacheWorks(): void {
    if (isCacheFailing) throw new Error('The fake tile cache is set to fail.');
  }

  async function limitCacheSize(maxBytes: number): Promise<void> {
    assertCacheWorks();
    cacheSizeBytes = Math.min(cacheSizeBytes, maxBytes);
  }

  return {
    getAddress: ({ urlTemplate }, cacheName) => ({
      urlTemplate: usesRealTiles ? urlTemplate : GREY_TILE_URL,
      cacheDirectory: cacheName,
    }),
    async getCacheSizeBytes() {
      assertCacheWorks();
      return cacheSizeBytes;
    },
    pruneCache: (_cacheNames, maxBytes) => limitCacheSize(maxBytes),
    clearCache: () => limitCacheSize(0),
    getUsesRealTiles: () => usesRealTiles,
    setUsesRealTiles: (isReal) => void (usesRealTiles = isReal),
    setCacheSizeBytes: (sizeBytes) => void (cacheSizeBytes = sizeBytes),
    setCacheFailing: (isFailing) => void (isCacheFailing = isFailing),
  };
}
