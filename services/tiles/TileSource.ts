import type { TileSet } from './tileSets';

export type TileAddress = { urlTemplate: string; cacheDirectory: string };

/** The map renderer downloads and caches tiles itself. This says where, and limits the cache. */
export type TileSource = {
  getAddress(tileSet: TileSet, cacheName: string): TileAddress;
  getCacheSizeBytes(): Promise<number>;
  /**
   * Deletes the caches that are not in `cacheNames`, files that are not images, and then the
   * oldest tiles until at most `maxBytes` remain.
   */
  pruneCache(cacheNames: string[], maxBytes: number): Promise<void>;
  clearCache(): Promise<void>;
};
