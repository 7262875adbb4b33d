import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import { MS_PER_SECOND } from '@/constants/time';
import {
  type IssuedReport,
  type ReportKind,
  WEATHER_TIMEOUT_MS,
  WeatherError,
  type WeatherSource,
} from '@/services/weather/WeatherSource';

const AVIATION_WEATHER_URL = 'https://aviationweather.gov/api/data';
const USER_AGENT = 'Flarepath/1.0 (app.flarepath)';

/** The provider's default of 1.5 hours would hide a report just when it becomes stale. */
const METAR_HISTORY_HOURS = 3;

/** The provider answers an unknown station with 204 or 400. */
const NO_REPORT_STATUSES = [204, 400];

const metarSchema = z
  .object({ icaoId: z.string(), rawOb: z.string(), obsTime: z.number() })
  .transform(({ icaoId, rawOb, obsTime }) => ({
    ident: icaoId,
    raw: rawOb,
    issuedAt: obsTime * MS_PER_SECOND,
  }));

const tafSchema = z
  .object({ icaoId: z.string(), rawTAF: z.string(), issueTime: z.iso.datetime({ offset: true }) })
  .transform(({ icaoId, rawTAF, issueTime }) => ({
    ident: icaoId,
    raw: rawTAF,
    issuedAt: Date.parse(issueTime),
  }));

const ENDPOINTS = {
  METAR: { path: '/metar', params: { hours: METAR_HISTORY_HOURS }, schema: z.array(metarSchema) },
  TAF: { path: '/taf', params: {}, schema: z.array(tafSchema) },
};

function readNewestReport(body: unknown, ident: string, kind: ReportKind): IssuedReport | null {
  const { data: reports } = ENDPOINTS[kind].schema.safeParse(body);
  if (!reports) {
    throw new WeatherError('invalidResponse', `${kind} response for ${ident} is not a report list`);
  }
  const [newest] = reports
    .filter((report) => report.ident === ident)
    .sort((first, second) => second.issuedAt - first.issuedAt);
  return newest ? { raw: newest.raw, issuedAt: newest.issuedAt } : null;
}

type Options = { baseUrl?: string; timeoutMs?: number };

export function createWeatherSource({
  baseUrl = AVIATION_WEATHER_URL,
  timeoutMs = WEATHER_TIMEOUT_MS,
}: Options = {}): WeatherSource {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    headers: { 'User-Agent': USER_AGENT },
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  async function sendRequest(ident: string, kind: ReportKind): Promise<AxiosResponse<unknown>> {
    const { path, params } = ENDPOINTS[kind];
    try {
      return await client.get(path, { params: { ids: ident, format: 'json', ...params } });
    } catch (error) {
      const isTimeout = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
      const message = `${kind} request for ${ident} failed: ${String(error)}`;
      throw new WeatherError(isTimeout ? 'timeout' : 'unreachable', message);
    }
  }

  return {
    async get(ident, kind) {
      const { status, data } = await sendRequest(ident, kind);
      if (NO_REPORT_STATUSES.includes(status)) return null;
      if (status !== 200) {
        throw new WeatherError('refused', `${kind} request for ${ident} returned HTTP ${status}`);
      }
      return readNewestReport(data, ident, kind);
    },
  };
}
