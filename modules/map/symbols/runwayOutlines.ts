import { getBearingTrueDeg, getDestination } from '@/aviation/geodesy';
import { METERS_PER_NM } from '@/aviation/units';
import type { Airport, Runway } from '@/types/airport';
import type { LatLon } from '@/types/geo';

export type RunwayEnd = {
  ident: string;
  threshold: LatLon;
  /** Where the pavement ends, which is before a displaced threshold. */
  edge: LatLon;
  /** Points away from the runway. */
  outwardTrueDeg: number;
};

export type RunwayOutline = {
  id: string;
  ends: [RunwayEnd, RunwayEnd];
  /** Without a published width, the ring has no area and is drawn as a line. */
  ring: LatLon[];
  isPaved: boolean;
};

function getThreshold({ thrLat, thrLon }: Runway): LatLon | null {
  return thrLat === null || thrLon === null ? null : { lat: thrLat, lon: thrLon };
}

function createEnd(runway: Runway, threshold: LatLon, oppositeThreshold: LatLon): RunwayEnd {
  const outwardTrueDeg = getBearingTrueDeg(threshold, oppositeThreshold) + 180;
  const edge = getDestination(
    threshold,
    outwardTrueDeg,
    runway.displacedThresholdM / METERS_PER_NM
  );
  return { ident: runway.endIdent, threshold, edge, outwardTrueDeg };
}

function createOutline(runway: Runway, opposite: Runway): RunwayOutline | null {
  const threshold = getThreshold(runway);
  const oppositeThreshold = getThreshold(opposite);
  if (!threshold || !oppositeThreshold) return null;
  const ends: RunwayOutline['ends'] = [
    createEnd(runway, threshold, oppositeThreshold),
    createEnd(opposite, oppositeThreshold, threshold),
  ];
  const halfWidthNm = (runway.widthM ?? 0) / 2 / METERS_PER_NM;
  return {
    id: `runway-${runway.airportIdent}-${runway.endIdent}`,
    ends,
    ring: ends.flatMap(({ edge, outwardTrueDeg }) =>
      [-90, 90].map((sideDeg) => getDestination(edge, outwardTrueDeg + sideDeg, halfWidthNm))
    ),
    isPaved: runway.surface === 'asphalt' || runway.surface === 'concrete',
  };
}

/** Returns one outline for each runway of which both thresholds are surveyed. */
export function getRunwayOutlines({ runways }: Airport): RunwayOutline[] {
  return runways.flatMap((runway, index) => {
    const opposite = runways
      .slice(index + 1)
      .find(({ endIdent }) => endIdent === runway.oppositeEndIdent);
    return (opposite && createOutline(runway, opposite)) ?? [];
  });
}
