export function CockpitScreen(): null {
  return null;
}
