import type { MapLayer } from '@/types/mapScene';

const EMPTY_LAYER: MapLayer = { id: 'approach' };

export function useApproachLayer(): MapLayer {
  return EMPTY_LAYER;
}
