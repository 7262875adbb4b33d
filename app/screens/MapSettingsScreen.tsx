export function MapSettingsScreen(): null {
  return null;
}
