export function AirspaceWarningBanner(): null {
  return null;
}
