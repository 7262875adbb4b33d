import type { Sample } from './samples';
import { findMinimumBy } from './series';
import { isSameAirfield, type Site, type StopSite } from './stops';

/** Assumed for a track that is never on the ground at an airfield: a typical geoid height. */
const DEFAULT_ALTITUDE_ERROR_FT = 100;

function findNearestInTime(sites: StopSite[], { t }: Sample): StopSite | null {
  return sites.length === 0 ? null : findMinimumBy(sites, ({ sample }) => Math.abs(sample.t - t));
}

function getAltitudeErrorFt({ altitudeFt, airport }: StopSite): number | null {
  const elevationFt = airport?.elevFt ?? null;
  return altitudeFt === null || elevationFt === null ? null : altitudeFt - elevationFt;
}

/**
 * Returns the height above the airfield, or `null` when its elevation is unknown. The altitudes
 * recorded at `groundSites` cancel the error of the source.
 */
export function estimateHeightFt(site: Site, groundSites: StopSite[]): number | null {
  const { sample, airport } = site;
  if (sample.altMsl === null) return null;
  const localSites = groundSites.filter((groundSite) => isSameAirfield(groundSite, site));
  const localGroundFt = findNearestInTime(localSites, sample)?.altitudeFt ?? null;
  if (localGroundFt !== null) return sample.altMsl - localGroundFt;
  if (!airport || airport.elevFt === null) return null;

  const referenceSites = groundSites.filter(
    (groundSite) => getAltitudeErrorFt(groundSite) !== null
  );
  const reference = findNearestInTime(referenceSites, sample);
  const errorFt = (reference && getAltitudeErrorFt(reference)) ?? DEFAULT_ALTITUDE_ERROR_FT;
  return sample.altMsl - errorFt - airport.elevFt;
}
