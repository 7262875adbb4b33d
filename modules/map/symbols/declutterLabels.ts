import { toScreenPoint } from '@/aviation/mercator';
import type { EdgeInsets, MapMarker } from '@/types/mapScene';

import { createCollisionIndex } from './CollisionIndex';
import { getOccupiedBoxes, type SymbolLayout } from './layoutSymbols';
import { isObstructed, LABEL_CLEARANCE_PT } from './obstacles';

export const MAX_LABEL_COUNT = 14;

/**
 * Keeps the `candidates` that are wholly in view and clear of the symbols, the obstacles and each
 * other. Candidates that share an id are alternative positions, of which the first that fits is kept.
 */
export function declutterLabels(
  candidates: MapMarker[],
  layout: SymbolLayout,
  insets: EdgeInsets
): MapMarker[] {
  const { viewport, obstacles } = layout;
  const index = createCollisionIndex(getOccupiedBoxes(layout));
  const labels = new Map<string, MapMarker>();
  for (const candidate of candidates) {
    if (labels.size === MAX_LABEL_COUNT) break;
    if (labels.has(candidate.id)) continue;
    const { x, y } = toScreenPoint(candidate.position, viewport);
    const { width, height } = candidate;
    const isInView =
      x - width / 2 >= insets.left &&
      x + width / 2 <= viewport.width - insets.right &&
      y - height / 2 >= insets.top &&
      y + height / 2 <= viewport.height - insets.bottom;
    const box = { x, y, width, height };
    if (isInView && !isObstructed(box, obstacles, LABEL_CLEARANCE_PT) && index.tryInsert(box)) {
      labels.set(candidate.id, candidate);
    }
  }
  return [...labels.values()];
}
