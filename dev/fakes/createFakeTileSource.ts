import type { TileSource } from '@/services/tiles/TileSource';

import type { FakeEnvironment } from './FakeEnvironment';

export function createFakeTileSource(_environment: FakeEnvironment): TileSource {
  return {};
}
