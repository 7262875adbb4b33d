export function GpsStatusNotice(): null {
  return null;
}
