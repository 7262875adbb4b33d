export function FlightComputerView(): null {
  return null;
}
