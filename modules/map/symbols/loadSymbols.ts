import { getBoundsAround, getDistanceNm } from '@/aviation/geodesy';
import type { AviationRepository } from '@/services/aviation-data/AviationRepository';
import type { GeoBounds, LatLon } from '@/types/geo';

import { createAirportSymbol, createNavaidSymbol, type MapSymbol } from './mapSymbols';

const MAX_AIRPORT_ROW_COUNT = 250;
const MAX_NAVAID_ROW_COUNT = 80;
const SAME_POSITION_RADIUS_NM = 0.01;

export async function loadSymbols(
  aviation: AviationRepository,
  bounds: GeoBounds
): Promise<MapSymbol[]> {
  const [airports, navaids] = await Promise.all([
    aviation.findAirportsInBounds(bounds, MAX_AIRPORT_ROW_COUNT),
    aviation.findNavaidsInBounds(bounds, MAX_NAVAID_ROW_COUNT),
  ]);
  return [...airports.map(createAirportSymbol), ...navaids.map(createNavaidSymbol)];
}

export async function loadSymbolAt(
  aviation: AviationRepository,
  position: LatLon
): Promise<MapSymbol | null> {
  const symbols = await loadSymbols(aviation, getBoundsAround(position, SAME_POSITION_RADIUS_NM));
  const getDistance = (symbol: MapSymbol): number => getDistanceNm(position, symbol.position);
  return symbols.sort((first, second) => getDistance(first) - getDistance(second)).at(0) ?? null;
}
