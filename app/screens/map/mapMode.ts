import { type MapSelection, toNavTarget } from '@/modules/map/waypoints/toNavTarget';
import type { RowAction } from '@/modules/map/waypoints/WaypointRow';
import type { LatLon } from '@/types/geo';

/** Selects the overlays of the map. */
export type MapMode =
  | { kind: 'flight' }
  | { kind: 'search'; rowAction: RowAction }
  | { kind: 'nearest' }
  | { kind: 'layers' }
  | { kind: 'airspace'; position: LatLon }
  | MapSelection;

export const FLIGHT_MODE: MapMode = { kind: 'flight' };
export const NEAREST_MODE: MapMode = { kind: 'nearest' };
export const DIRECT_TO_SEARCH_MODE: MapMode = { kind: 'search', rowAction: 'directTo' };

export function getSelectedPosition(mode: MapMode): LatLon | null {
  switch (mode.kind) {
    case 'airport':
    case 'navaid':
    case 'point':
      return toNavTarget(mode);
    case 'airspace':
      return mode.position;
    default:
      return null;
  }
}
