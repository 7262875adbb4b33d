import type { MapLayer, MapViewport } from '@/types/mapScene';

const EMPTY_LAYER: MapLayer = { id: 'airspace' };

export function useAirspaceLayer(_viewport: MapViewport | null): MapLayer {
  return EMPTY_LAYER;
}
