import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getBoundsAround, getDistanceNm } from '@/aviation/geodesy';
import { getViewportBounds } from '@/aviation/mercator';
import { useStorage } from '@/providers/ServicesContext';
import type { AviationRepository } from '@/services/aviation-data/AviationRepository';
import type { GeoBounds, LatLon } from '@/types/geo';
import type { MapViewport } from '@/types/mapScene';

import { layoutSymbols, SYMBOL_MARGIN_PT, type SymbolLayout } from './layoutSymbols';
import {
  createAirportSymbol,
  createNavaidSymbol,
  type MapSymbol,
  MIN_SYMBOL_ZOOM,
} from './mapSymbols';
import { useMapLayers } from '../mapLayersStore';

const MAX_AIRPORT_ROW_COUNT = 250;
const MAX_NAVAID_ROW_COUNT = 80;
const SAME_POSITION_RADIUS_NM = 0.01;

async function loadSymbols(aviation: AviationRepository, bounds: GeoBounds): Promise<MapSymbol[]> {
  const [airports, navaids] = await Promise.all([
    aviation.findAirportsInBounds(bounds, MAX_AIRPORT_ROW_COUNT),
    aviation.findNavaidsInBounds(bounds, MAX_NAVAID_ROW_COUNT),
  ]);
  return [...airports.map(createAirportSymbol), ...navaids.map(createNavaidSymbol)];
}

async function loadSymbolAt(
  aviation: AviationRepository,
  position: LatLon
): Promise<MapSymbol | null> {
  const symbols = await loadSymbols(aviation, getBoundsAround(position, SAME_POSITION_RADIUS_NM));
  const getDistance = (symbol: MapSymbol): number => getDistanceNm(position, symbol.position);
  return symbols.sort((first, second) => getDistance(first) - getDistance(second)).at(0) ?? null;
}

function useSymbolAt(position: LatLon | null): MapSymbol | null {
  const { aviation } = useStorage();
  const { data } = useQuery({
    queryKey: ['mapSymbolAt', position?.lat, position?.lon],
    queryFn: () => position && loadSymbolAt(aviation, position),
    enabled: position !== null,
  });
  return data ?? null;
}

/** Loads and declutters the airports and navaids around `viewport`. */
export function useSymbolLayout(
  viewport: MapViewport,
  selectedPosition: LatLon | null,
  targetPosition: LatLon | null
): SymbolLayout {
  const { aviation } = useStorage();
  const showsAirports = useMapLayers((state) => state.showsAirports);
  const showsNavaids = useMapLayers((state) => state.showsNavaids);
  const selected = useSymbolAt(selectedPosition);
  const target = useSymbolAt(targetPosition);
  const bounds = useMemo(() => getViewportBounds(viewport, SYMBOL_MARGIN_PT), [viewport]);
  const { data: symbols } = useQuery({
    queryKey: ['mapSymbols', bounds],
    queryFn: () => loadSymbols(aviation, bounds),
    enabled: viewport.camera.zoom >= MIN_SYMBOL_ZOOM,
    placeholderData: keepPreviousData,
  });

  return useMemo(() => {
    const pinned = [selected, target].filter((symbol) => symbol !== null);
    const others = (symbols ?? []).filter(({ waypoint }) =>
      waypoint.kind === 'airport' ? showsAirports : showsNavaids
    );
    return layoutSymbols({ pinned, others, selectedId: selected?.id ?? null }, viewport);
  }, [symbols, selected, target, showsAirports, showsNavaids, viewport]);
}
