import { convertToBaseUnit } from '@/aviation/units';
import type { Airport } from '@/types/airport';
import type { Units } from '@/types/units';

export const NEAREST_COUNT = 20;

const MINIMUM_CHOICES: Record<Units['runwayLength'], number[]> = {
  m: [300, 400, 500, 600, 800, 1000, 1200, 1500],
  ft: [1000, 1500, 2000, 2500, 3000, 3500, 4000, 5000],
};

/** Returns lengths in metres that are round numbers of `unit`. */
export function getMinRunwayChoicesM(unit: Units['runwayLength']): number[] {
  return MINIMUM_CHOICES[unit].map((length) => convertToBaseUnit('runwayLength', length, unit));
}

/** True only if every runway is known to be shorter than `minRunwayM`. */
export function isTooShort({ runways }: Pick<Airport, 'runways'>, minRunwayM: number): boolean {
  // Lengths are stored in whole metres, so a runway of 1,500 ft is 457 m long.
  const roundedMinM = Math.round(minRunwayM);
  return (
    runways.length > 0 && runways.every(({ lengthM }) => lengthM !== null && lengthM < roundedMinM)
  );
}

export type NearestSelection = {
  airports: Airport[];
  /** How many of the `NEAREST_COUNT` nearest airports are too short. */
  shorterCount: number;
};

/** `candidates` are sorted by distance. */
export function selectNearest(
  candidates: Airport[],
  minRunwayM: number,
  includesShorter: boolean
): NearestSelection {
  const nearest = candidates.slice(0, NEAREST_COUNT);
  const usable = candidates.filter((airport) => !isTooShort(airport, minRunwayM));
  return {
    airports: includesShorter ? nearest : usable.slice(0, NEAREST_COUNT),
    shorterCount: nearest.filter((airport) => isTooShort(airport, minRunwayM)).length,
  };
}
