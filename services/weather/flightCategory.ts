import { METERS_PER_STATUTE_MILE } from '@/aviation/units';

import type { CloudLayer, Conditions, Visibility } from './Conditions';

const WORST_FIRST = ['LIFR', 'IFR', 'MVFR', 'VFR'] as const;
export type FlightCategory = (typeof WORST_FIRST)[number];

export function isCeiling({ cover }: CloudLayer): boolean {
  return cover === 'BKN' || cover === 'OVC' || cover === 'VV';
}

/** An unknown category hides VFR, but not a worse one: the unknown part cannot improve it. */
export function getWorstCategory(categories: (FlightCategory | null)[]): FlightCategory | null {
  const worst = WORST_FIRST.find((category) => categories.includes(category)) ?? null;
  return worst === 'VFR' && categories.includes(null) ? null : worst;
}

function getLayerCategory(layer: CloudLayer): FlightCategory | null {
  if (!isCeiling(layer)) return 'VFR';
  if (layer.baseFt === null) return null;
  if (layer.baseFt < 500) return 'LIFR';
  if (layer.baseFt < 1000) return 'IFR';
  return layer.baseFt <= 3000 ? 'MVFR' : 'VFR';
}

function getVisibilityCategory({ distanceM }: Visibility): FlightCategory {
  if (distanceM < METERS_PER_STATUTE_MILE) return 'LIFR';
  if (distanceM < 3 * METERS_PER_STATUTE_MILE) return 'IFR';
  return distanceM <= 5 * METERS_PER_STATUTE_MILE ? 'MVFR' : 'VFR';
}

/** The FAA's categories. Missing visibility or cloud never gives VFR. */
export function getFlightCategory({ visibility, clouds }: Conditions): FlightCategory | null {
  const cloudCategories = clouds?.map(getLayerCategory) ?? [null];
  return getWorstCategory([visibility && getVisibilityCategory(visibility), ...cloudCategories]);
}
