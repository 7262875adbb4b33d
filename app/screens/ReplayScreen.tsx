export function ReplayScreen(): null {
  return null;
}
