import { useMemo, useState } from 'react';

import { useTheme } from '@/providers/ThemeContext';
import type { LatLon } from '@/types/geo';
import type { EdgeInsets, MapLayer, MapMarker } from '@/types/mapScene';

import { useAirspaceLayer } from './airspace/useAirspaceLayer';
import { declutterLabels } from './symbols/declutterLabels';
import type { SymbolLayout } from './symbols/layoutSymbols';
import type { LabelView } from './symbols/obstacles';
import { areLabelsStale, listPlacedLabels } from './symbols/placedLabels';
import { createSelectionMarker, createSymbolMarkers } from './symbols/symbolMarkers';
import { useRunwayLayer } from './symbols/useRunwayLayer';
import { useSymbolLayout } from './symbols/useSymbolLayout';
import { useSettledViewport } from './useSettledViewport';

type Options = {
  /** Changes with every fix. */
  view: LabelView;
  /** The caller's label candidates, which take precedence. */
  labels: MapMarker[];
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
  const { view, insets, isLive, selectedPosition, targetPosition, pinnedAirportIdents } = options;
  const { top, right, bottom, left } = insets;
  const { colors } = useTheme();
  const viewport = useSettledViewport(view.viewport);
  const [labelView, setLabelView] = useState(view);
  const layout = useSymbolLayout(
    viewport,
    labelView,
    selectedPosition,
    targetPosition,
    pinnedAirportIdents
  );
  const airspace = useAirspaceLayer(viewport, isLive);
  const runways = useRunwayLayer(viewport);

  const labels = useMemo(() => {
    const candidates = [...options.labels, ...runways.markers, ...(airspace.markers ?? [])];
    const markers = declutterLabels(candidates, layout, { top, right, bottom, left });
    return { id: 'labels', markers };
  }, [options.labels, runways.markers, airspace.markers, layout, top, right, bottom, left]);

  // Labels move with the map and obstacles do not, so each fix checks that they are still apart.
  const placedLabels = useMemo(() => listPlacedLabels(layout, labels.markers), [layout, labels]);
  if (areLabelsStale(placedLabels, labelView, view)) setLabelView(view);

  const symbols = useMemo(() => {
    const markers = layout.symbols.flatMap((placed) => createSymbolMarkers(placed, colors));
    return { id: 'symbols', markers };
  }, [layout, colors]);

  const airspaceShapes = useShapesOnly(airspace);
  const runwayShapes = useShapesOnly(runways);
  const selection = useSelectionLayer(selectedPosition);
  return { layers: [airspaceShapes, runwayShapes, labels, selection, symbols], layout };
}
