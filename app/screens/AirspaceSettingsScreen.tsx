export function AirspaceSettingsScreen(): null {
  return null;
}
