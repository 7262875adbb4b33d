import { isNight } from '@/aviation/daylight';
import { getBearingTrueDeg, getDestination, getDistanceNm } from '@/aviation/geodesy';
import { clamp, interpolate } from '@/aviation/math';
import { MS_PER_MINUTE } from '@/constants/time';
import type { FlightRecord } from '@/types/flight';
import type { LatLon } from '@/types/geo';
import type { EpochMs } from '@/types/time';

export type NightValues = Pick<
  FlightRecord,
  'nightMin' | 'nightTakeoffs' | 'nightLandings' | 'nightFullStops'
>;

const UNKNOWN_NIGHT: NightValues = {
  nightMin: null,
  nightTakeoffs: 0,
  nightLandings: 0,
  nightFullStops: 0,
};

/**
 * For a flight whose track does not tell. It assumes a direct route at constant speed, with evenly
 * spaced landings, the last of which are the full stops. One known end of the route is enough.
 * Night time is part of block time, as for a recorded flight.
 */
export function estimateNight(
  flight: FlightRecord,
  from: LatLon | null,
  to: LatLon | null
): NightValues {
  const { takeoffs, landings, fullStops } = flight;
  const origin = from ?? to;
  const takeoffAt = flight.takeoffAt ?? flight.blockOff;
  const landingAt = flight.landingAt ?? flight.blockOn;
  if (origin === null || takeoffAt === null || landingAt === null) return UNKNOWN_NIGHT;

  const bearingTrueDeg = getBearingTrueDeg(origin, to ?? origin);
  const distanceNm = getDistanceNm(origin, to ?? origin);
  const isNightAt = (time: EpochMs): boolean => {
    const fraction = clamp((time - takeoffAt) / Math.max(1, landingAt - takeoffAt), 0, 1);
    return isNight(getDestination(origin, bearingTrueDeg, distanceNm * fraction), time);
  };
  const countAtNight = (count: number, getTime: (index: number) => EpochMs): number =>
    Array.from({ length: count }, (_, index) => getTime(index)).filter(isNightAt).length;
  const getAirborneTime = (fraction: number): EpochMs =>
    interpolate(takeoffAt, landingAt, fraction);

  const blockOff = flight.blockOff ?? takeoffAt;
  const blockMin = Math.round(((flight.blockOn ?? landingAt) - blockOff) / MS_PER_MINUTE);
  return {
    nightMin: countAtNight(blockMin, (index) => blockOff + (index + 0.5) * MS_PER_MINUTE),
    nightTakeoffs: countAtNight(takeoffs, (index) => getAirborneTime(index / takeoffs)),
    nightLandings: countAtNight(landings, (index) => getAirborneTime(1 - index / landings)),
    nightFullStops: countAtNight(Math.min(fullStops, landings), (index) =>
      getAirborneTime(1 - index / landings)
    ),
  };
}
