import type { LayoutRectangle } from 'react-native';

import { clamp } from '@/aviation/math';
import type { EdgeInsets, ScreenPoint, ViewSize } from '@/types/mapScene';

import type { MapOrientation } from './cameraStore';

/** Encloses the ownship's arrow in every direction. */
export const OWNSHIP_RADIUS = 21;
/** The width of the rose's ticks and numerals. */
export const ROSE_BAND_WIDTH = 20;
/** The space outside the rose that the heading index occupies. */
export const ROSE_INDEX_HEIGHT = 12;

/** A smaller rose is hard to read, and the round buttons then wrap and would cover it. */
const MIN_ROSE_RADIUS = 72;
const MAX_ROSE_RADIUS = 130;
/** Leaves room for the scale and the credit below the rose. */
const ROSE_BOTTOM_MARGIN = 28;

/** The size of the map and the layout of the controls over it, in points. */
export type MapFrame = ViewSize & {
  /** Between the banners and the bars or the panel. */
  clearArea: LayoutRectangle;
  coveredAreas: LayoutRectangle[];
};

export function getCoveredInsets({ width, height, clearArea }: MapFrame): EdgeInsets {
  return {
    top: clearArea.y,
    right: width - clearArea.x - clearArea.width,
    bottom: height - clearArea.y - clearArea.height,
    left: clearArea.x,
  };
}

export function getCenterAnchor({ x, y, width, height }: LayoutRectangle): ScreenPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns `null` where `clearArea` is too small for a legible rose. */
export function getRoseRadius({ width, height }: LayoutRectangle): number | null {
  const fittingRadius = Math.min(width * 0.26, (height - ROSE_BOTTOM_MARGIN) * 0.45);
  return fittingRadius < MIN_ROSE_RADIUS ? null : Math.min(fittingRadius, MAX_ROSE_RADIUS);
}

/** In track-up the ownship is low in the view, so that most of the map lies ahead of it. */
export function getOwnshipAnchor(
  clearArea: LayoutRectangle,
  orientation: MapOrientation
): ScreenPoint {
  const center = getCenterAnchor(clearArea);
  if (orientation === 'northUp') return center;
  const roseClearance = (getRoseRadius(clearArea) ?? OWNSHIP_RADIUS) + ROSE_BOTTOM_MARGIN;
  const bottomDistance = clamp(roseClearance, clearArea.height / 4, clearArea.height / 2);
  return { x: center.x, y: clearArea.y + clearArea.height - bottomDistance };
}
