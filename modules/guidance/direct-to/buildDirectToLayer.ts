import { getDistanceNm, getGreatCirclePoints } from '@/aviation/geodesy';
import { clamp } from '@/aviation/math';
import type { ThemeColors } from '@/constants/theme';
import type { LatLon } from '@/types/geo';
import type { MapLayer } from '@/types/mapScene';

/** A segment of this length is indistinguishable from the great circle on the map. */
const SEGMENT_LENGTH_NM = 20;
const MAX_SEGMENT_COUNT = 64;

export function buildDirectToLayer(from: LatLon, target: LatLon, colors: ThemeColors): MapLayer {
  const segmentCount = Math.ceil(getDistanceNm(from, target) / SEGMENT_LENGTH_NM);
  const points = getGreatCirclePoints(from, target, clamp(segmentCount, 1, MAX_SEGMENT_COUNT));
  return {
    id: 'direct-to',
    polylines: [
      { id: 'direct-to-casing', points, color: colors.surface, width: 8 },
      { id: 'direct-to-course', points, color: colors.course, width: 5 },
    ],
  };
}
