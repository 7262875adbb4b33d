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

function getCeilingCategory(baseFt: number | null): FlightCategory | null {
  if (baseFt === null) return null;
  if (baseFt < 500) return 'LIFR';
  if (baseFt < 1000) return 'IFR';
  return baseFt <= 3000 ? 'MVFR' : 'VFR';
}

/** A layer of unknown cover may or may not be a ceiling. */
function getLayerCategory(layer: CloudLayer): FlightCategory | null {
  const category = getCeilingCategory(layer.baseFt);
  if (layer.cover === null) return category === 'VFR' ? category : null;
  return isCeiling(layer) ? category : 'VFR';
}

/** `///CB` beside measured layers only says that convective cloud is near. */
export function listMeasuredLayers(clouds: CloudLayer[]): CloudLayer[] {
  const measured = clouds.filter(({ cover, baseFt }) => cover !== null || baseFt !== null);
  return measured.length > 0 ? measured : clouds;
}

function getVisibilityCategory({ distanceM }: Visibility): FlightCategory {
  if (distanceM < METERS_PER_STATUTE_MILE) return 'LIFR';
  if (distanceM < 3 * METERS_PER_STATUTE_MILE) return 'IFR';
  return distanceM <= 5 * METERS_PER_STATUTE_MILE ? 'MVFR' : 'VFR';
}

/** The FAA's categories. Missing visibility or cloud never gives VFR. */
export function getFlightCategory({ visibility, clouds }: Conditions): FlightCategory | null {
  const cloudCategories = clouds ? listMeasuredLayers(clouds).map(getLayerCategory) : [null];
  return getWorstCategory([visibility && getVisibilityCategory(visibility), ...cloudCategories]);
}
