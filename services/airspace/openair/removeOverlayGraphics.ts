import { getDistanceNm } from '@/aviation/geodesy';
import type { AirspaceDefinition } from '@/types/airspace';

import type { ReadResult } from '../createAirspaces';

const MAX_GRAPHIC_DIAGONAL_NM = 4;
const MIN_GRAPHIC_COUNT = 20;

function isSmall({ bounds: { south, west, north, east } }: AirspaceDefinition): boolean {
  const diagonalNm = getDistanceNm({ lat: south, lon: west }, { lat: north, lon: east });
  return diagonalNm < MAX_GRAPHIC_DIAGONAL_NM;
}

/**
 * Files for glider computers draw the digits of height labels as tiny class B polygons. Real class
 * B has a few small sectors too, so they are removed only where they are the majority.
 */
export function removeOverlayGraphics(result: ReadResult): ReadResult {
  const classBAirspaces = result.airspaces.filter(({ icaoClass }) => icaoClass === 'B');
  const graphics = new Set(classBAirspaces.filter(isSmall));
  if (graphics.size < Math.max(MIN_GRAPHIC_COUNT, classBAirspaces.length / 2)) return result;

  const detail = `One of ${graphics.size} class B polygons under ${MAX_GRAPHIC_DIAGONAL_NM} NM across, which draw labels.`;
  return {
    airspaces: result.airspaces.filter((airspace) => !graphics.has(airspace)),
    skippedRecords: result.skippedRecords.concat(
      [...graphics].map(({ name }) => ({ name, reason: 'overlayGraphic', detail }))
    ),
  };
}
