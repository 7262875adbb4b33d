import type { MapViewport, ScreenPoint } from '@/types/mapScene';

import type { CollisionIndex, ScreenBox } from './CollisionIndex';
import { estimateTextWidth } from './estimateTextWidth';
import { isObstructed, LABEL_CLEARANCE_PT, type LabelView } from './obstacles';

export const LABEL_FONT_SIZE = 12;

const LABEL_HEIGHT = 14;
const LABEL_GAP_PT = 2.5;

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

function isInView({ x, y, width, height }: ScreenBox, viewport: MapViewport): boolean {
  return (
    Math.abs(x - viewport.width / 2) <= (viewport.width - width) / 2 &&
    Math.abs(y - viewport.height / 2) <= (viewport.height - height) / 2
  );
}

/** Returns the first free position around `symbolBox`, which it adds to `index`. */
export function placeLabel(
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
  // A label that is in view without its symbol would seem to belong to another symbol.
  const isSymbolInView = isInView({ ...symbolBox, width: 0, height: 0 }, viewport);
  const isPreferred = (box: ScreenBox): boolean => isInView(box, viewport) === isSymbolInView;
  const adjacentBox =
    adjacentBoxes.find((box) => isPreferred(box) && tryPlace(box)) ??
    adjacentBoxes.find((box) => !isPreferred(box) && tryPlace(box));
  if (adjacentBox || adjacentBoxes.every(isClear)) return adjacentBox ?? null;
  const detourBoxes = DETOUR_DISTANCES_PT.flatMap((distancePt) =>
    DETOUR_DIRECTIONS.map((direction) => createBox(direction, distancePt))
  );
  return detourBoxes.find((box) => isInView(box, viewport) && tryPlace(box)) ?? null;
}
