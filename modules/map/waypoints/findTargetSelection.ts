import { getBoundsAround } from '@/aviation/geodesy';
import type { AviationRepository } from '@/services/aviation-data/AviationRepository';
import type { NavTarget } from '@/types/navigation';

import type { MapSelection } from './toNavTarget';

const NAVAID_SEARCH_RADIUS_NM = 0.1;
const MAX_COLOCATED_NAVAID_COUNT = 5;

/** A target that the database no longer holds is returned as a point. */
export async function findTargetSelection(
  aviation: AviationRepository,
  target: NavTarget
): Promise<MapSelection> {
  if (target.kind === 'airport' && target.ident !== null) {
    const airport = await aviation.getAirport(target.ident);
    if (airport) return { kind: 'airport', airport };
  }
  if (target.kind === 'navaid') {
    const bounds = getBoundsAround(target, NAVAID_SEARCH_RADIUS_NM);
    const navaids = await aviation.findNavaidsInBounds(bounds, MAX_COLOCATED_NAVAID_COUNT);
    const navaid = navaids.find(({ ident }) => ident === target.ident);
    if (navaid) return { kind: 'navaid', navaid };
  }
  return { kind: 'point', position: target };
}
