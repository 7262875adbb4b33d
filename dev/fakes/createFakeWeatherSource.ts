import { MS_PER_MINUTE } from '@/constants/time';
import {
  type IssuedReport,
  type ReportKind,
  WEATHER_TIMEOUT_MS,
  WeatherError,
  type WeatherSource,
} from '@/services/weather/WeatherSource';

import type { FakeEnvironment } from './FakeEnvironment';
import { createCannedReport } from '../samples/cannedWeather';

export const WEATHER_BEHAVIORS = ['normal', 'stale', 'timeout', 'refused'] as const;
export type WeatherBehavior = (typeof WEATHER_BEHAVIORS)[number];

const STALE_OFFSET_MS = 118 * MS_PER_MINUTE;

export type FakeWeatherSource = WeatherSource & {
  setBehavior(behavior: WeatherBehavior): void;
  /** Replaces the canned report. `null` makes the station have none. */
  setReport(ident: string, kind: ReportKind, report: IssuedReport | null): void;
};

export function createFakeWeatherSource({ clock, network }: FakeEnvironment): FakeWeatherSource {
  const overrides = new Map<string, IssuedReport | null>();
  let behavior: WeatherBehavior = 'normal';
  return {
    async get(ident, kind) {
      if (!network.isOnline()) throw new WeatherError('unreachable', 'The network is offline');
      if (behavior === 'refused') throw new WeatherError('refused', 'HTTP 503');
      if (behavior === 'timeout') {
        await new Promise((resolve) => setTimeout(resolve, WEATHER_TIMEOUT_MS));
        throw new WeatherError('timeout', `No response in ${WEATHER_TIMEOUT_MS} ms`);
      }
      const override = overrides.get(`${kind} ${ident}`);
      if (override !== undefined) return override;
      const offsetMs = behavior === 'stale' ? STALE_OFFSET_MS : 0;
      return createCannedReport(ident, kind, clock.now() - offsetMs);
    },
    setBehavior(value) {
      behavior = value;
    },
    setReport(ident, kind, report) {
      overrides.set(`${kind} ${ident}`, report);
    },
  };
}
