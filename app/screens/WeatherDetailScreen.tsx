export function WeatherDetailScreen(): null {
  return null;
}
