export function ApproachScreen(): null {
  return null;
}
