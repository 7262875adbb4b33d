import { useMemo } from 'react';

import { useTheme } from '@/providers/ThemeContext';
import type { LatLon } from '@/types/geo';
import type { EdgeInsets, MapLayer, MapViewport } from '@/types/mapScene';

import { useAirspaceLayer } from './airspace/useAirspaceLayer';
import { declutterLabels } from './symbols/declutterLabels';
import type { SymbolLayout } from './symbols/layoutSymbols';
import { createSelectionMarker, createSymbolMarkers } from './symbols/symbolMarkers';
import { useRunwayLayer } from './symbols/useRunwayLayer';
import { useSymbolLayout } from './symbols/useSymbolLayout';

type Options = {
  viewport: MapViewport;
  insets: EdgeInsets;
  isLive: boolean;
  selectedPosition: LatLon | null;
  targetPosition: LatLon | null;
  pinnedAirportIdents: string[];
};

function useShapesOnly({ id, polygons, polylines }: MapLayer): MapLayer {
  return useMemo(() => ({ id, polygons, polylines }), [id, polygons, polylines]);
}

function useSelectionLayer(position: LatLon | null): MapLayer {
  const { accent } = useTheme().colors;
  const { lat, lon } = position ?? {};
  return useMemo(() => {
    const isSelected = lat !== undefined && lon !== undefined;
    return {
      id: 'selection',
      markers: isSelected ? [createSelectionMarker({ lat, lon }, accent)] : [],
    };
  }, [lat, lon, accent]);
}

/** Returns airspace, runways, labels and symbols from bottom to top, decluttered together. */
export function useAviationLayers(options: Options): { layers: MapLayer[]; layout: SymbolLayout } {
  const { viewport, insets, isLive, selectedPosition, targetPosition, pinnedAirportIdents } =
    options;
  const { top, right, bottom, left } = insets;
  const { colors } = useTheme();
  const layout = useSymbolLayout(viewport, selectedPosition, targetPosition, pinnedAirportIdents);
  const airspace = useAirspaceLayer(viewport, isLive);
  const runways = useRunwayLayer(viewport);

  const labels = useMemo(() => {
    const candidates = [...runways.markers, ...(airspace.markers ?? [])];
    const markers = declutterLabels(candidates, layout, { top, right, bottom, left });
    return { id: 'labels', markers };
  }, [runways.markers, airspace.markers, layout, top, right, bottom, left]);

  const symbols = useMemo(() => {
    const markers = layout.symbols.flatMap((placed) => createSymbolMarkers(placed, colors));
    return { id: 'symbols', markers };
  }, [layout, colors]);

  const airspaceShapes = useShapesOnly(airspace);
  const runwayShapes = useShapesOnly(runways);
  const selection = useSelectionLayer(selectedPosition);
  return { layers: [airspaceShapes, runwayShapes, labels, selection, symbols], layout };
}
