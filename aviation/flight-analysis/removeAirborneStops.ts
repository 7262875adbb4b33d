import { estimateHeightFt } from './estimateHeightFt';
import type { Sample } from './samples';
import { findMinimumBy, sliceRange } from './series';
import type { Stop } from './stops';
import { MIN_CLIMB_FT } from './thresholds';

/**
 * Removes slow flight into a strong wind low over an airfield. The stops that reach a standstill
 * show the altitude of the ground, and the others must come within `MIN_CLIMB_FT` of it.
 */
export function removeAirborneStops(stops: Stop[], samples: Sample[]): Stop[] {
  const groundSites = stops
    .filter((stop) => stop.start.airport !== null && stop.hasStandstill)
    .flatMap(({ start, end }) => [start, end]);
  if (groundSites.length === 0) return stops;

  return stops.filter((stop) => {
    const { airport } = stop.start;
    if (!airport || stop.hasStandstill) return true;
    const lowest = findMinimumBy(sliceRange(samples, stop), ({ altMsl }) => altMsl ?? Infinity);
    return (estimateHeightFt({ sample: lowest, airport }, groundSites) ?? 0) < MIN_CLIMB_FT;
  });
}
