import { createReading, type HealthReading } from '@/services/health/HealthReading';

/** A blood oxygen reading during the flight of `createTestFlight`. */
export function createTestReading(overrides: Partial<HealthReading> = {}): HealthReading {
  return createReading({
    measure: 'spo2',
    t: Date.parse('2027-01-09T14:20:00Z'),
    value: 96,
    sourceApp: 'Test Watch',
    ...overrides,
  });
}
