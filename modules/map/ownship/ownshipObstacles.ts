import { toRadians } from '@/aviation/angles';
import { toScreenPoint } from '@/aviation/mercator';
import type { LatLon } from '@/types/geo';
import type { MapViewport } from '@/types/mapScene';

import { OWNSHIP_RADIUS, ROSE_BAND_WIDTH, ROSE_INDEX_HEIGHT } from './cameraAnchor';
import { createRingObstacle, type Obstacle } from '../symbols/obstacles';

export type OwnshipFootprint = {
  position: LatLon;
  directionTrueDeg: number | null;
  /** `null` while the compass rose is hidden. */
  roseRadius: number | null;
};

/** Returns the ownship, and the band and heading index of its rose. Labels may lie inside the band. */
export function getOwnshipObstacles(
  { position, directionTrueDeg, roseRadius }: OwnshipFootprint,
  viewport: MapViewport
): Obstacle[] {
  const center = toScreenPoint(position, viewport);
  const arrow = createRingObstacle(center, OWNSHIP_RADIUS);
  if (roseRadius === null) return [arrow];
  const band = createRingObstacle(center, roseRadius, roseRadius - ROSE_BAND_WIDTH);
  if (directionTrueDeg === null) return [arrow, band];

  const angleRad = toRadians(directionTrueDeg - viewport.camera.headingTrueDeg);
  const indexDistance = roseRadius + ROSE_INDEX_HEIGHT / 2;
  const indexCenter = {
    x: center.x + indexDistance * Math.sin(angleRad),
    y: center.y - indexDistance * Math.cos(angleRad),
  };
  return [arrow, band, createRingObstacle(indexCenter, ROSE_INDEX_HEIGHT / 2)];
}
