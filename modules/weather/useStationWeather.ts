import { useEffect, useMemo } from 'react';

import { MS_PER_SECOND } from '@/constants/time';
import { useAirport } from '@/hooks/useAirport';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type DecodedMetar, decodeMetar } from '@/services/weather/decodeMetar';
import { type DecodedTaf, decodeTaf } from '@/services/weather/decodeTaf';
import { getAgeMs, isMetarStale, isTafStale } from '@/services/weather/staleness';
import { getStationCode } from '@/services/weather/stationCode';
import type { WeatherReport } from '@/services/weather/WeatherSource';
import type { Airport } from '@/types/airport';
import type { EpochMs } from '@/types/time';

import { type RefreshStatus, UNLOADED_STATION, useReports } from './reportStore';

const AGE_TICK_MS = 10 * MS_PER_SECOND;

export type ShownReport<Decoded> = WeatherReport & {
  decoded: Decoded | null;
  /** `null` when the device clock is behind the report. */
  ageMs: number | null;
  isStale: boolean;
};

export type StationWeather = {
  metar: ShownReport<DecodedMetar> | null;
  taf: ShownReport<DecodedTaf> | null;
  status: RefreshStatus;
  now: EpochMs;
};

/** Keeps the reports of a station current while the caller is mounted. `null` has no reports. */
export function useStationWeather(stationCode: string | null): StationWeather {
  const now = useCurrentTime(AGE_TICK_MS);
  const isOnline = useIsOnline();
  const refreshStationIfDue = useReports((state) => state.refreshStationIfDue);
  const {
    METAR: metar,
    TAF: taf,
    status,
  } = useReports((state) => state.stations[stationCode ?? ''] ?? UNLOADED_STATION);
  const decodedMetar = useMemo(() => metar && decodeMetar(metar.raw), [metar]);
  const decodedTaf = useMemo(() => taf && decodeTaf(taf), [taf]);

  useEffect(() => {
    if (stationCode !== null) refreshStationIfDue(stationCode);
  }, [refreshStationIfDue, stationCode, now, isOnline]);

  if (stationCode === null) return { metar: null, taf: null, status: 'updated', now };
  return {
    metar: metar && {
      ...metar,
      decoded: decodedMetar,
      ageMs: getAgeMs(metar.issuedAt, now),
      isStale: isMetarStale(metar, now),
    },
    taf: taf && {
      ...taf,
      decoded: decodedTaf,
      ageMs: getAgeMs(taf.issuedAt, now),
      isStale: isTafStale(taf, decodedTaf?.endAt ?? null, now),
    },
    status: isOnline || status === 'loading' ? status : 'offline',
    now,
  };
}

/** `ident` is an airport's, or the code of a station that the database does not have. */
export function useAirportWeather(ident: string | null): {
  airport: Airport | null;
  weather: StationWeather;
} {
  const { data: airport = null, isPending } = useAirport(ident);
  const stationCode = airport ? getStationCode(airport) : ident;
  const weather = useStationWeather(isPending ? null : stationCode);
  return { airport, weather: isPending ? { ...weather, status: 'loading' } : weather };
}
