import { getMetersPerPoint } from '@/aviation/mercator';
import { convertFromBaseUnit, convertToBaseUnit, METERS_PER_NM } from '@/aviation/units';
import type { MapCamera } from '@/types/mapScene';
import type { Units } from '@/types/units';

const MAX_BAR_WIDTH = 72;
const ROUND_FACTORS = [5, 2, 1];

export type MapScale = { distanceNm: number; fractionDigits: number; width: number };

/** Returns the longest bar that fits and stands for a round number of `unit`. */
export function getMapScale(camera: MapCamera, unit: Units['distance']): MapScale {
  const nmPerPoint = getMetersPerPoint(camera) / METERS_PER_NM;
  const maxDistance = convertFromBaseUnit('distance', MAX_BAR_WIDTH * nmPerPoint, unit);
  const exponent = Math.floor(Math.log10(maxDistance));
  const factor = ROUND_FACTORS.find((candidate) => candidate * 10 ** exponent <= maxDistance) ?? 1;
  const distanceNm = convertToBaseUnit('distance', factor * 10 ** exponent, unit);
  return { distanceNm, fractionDigits: Math.max(0, -exponent), width: distanceNm / nmPerPoint };
}
