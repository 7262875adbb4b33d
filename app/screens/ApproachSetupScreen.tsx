export function ApproachSetupScreen(): null {
  return null;
}
