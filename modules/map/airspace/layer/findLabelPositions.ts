import { containsPosition, unwrapLongitude } from '@/aviation/airspace/rings';
import { isWithinBounds } from '@/aviation/geodesy';
import { interpolate } from '@/aviation/math';
import type { GeoBounds, LatLon } from '@/types/geo';
import type { ScreenPoint } from '@/types/mapScene';

import type { AirspaceShapes } from './createShapeBuilder';
import { fromWorldPoint, getInwardNormal, toWorldPoint } from './outline';

const SPACING_PT = 70;
const MAX_EDGE_POSITION_COUNT = 10;
/** The band's width and a gap. */
const EDGE_CLEARANCE_PT = 8;
/** For sectors too narrow to hold the whole label. */
const NARROW_INSET_PT = 20;

type EdgePoint = { point: ScreenPoint; normal: ScreenPoint };

/** Steps along the whole outline, so that the points do not depend on `view`. */
function findVisibleEdgePoints(shapes: AirspaceShapes, view: GeoBounds): EdgePoint[] {
  const { outline, zoomLevel, airspace } = shapes;
  const west = unwrapLongitude(view.west, (airspace.bounds.west + airspace.bounds.east) / 2);
  const min = toWorldPoint({ lat: view.north, lon: west }, zoomLevel);
  const max = toWorldPoint({ lat: view.south, lon: unwrapLongitude(view.east, west) }, zoomLevel);

  const edgePoints: EdgePoint[] = [];
  let offsetPt = SPACING_PT / 2;
  for (let index = 1; index < outline.length; index++) {
    const from = outline[index - 1];
    const to = outline[index];
    const lengthPt = Math.hypot(to.x - from.x, to.y - from.y);
    for (; offsetPt < lengthPt; offsetPt += SPACING_PT) {
      const x = interpolate(from.x, to.x, offsetPt / lengthPt);
      const y = interpolate(from.y, to.y, offsetPt / lengthPt);
      if (x >= min.x && x <= max.x && y >= min.y && y <= max.y) {
        edgePoints.push({ point: { x, y }, normal: getInwardNormal(from, to) });
      }
    }
    offsetPt -= lengthPt;
  }
  const stride = Math.ceil(edgePoints.length / MAX_EDGE_POSITION_COUNT);
  return edgePoints.filter((_, index) => index % stride === 0);
}

/**
 * Returns positions for a label, best first. They lie just inside the airspace's own edge, since
 * its middle is often shared with the airspaces above and below.
 */
export function findLabelPositions(
  shapes: AirspaceShapes,
  labelWidth: number,
  view: GeoBounds
): LatLon[] {
  const { airspace, zoomLevel } = shapes;
  const { south, west, north, east } = airspace.bounds;
  const moveInwards = ({ point, normal }: EdgePoint, insetPt: number): LatLon =>
    fromWorldPoint({ x: point.x + normal.x * insetPt, y: point.y + normal.y * insetPt }, zoomLevel);
  const isInside = (position: LatLon): boolean => containsPosition(airspace, position);

  const edgePoints = findVisibleEdgePoints(shapes, view);
  const fullInsetPt = labelWidth / 2 + EDGE_CLEARANCE_PT;
  const positions: LatLon[] = [];
  const narrowPositions: LatLon[] = [];
  for (const edgePoint of edgePoints) {
    if (isInside(moveInwards(edgePoint, fullInsetPt + NARROW_INSET_PT))) {
      positions.push(moveInwards(edgePoint, fullInsetPt));
    } else if (isInside(moveInwards(edgePoint, NARROW_INSET_PT * 1.5))) {
      narrowPositions.push(moveInwards(edgePoint, NARROW_INSET_PT));
    }
  }
  const center = { lat: (south + north) / 2, lon: unwrapLongitude((west + east) / 2, 0) };
  return [...positions, center, ...narrowPositions].filter(
    (position) => isWithinBounds(position, view) && isInside(position)
  );
}
