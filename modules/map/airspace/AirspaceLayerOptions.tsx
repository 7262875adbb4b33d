export function AirspaceLayerOptions(): null {
  return null;
}
