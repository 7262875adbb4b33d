export function FlightDetailScreen(): null {
  return null;
}
