import type { TileSource } from '@/services/tiles/TileSource';

export function createTileSource(): TileSource {
  return {};
}
