export type WeatherSource = Record<string, never>;
