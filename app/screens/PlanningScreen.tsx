export function PlanningScreen(): null {
  return null;
}
