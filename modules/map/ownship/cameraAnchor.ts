import type { LayoutRectangle } from 'react-native';

import { toDegrees, toRadians } from '@/aviation/angles';
import { getDestination, NM_PER_DEGREE } from '@/aviation/geodesy';
import { clamp } from '@/aviation/math';
import type { MapCamera } from '@/types/mapScene';

import type { MapOrientation } from './cameraStore';

const MIN_ROSE_RADIUS = 56;
const MAX_ROSE_RADIUS = 130;
/** Leaves room for the scale and the credit below the rose. */
const ROSE_BOTTOM_MARGIN = 28;

/** The size of the map, and the part of it that no control covers, in points. */
export type MapFrame = { width: number; height: number; clearArea: LayoutRectangle };

export type Anchor = { x: number; y: number };

export function getCenterAnchor({ x, y, width, height }: LayoutRectangle): Anchor {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns `null` where `clearArea` is too small for a legible rose. */
export function getRoseRadius({ width, height }: LayoutRectangle): number | null {
  const fittingRadius = Math.min(width * 0.26, (height - ROSE_BOTTOM_MARGIN) * 0.45);
  return fittingRadius < MIN_ROSE_RADIUS ? null : Math.min(fittingRadius, MAX_ROSE_RADIUS);
}

/** In track-up the ownship is low in the view, so that most of the map lies ahead of it. */
export function getOwnshipAnchor(clearArea: LayoutRectangle, orientation: MapOrientation): Anchor {
  const center = getCenterAnchor(clearArea);
  if (orientation === 'northUp') return center;
  const roseClearance = (getRoseRadius(clearArea) ?? 0) + ROSE_BOTTOM_MARGIN;
  const bottomDistance = clamp(roseClearance, clearArea.height / 4, clearArea.height / 2);
  return { x: center.x, y: clearArea.y + clearArea.height - bottomDistance };
}

/** Moves `camera` so that the position at its centre appears at `anchor`. */
export function computeAnchoredCamera(
  camera: MapCamera,
  anchor: Anchor,
  { width, height }: { width: number; height: number }
): MapCamera {
  const right = width / 2 - anchor.x;
  const up = anchor.y - height / 2;
  const nmPerPoint =
    (360 * NM_PER_DEGREE * Math.cos(toRadians(camera.center.lat))) / (256 * 2 ** camera.zoom);
  const bearingTrueDeg = camera.headingTrueDeg + toDegrees(Math.atan2(right, up));
  const center = getDestination(camera.center, bearingTrueDeg, Math.hypot(right, up) * nmPerPoint);
  return { ...camera, center };
}
