import type { ScreenPoint, ViewSize } from '@/types/mapScene';

/** A rectangle on the screen; `x` and `y` are its centre. */
export type ScreenBox = ScreenPoint & ViewSize;

const MIN_GAP_PT = 2;

export function areBoxesOverlapping(first: ScreenBox, second: ScreenBox): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + MIN_GAP_PT &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + MIN_GAP_PT
  );
}

export type CollisionIndex = {
  /** Adds `box` unless it overlaps an earlier one, and returns whether it was added. */
  tryInsert(box: ScreenBox): boolean;
};

export function createCollisionIndex(occupiedBoxes: ScreenBox[] = []): CollisionIndex {
  const boxes = [...occupiedBoxes];
  return {
    tryInsert(box) {
      if (boxes.some((other) => areBoxesOverlapping(box, other))) return false;
      boxes.push(box);
      return true;
    },
  };
}
