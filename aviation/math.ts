export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}
