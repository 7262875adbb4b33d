import type { HealthSource } from '@/services/health/HealthSource';

import type { FakeEnvironment } from './FakeEnvironment';

export function createFakeHealthSource(_environment: FakeEnvironment): HealthSource {
  return {};
}
