import type { WeatherSource } from '@/services/weather/WeatherSource';

import type { FakeEnvironment } from './FakeEnvironment';

export function createFakeWeatherSource(_environment: FakeEnvironment): WeatherSource {
  return {};
}
