export type HealthSource = Record<string, never>;
