export function FlightEditScreen(): null {
  return null;
}
