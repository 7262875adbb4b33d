import { useState } from 'react';

import { getAngleDifference } from '@/aviation/angles';
import { getPointOffset } from '@/aviation/mercator';
import type { MapViewport } from '@/types/mapScene';

export const MAX_DRIFT_PT = 48;
const MAX_ZOOM_DRIFT = 0.1;
const MAX_HEADING_DRIFT_DEG = 10;

export function hasDrifted(settled: MapViewport, current: MapViewport): boolean {
  const from = settled.camera;
  const to = current.camera;
  const { x, y } = getPointOffset(from.center, to.center, to.zoom);
  return (
    settled.width !== current.width ||
    settled.height !== current.height ||
    Math.hypot(x, y) >= MAX_DRIFT_PT ||
    Math.abs(to.zoom - from.zoom) >= MAX_ZOOM_DRIFT ||
    Math.abs(getAngleDifference(from.headingTrueDeg, to.headingTrueDeg)) >= MAX_HEADING_DRIFT_DEG
  );
}

/** Keeps one viewport object until `viewport` has moved, zoomed or turned enough to need new content. */
export function useSettledViewport(viewport: MapViewport): MapViewport {
  const [settled, setSettled] = useState(viewport);
  if (!hasDrifted(settled, viewport)) return settled;
  setSettled(viewport);
  return viewport;
}
