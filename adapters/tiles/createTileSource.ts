import { Mutex } from 'async-mutex';
import { Directory, Paths } from 'expo-file-system';

import { STREET_TILES } from '@/services/tiles/tileSets';
import type { TileSource } from '@/services/tiles/TileSource';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import { isErrorBody, listTileFiles } from './tileFiles';

const FILES_PER_BATCH = 50;

async function pruneCache(root: Directory, cacheNames: string[], maxBytes: number): Promise<void> {
  if (!root.exists) return;
  for (const cache of root.list()) {
    if (!cacheNames.includes(cache.name)) cache.delete();
  }
  const tiles = await listTileFiles(root);
  const newestFirst = tiles.sort((first, second) => second.modifiedAt - first.modifiedAt);
  let totalBytes = 0;
  for (const [index, tile] of newestFirst.entries()) {
    if (index % FILES_PER_BATCH === 0) await yieldToEventLoop();
    totalBytes += tile.sizeBytes;
    if (totalBytes > maxBytes || isErrorBody(tile)) tile.file.delete();
  }
}

export function createTileSource(): TileSource {
  // The system leaves the cache directory out of backups.
  const root = new Directory(Paths.cache, 'tiles');
  const streetUrlTemplate = process.env.EXPO_PUBLIC_STREET_TILE_URL || STREET_TILES.urlTemplate;
  const mutex = new Mutex();

  return {
    getAddress: ({ id, urlTemplate }, cacheName) => ({
      urlTemplate: id === STREET_TILES.id ? streetUrlTemplate : urlTemplate,
      cacheDirectory: Paths.join(root, cacheName),
    }),
    getCacheSizeBytes: () =>
      mutex.runExclusive(async () => {
        const tiles = await listTileFiles(root);
        return tiles.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
      }),
    pruneCache: (cacheNames, maxBytes) =>
      mutex.runExclusive(() => pruneCache(root, cacheNames, maxBytes)),
    clearCache: () =>
      mutex.runExclusive(() => {
        if (root.exists) root.delete();
      }),
  };
}
