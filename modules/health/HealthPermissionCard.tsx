export function HealthPermissionCard(): null {
  return null;
}
