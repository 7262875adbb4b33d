import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getViewportBounds } from '@/aviation/mercator';
import { useStorage } from '@/providers/ServicesContext';
import type { LatLon } from '@/types/geo';
import type { MapViewport } from '@/types/mapScene';

import { layoutSymbols, SYMBOL_MARGIN_PT, type SymbolLayout } from './layoutSymbols';
import { loadSymbolAt, loadSymbols } from './loadSymbols';
import { createAirportSymbol, type MapSymbol, MIN_SYMBOL_ZOOM } from './mapSymbols';
import type { LabelView } from './obstacles';
import { useMapLayers } from '../mapLayersStore';

function useSymbolAt(position: LatLon | null): MapSymbol | null {
  const { aviation } = useStorage();
  const { data } = useQuery({
    queryKey: ['mapSymbolAt', position?.lat, position?.lon],
    queryFn: () => position && loadSymbolAt(aviation, position),
    enabled: position !== null,
  });
  return data ?? null;
}

function useAirportSymbols(idents: string[]): MapSymbol[] | undefined {
  const { aviation } = useStorage();
  const { data } = useQuery({
    queryKey: ['mapAirportSymbols', idents],
    queryFn: async () => (await aviation.getAirports(idents)).map(createAirportSymbol),
    enabled: idents.length > 0,
  });
  return data;
}

/** Loads the airports and navaids around `viewport`, and declutters them for `labelView`. */
export function useSymbolLayout(
  viewport: MapViewport,
  labelView: LabelView,
  selectedPosition: LatLon | null,
  targetPosition: LatLon | null,
  pinnedAirportIdents: string[]
): SymbolLayout {
  const { aviation } = useStorage();
  const showsAirports = useMapLayers((state) => state.showsAirports);
  const showsNavaids = useMapLayers((state) => state.showsNavaids);
  const selected = useSymbolAt(selectedPosition);
  const target = useSymbolAt(targetPosition);
  const pinnedAirports = useAirportSymbols(pinnedAirportIdents);
  const bounds = useMemo(() => getViewportBounds(viewport, SYMBOL_MARGIN_PT), [viewport]);
  const { data: symbols } = useQuery({
    queryKey: ['mapSymbols', bounds],
    queryFn: () => loadSymbols(aviation, bounds),
    enabled: viewport.camera.zoom >= MIN_SYMBOL_ZOOM,
    placeholderData: keepPreviousData,
  });

  return useMemo(() => {
    const pinned = [selected, target, ...(pinnedAirports ?? [])].filter(
      (symbol) => symbol !== null
    );
    const others = (symbols ?? []).filter(({ waypoint }) =>
      waypoint.kind === 'airport' ? showsAirports : showsNavaids
    );
    return layoutSymbols({ pinned, others, selectedId: selected?.id ?? null }, labelView);
  }, [symbols, selected, target, pinnedAirports, showsAirports, showsNavaids, labelView]);
}
