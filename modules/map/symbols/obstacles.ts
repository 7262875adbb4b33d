import type { LayoutRectangle } from 'react-native';

import type { MapViewport, ScreenPoint } from '@/types/mapScene';

import type { ScreenBox } from './CollisionIndex';

/** With an `innerRadius` of 0 it is a disc. */
type Ring = ScreenPoint & { shape: 'ring'; innerRadius: number; outerRadius: number };

/** Something that is drawn over the map, and that labels keep clear of. */
export type Obstacle = (ScreenBox & { shape: 'box' }) | Ring;

/** A viewport, and what is drawn over the map in it. */
export type LabelView = { viewport: MapViewport; obstacles: Obstacle[] };

/** Labels are placed this far from obstacles, so that they stay clear for several fixes. */
export const LABEL_CLEARANCE_PT = 4;

export function createBoxObstacle({ x, y, width, height }: LayoutRectangle): Obstacle {
  return { shape: 'box', x: x + width / 2, y: y + height / 2, width, height };
}

export function createRingObstacle(
  { x, y }: ScreenPoint,
  outerRadius: number,
  innerRadius = 0
): Obstacle {
  return { shape: 'ring', x, y, innerRadius, outerRadius };
}

/** True if `box` is within `clearancePt` of one of `obstacles`. */
export function isObstructed(box: ScreenBox, obstacles: Obstacle[], clearancePt: number): boolean {
  const halfWidth = box.width / 2;
  const halfHeight = box.height / 2;
  return obstacles.some((obstacle) => {
    const offsetX = Math.abs(box.x - obstacle.x);
    if (obstacle.shape === 'box') {
      return (
        offsetX < halfWidth + obstacle.width / 2 + clearancePt &&
        Math.abs(box.y - obstacle.y) < halfHeight + obstacle.height / 2 + clearancePt
      );
    }
    const reach = obstacle.outerRadius + clearancePt;
    if (offsetX - halfWidth >= reach) return false;
    const offsetY = Math.abs(box.y - obstacle.y);
    const nearest = Math.hypot(Math.max(0, offsetX - halfWidth), Math.max(0, offsetY - halfHeight));
    const farthest = Math.hypot(offsetX + halfWidth, offsetY + halfHeight);
    return nearest < reach && farthest > obstacle.innerRadius - clearancePt;
  });
}
