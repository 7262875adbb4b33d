import type { WeatherSource } from '@/services/weather/WeatherSource';

export function createWeatherSource(): WeatherSource {
  return {};
}
