import { toScreenPoint } from '@/aviation/mercator';
import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { MapViewport, ScreenPoint } from '@/types/mapScene';

import { areBoxesOverlapping, createCollisionIndex, type ScreenBox } from './CollisionIndex';
import type { MapSymbol } from './mapSymbols';
import { isObstructed, type LabelView } from './obstacles';
import { placeLabel } from './placeLabel';

/** Each symbol is up to two native markers, and a few hundred markers make the map stutter. */
export const MAX_SYMBOL_COUNT = 50;

/** Symbols are laid out this far beyond the view, so that they are in place as it moves. */
export const SYMBOL_MARGIN_PT = 80;

export const SELECTION_RING_SIZE = 46;

const SYMBOL_BOX_SIZE = 25;
const PRESS_RADIUS_PT = 26;

/** Below this zoom the map is an overview, in which symbols keep further apart. */
const DETAIL_MIN_ZOOM = 9.5;
const OVERVIEW_SPACING_PT = 46;

export type PlacedSymbol = {
  symbol: MapSymbol;
  box: ScreenBox;
  /** `null` when the symbol is under a control, or no side of it has room. */
  labelBox: ScreenBox | null;
};

export type SymbolLayout = LabelView & { symbols: PlacedSymbol[] };

export type SymbolCandidates = {
  /** Shown at every zoom, before all others. */
  pinned: MapSymbol[];
  others: MapSymbol[];
  /** The id of the symbol inside the selection ring. */
  selectedId: string | null;
};

function isNearView({ x, y }: ScreenPoint, { width, height }: MapViewport): boolean {
  return (
    Math.abs(x - width / 2) <= width / 2 + SYMBOL_MARGIN_PT &&
    Math.abs(y - height / 2) <= height / 2 + SYMBOL_MARGIN_PT
  );
}

/** Places all symbols before any label, so that a label never hides an airfield. */
export function layoutSymbols(
  { pinned, others, selectedId }: SymbolCandidates,
  view: LabelView
): SymbolLayout {
  const { viewport, obstacles } = view;
  const { zoom } = viewport.camera;
  const ranked = others
    .filter(({ minZoom }) => zoom >= minZoom)
    .sort((first, second) => first.minZoom - second.minZoom);
  const minSpacing = zoom < DETAIL_MIN_ZOOM ? OVERVIEW_SPACING_PT : 0;
  const spacingIndex = createCollisionIndex();
  const placed: Omit<PlacedSymbol, 'labelBox'>[] = [];

  for (const symbol of [...pinned, ...ranked]) {
    if (placed.length === MAX_SYMBOL_COUNT) break;
    const point = toScreenPoint(symbol.position, viewport);
    const size = symbol.id === selectedId ? SELECTION_RING_SIZE : SYMBOL_BOX_SIZE;
    const spacing = Math.max(size, minSpacing);
    const spacingBox = { ...point, width: spacing, height: spacing };
    if (isNearView(point, viewport) && spacingIndex.tryInsert(spacingBox)) {
      placed.push({ symbol, box: { ...point, width: size, height: size } });
    }
  }

  const labelIndex = createCollisionIndex(placed.map(({ box }) => box));
  const controls = obstacles.filter(({ shape }) => shape === 'box');
  const symbols = placed.map(({ symbol, box }) => {
    const isHidden = isObstructed({ ...box, width: 0, height: 0 }, controls, 0);
    const labelBox = isHidden ? null : placeLabel(symbol.label, box, labelIndex, view);
    return { symbol, box, labelBox };
  });
  return { viewport, obstacles, symbols };
}

export function getOccupiedBoxes({ symbols }: SymbolLayout): ScreenBox[] {
  return symbols.flatMap(({ box, labelBox }) => (labelBox ? [box, labelBox] : [box]));
}

/** Returns the waypoint whose label is at `position`, or else the nearest within a thumb's reach. */
export function findWaypointAt(position: LatLon, layout: SymbolLayout): Waypoint | null {
  const press = { ...toScreenPoint(position, layout.viewport), width: 0, height: 0 };
  const getDistance = ({ box }: PlacedSymbol): number =>
    Math.hypot(box.x - press.x, box.y - press.y);
  const labelled = layout.symbols.find(
    ({ labelBox }) => labelBox && areBoxesOverlapping(labelBox, press)
  );
  const nearest = layout.symbols
    .filter((placed) => getDistance(placed) <= PRESS_RADIUS_PT)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .at(0);
  return (labelled ?? nearest)?.symbol.waypoint ?? null;
}
