import { isWithinBounds } from '@/aviation/geodesy';
import type { GeoBounds } from '@/types/geo';
import type { MapCamera } from '@/types/mapScene';

import { FAA_SECTIONAL_TILES, OFM_AERO_TILES, OFM_BASE_TILES, type TileSet } from './tileSets';

export type TileCredit = { text: string; url: string };

export type VfrChart = {
  /** From bottom to top; all have the same zoom range. */
  tileSets: TileSet[];
  /** Approximate: the publishers state their coverage by sheet or country. */
  coverage: GeoBounds[];
  credit: TileCredit;
};

export const STREET_CREDIT: TileCredit = {
  text: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};

/** The licence requires a way to report errors in the data. */
export const OPEN_FLIGHTMAPS_URL = 'https://www.openflightmaps.org/';

const FAA_SECTIONALS: VfrChart = {
  tileSets: [FAA_SECTIONAL_TILES],
  coverage: [
    { south: 24, west: -125, north: 49.4, east: -66.5 }, // Contiguous states
    { south: 51, west: 172, north: 72, east: -130 }, // Alaska
    { south: 18, west: -161, north: 23, east: -154 }, // Hawaii
  ],
  credit: { text: 'FAA', url: 'https://www.faa.gov/air_traffic/flight_info/aeronav/' },
};

const OPEN_FLIGHTMAPS: VfrChart = {
  tileSets: [OFM_BASE_TILES, OFM_AERO_TILES],
  coverage: [
    { south: 42.3, west: -5, north: 50.2, east: 8 }, // France
    { south: 49.4, west: 1.5, north: 53.8, east: 8 }, // Low Countries
    { south: 34.5, west: 6.5, north: 55.2, east: 29.8 }, // Central and south-eastern Europe
    { south: 54.5, west: 8, north: 70.1, east: 31.6 }, // Denmark, Sweden and Finland
  ],
  credit: { text: '© open flightmaps, NASA', url: OPEN_FLIGHTMAPS_URL },
};

/** A chart stays legible when it is enlarged by this many zoom levels. */
const MAX_OVERZOOM = 1;

export type ChartGap = 'outsideCoverage' | 'zoomTooLow' | 'zoomTooHigh';

export type ChartSelection = { chart: VfrChart; gap: null } | { chart: null; gap: ChartGap };

/** Returns the chart for the camera's centre and zoom, or the reason why there is none. */
export function selectVfrChart({ center, zoom }: MapCamera): ChartSelection {
  const chart = [FAA_SECTIONALS, OPEN_FLIGHTMAPS].find(({ coverage }) =>
    coverage.some((bounds) => isWithinBounds(center, bounds))
  );
  if (!chart) return { chart: null, gap: 'outsideCoverage' };
  const [{ minZoom, maxZoom }] = chart.tileSets;
  if (zoom < minZoom) return { chart: null, gap: 'zoomTooLow' };
  if (zoom > maxZoom + MAX_OVERZOOM) return { chart: null, gap: 'zoomTooHigh' };
  return { chart, gap: null };
}
