import type { HealthSource } from '@/services/health/HealthSource';

export function createHealthSource(): HealthSource {
  return {};
}
