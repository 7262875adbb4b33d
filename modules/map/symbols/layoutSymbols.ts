import { toScreenPoint } from '@/aviation/mercator';
import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { MapViewport, ScreenPoint } from '@/types/mapScene';

import {
  areBoxesOverlapping,
  type CollisionIndex,
  createCollisionIndex,
  type ScreenBox,
} from './CollisionIndex';
import { estimateTextWidth } from './estimateTextWidth';
import type { MapSymbol } from './mapSymbols';
import { isObstructed, LABEL_CLEARANCE_PT, type Obstacle } from './obstacles';

/** Each symbol is up to two native markers, and a few hundred markers make the map stutter. */
export const MAX_SYMBOL_COUNT = 50;

/** Symbols are laid out this far beyond the view, so that they are in place as it moves. */
export const SYMBOL_MARGIN_PT = 80;

export const LABEL_FONT_SIZE = 12;
export const SELECTION_RING_SIZE = 46;

const LABEL_HEIGHT = 14;
const LABEL_GAP_PT = 2.5;
const SYMBOL_BOX_SIZE = 25;
const PRESS_RADIUS_PT = 26;

/** Below this zoom the map is an overview, in which symbols keep further apart. */
const DETAIL_MIN_ZOOM = 9.5;
const OVERVIEW_SPACING_PT = 46;

/** Below, above, right and left of the symbol. */
const LABEL_DIRECTIONS: ScreenPoint[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];

/** Tried only around an obstacle: further out, and at the corners too. */
const DETOUR_DISTANCES_PT = [0, 8, 16, 24, 32];
const DETOUR_DIRECTIONS: ScreenPoint[] = [
  ...LABEL_DIRECTIONS,
  ...[-1, 1].flatMap((x) =>
    [-1, 1].flatMap((y) => [
      { x: x / 3, y },
      { x: (2 * x) / 3, y },
      { x, y: y / 2 },
    ])
  ),
];

/** A viewport, and what is drawn over the map in it. */
export type LabelView = { viewport: MapViewport; obstacles: Obstacle[] };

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

function isInView({ x, y, width, height }: ScreenBox, viewport: MapViewport): boolean {
  return (
    Math.abs(x - viewport.width / 2) <= (viewport.width - width) / 2 &&
    Math.abs(y - viewport.height / 2) <= (viewport.height - height) / 2
  );
}

function placeLabel(
  text: string,
  symbolBox: ScreenBox,
  index: CollisionIndex,
  { viewport, obstacles }: LabelView
): ScreenBox | null {
  const width = estimateTextWidth(text, LABEL_FONT_SIZE);
  const isClear = (box: ScreenBox): boolean => !isObstructed(box, obstacles, LABEL_CLEARANCE_PT);
  const createBox = ({ x, y }: ScreenPoint, distancePt: number): ScreenBox => ({
    x: symbolBox.x + x * ((symbolBox.width + width) / 2 + LABEL_GAP_PT + distancePt),
    y: symbolBox.y + y * ((symbolBox.height + LABEL_HEIGHT) / 2 + LABEL_GAP_PT + distancePt),
    width,
    height: LABEL_HEIGHT,
  });
  const tryPlace = (box: ScreenBox): boolean => isClear(box) && index.tryInsert(box);

  const adjacentBoxes = LABEL_DIRECTIONS.map((direction) => createBox(direction, 0));
  const adjacentBox =
    adjacentBoxes.find((box) => isInView(box, viewport) && tryPlace(box)) ??
    adjacentBoxes.find((box) => !isInView(box, viewport) && tryPlace(box));
  if (adjacentBox || adjacentBoxes.every(isClear)) return adjacentBox ?? null;
  const detourBoxes = DETOUR_DISTANCES_PT.flatMap((distancePt) =>
    DETOUR_DIRECTIONS.map((direction) => createBox(direction, distancePt))
  );
  return detourBoxes.find(tryPlace) ?? null;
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
  // A label whose symbol is under a control would seem to belong to another symbol.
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
