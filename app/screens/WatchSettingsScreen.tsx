export function WatchSettingsScreen(): null {
  return null;
}
