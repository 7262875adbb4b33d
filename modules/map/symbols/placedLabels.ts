import { toScreenPoint } from '@/aviation/mercator';
import type { LatLon } from '@/types/geo';
import type { MapMarker, MapViewport, ScreenPoint, ViewSize } from '@/types/mapScene';

import type { SymbolLayout } from './layoutSymbols';
import { isObstructed, type LabelView, type Obstacle } from './obstacles';
import { hasDrifted, MAX_DRIFT_PT } from '../useSettledViewport';

/** An upright label whose centre is `offset` points from `position`. */
export type PlacedLabel = ViewSize & { position: LatLon; offset: ScreenPoint };

const NO_OFFSET: ScreenPoint = { x: 0, y: 0 };

export function listPlacedLabels(layout: SymbolLayout, markers: MapMarker[]): PlacedLabel[] {
  const symbolLabels = layout.symbols.flatMap(({ symbol, box, labelBox }) => {
    if (!labelBox) return [];
    const offset = { x: labelBox.x - box.x, y: labelBox.y - box.y };
    return { position: symbol.position, offset, width: labelBox.width, height: labelBox.height };
  });
  return [...symbolLabels, ...markers.map((marker) => ({ ...marker, offset: NO_OFFSET }))];
}

function haveObstaclesChanged(previous: Obstacle[], current: Obstacle[]): boolean {
  return (
    previous.length !== current.length ||
    previous.some(
      ({ x, y }, index) => Math.hypot(x - current[index].x, y - current[index].y) >= MAX_DRIFT_PT
    )
  );
}

function isCovered(label: PlacedLabel, viewport: MapViewport, obstacles: Obstacle[]): boolean {
  const { position, offset, width, height } = label;
  const { x, y } = toScreenPoint(position, viewport);
  return isObstructed({ x: x + offset.x, y: y + offset.y, width, height }, obstacles, 0);
}

/** True if `labels`, which were placed for `placedView`, must be placed again for `currentView`. */
export function areLabelsStale(
  labels: PlacedLabel[],
  placedView: LabelView,
  currentView: LabelView
): boolean {
  const { viewport, obstacles } = currentView;
  return (
    hasDrifted(placedView.viewport, viewport) ||
    haveObstaclesChanged(placedView.obstacles, obstacles) ||
    labels.some((label) => isCovered(label, viewport, obstacles))
  );
}
