import type { EpochMs } from '@/types/time';

export const REPORT_KINDS = ['METAR', 'TAF'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** For a METAR, `issuedAt` is the observation time. */
export type IssuedReport = { raw: string; issuedAt: EpochMs };

export type WeatherReport = IssuedReport & { ident: string; kind: ReportKind; fetchedAt: EpochMs };

export const WEATHER_TIMEOUT_MS = 8_000;

export type WeatherErrorCode = 'timeout' | 'unreachable' | 'refused' | 'invalidResponse';

export class WeatherError extends Error {
  constructor(
    readonly code: WeatherErrorCode,
    message: string
  ) {
    super(message);
    this.name = 'WeatherError';
  }
}

export type WeatherSource = {
  /** Returns the newest report, or `null` if the station has none. Throws `WeatherError`. */
  get(ident: string, kind: ReportKind): Promise<IssuedReport | null>;
};
