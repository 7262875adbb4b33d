import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';
import { getCacheName, STREET_TILES, type TileSet } from '@/services/tiles/tileSets';
import {
  type ChartGap,
  selectVfrChart,
  STREET_CREDIT,
  type TileCredit,
} from '@/services/tiles/vfrCharts';
import type { MapBackground, MapCamera, MapTileLayer } from '@/types/mapScene';

import { useMapLayers } from '../mapLayersStore';
import { getMapPalette } from '../mapPalette';

type Result = {
  background: MapBackground;
  credits: TileCredit[];
  /** Why the chart that the pilot switched on is not shown. */
  chartGap: ChartGap | null;
};

/** Chooses the street tiles and, where it is switched on and available, the VFR chart. */
export function useMapBackground(camera: MapCamera): Result {
  const { tiles, clock } = useServices();
  const theme = useTheme();
  const isOnline = useIsOnline();
  const showsChart = useMapLayers((state) => state.showsChart);
  const chartOpacity = useMapLayers((state) => state.chartOpacity);
  const { chart, gap } = showsChart ? selectVfrChart(camera) : { chart: null, gap: null };
  const { chartTint, streetTint } = getMapPalette(theme);

  function createTileLayer(tileSet: TileSet, opacity: number): MapTileLayer {
    const { minZoom, maxZoom, tileSizePx } = tileSet;
    const id = getCacheName(tileSet, clock.now());
    return { id, ...tiles.getAddress(tileSet, id), minZoom, maxZoom, tileSizePx, opacity };
  }

  const chartLayers = chart?.tileSets.map((set) => createTileLayer(set, chartOpacity)) ?? [];
  return {
    background: {
      tileLayers: [createTileLayer(STREET_TILES, 1), ...chartLayers],
      tintColor: chart ? chartTint : streetTint,
      isNight: theme.isNight,
      isOffline: !isOnline,
    },
    credits: chart ? [chart.credit, STREET_CREDIT] : [STREET_CREDIT],
    chartGap: gap,
  };
}
