import moment from 'moment';

import { MS_PER_DAY } from '@/constants/time';
import type { EpochMs } from '@/types/time';

export type TileSet = {
  id: string;
  urlTemplate: string;
  minZoom: number;
  maxZoom: number;
  tileSizePx: number;
  /** How often a new edition replaces all tiles; `null` for a map without editions. */
  cycleDays: number | null;
};

/** AIRAC cycle 2401 and an FAA chart edition both began then. */
const CYCLE_EPOCH = Date.parse('2024-01-25T09:01:00Z');

export const STREET_TILES: TileSet = {
  id: 'street',
  urlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  minZoom: 0,
  maxZoom: 18,
  tileSizePx: 256,
  cycleDays: null,
};

export const FAA_SECTIONAL_TILES: TileSet = {
  id: 'faa-sectional',
  urlTemplate:
    'https://tiles.arcgis.com/tiles/ssFJjBXIUyZDrSYZ/arcgis/rest/services/VFR_Sectional/MapServer/tile/{z}/{y}/{x}',
  minZoom: 8,
  maxZoom: 12,
  tileSizePx: 256,
  cycleDays: 56,
};

const OFM_URL = 'https://nwy-tiles-api.prod.newaydata.com/tiles/{z}/{x}/{y}';
const OFM_GRID = { minZoom: 7, maxZoom: 12, tileSizePx: 512, cycleDays: 28 };

export const OFM_BASE_TILES: TileSet = {
  id: 'ofm-base',
  urlTemplate: `${OFM_URL}.jpg?path=latest/base/latest`,
  ...OFM_GRID,
};

export const OFM_AERO_TILES: TileSet = {
  id: 'ofm-aero',
  urlTemplate: `${OFM_URL}.png?path=latest/aero/latest`,
  ...OFM_GRID,
};

/** Each edition has its own cache, so that an expired chart is never shown. */
export function getCacheName({ id, cycleDays }: TileSet, time: EpochMs): string {
  if (cycleDays === null) return id;
  const cycleMs = cycleDays * MS_PER_DAY;
  const cycleStart = CYCLE_EPOCH + Math.floor((time - CYCLE_EPOCH) / cycleMs) * cycleMs;
  return `${id}-${moment.utc(cycleStart).format('YYYY-MM-DD')}`;
}

export function getCurrentCacheNames(time: EpochMs): string[] {
  const tileSets = [STREET_TILES, FAA_SECTIONAL_TILES, OFM_BASE_TILES, OFM_AERO_TILES];
  return tileSets.map((tileSet) => getCacheName(tileSet, time));
}
