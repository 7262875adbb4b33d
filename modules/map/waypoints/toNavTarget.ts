import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';
import type { NavTarget } from '@/types/navigation';

/** Whatever has an info panel. */
export type MapSelection = Waypoint | { kind: 'point'; position: LatLon };

export function toNavTarget(selection: MapSelection): NavTarget {
  switch (selection.kind) {
    case 'airport': {
      const { lat, lon, ident, name, elevFt } = selection.airport;
      return { kind: 'airport', lat, lon, ident, name, elevFt };
    }
    case 'navaid': {
      const { lat, lon, ident, name } = selection.navaid;
      return { kind: 'navaid', lat, lon, ident, name, elevFt: null };
    }
    case 'point': {
      const { lat, lon } = selection.position;
      return { kind: 'point', lat, lon, ident: null, name: null, elevFt: null };
    }
  }
}
