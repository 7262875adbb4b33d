import { getTimes } from 'suncalc';

import type { LatLon } from '@/types/geo';
import type { EpochMs } from '@/types/time';

export const SUN_EVENTS = ['dawn', 'sunrise', 'sunset', 'dusk'] as const;

/** Dawn and dusk limit civil twilight. An event is `null` when it does not occur on that day. */
export type SunTimes = Record<(typeof SUN_EVENTS)[number], EpochMs | null>;

/** Returns the events of the local solar day that contains `time`. */
export function getSunTimes({ lat, lon }: LatLon, time: EpochMs): SunTimes {
  const { dawn, sunrise, sunset, dusk } = getTimes(new Date(time), lat, lon);
  return {
    dawn: dawn?.getTime() ?? null,
    sunrise: sunrise?.getTime() ?? null,
    sunset: sunset?.getTime() ?? null,
    dusk: dusk?.getTime() ?? null,
  };
}
