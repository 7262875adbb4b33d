export function BackupSettingsScreen(): null {
  return null;
}
