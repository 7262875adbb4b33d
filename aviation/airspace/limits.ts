import type { AirspaceDefinition, AirspaceLimit } from '@/types/airspace';

/** FL999, which is how openAIP writes "unlimited". */
export const UNLIMITED_FT = 99_900;

/** A flight level moves this far with air pressure and temperature. */
const FLIGHT_LEVEL_MARGIN_FT = 1000;
/** The terrain is unknown, so the ground is assumed to lie anywhere above this. */
const LOWEST_TERRAIN_FT = -300;

type Limits = Pick<AirspaceDefinition, 'floor' | 'ceiling'>;

/** The range of altitudes above MSL at which a limit may lie. */
type AltitudeRange = { lowestFt: number; highestFt: number };

export type VerticalRelation = 'below' | 'inside' | 'uncertain' | 'above';

export function isSurface(limit: AirspaceLimit | null): boolean {
  return limit?.valueFt === 0;
}

function getLimitRange(limit: AirspaceLimit | null): AltitudeRange {
  if (!limit) return { lowestFt: -Infinity, highestFt: Infinity };
  const { valueFt, reference } = limit;
  if (reference === 'AGL') return { lowestFt: valueFt + LOWEST_TERRAIN_FT, highestFt: Infinity };
  const marginFt = reference === 'FL' ? FLIGHT_LEVEL_MARGIN_FT : 0;
  return { lowestFt: valueFt - marginFt, highestFt: valueFt + marginFt };
}

/** Returns every altitude above MSL that may lie between the floor and the ceiling. */
export function getPossibleAltitudeRange({ floor, ceiling }: Limits): AltitudeRange {
  return {
    lowestFt: isSurface(floor) ? -Infinity : getLimitRange(floor).lowestFt,
    highestFt: getLimitRange(ceiling).highestFt,
  };
}

/** Returns where an aircraft at `altitudeFt` above MSL is, relative to the limits. */
export function getVerticalRelation(limits: Limits, altitudeFt: number | null): VerticalRelation {
  if (altitudeFt === null) return 'uncertain';
  const { lowestFt, highestFt } = getPossibleAltitudeRange(limits);
  if (altitudeFt < lowestFt) return 'below';
  if (altitudeFt > highestFt) return 'above';
  const isAboveFloor =
    isSurface(limits.floor) || altitudeFt >= getLimitRange(limits.floor).highestFt;
  const isBelowCeiling = altitudeFt <= getLimitRange(limits.ceiling).lowestFt;
  return isAboveFloor && isBelowCeiling ? 'inside' : 'uncertain';
}

/** Orders airspaces lowest first, with an unknown floor before every other. */
export function compareByFloor(first: Limits, second: Limits): number {
  return (
    (first.floor?.valueFt ?? -1) - (second.floor?.valueFt ?? -1) ||
    (first.ceiling?.valueFt ?? UNLIMITED_FT) - (second.ceiling?.valueFt ?? UNLIMITED_FT)
  );
}
