import type { Fix } from '@/types/position';

import { TEST_TIME } from './openTestStorage';

/** A fix in cruise, about 11 NM south of Stuttgart. */
export function createFix(overrides: Partial<Fix> = {}): Fix {
  return {
    t: TEST_TIME,
    lat: 48.5,
    lon: 9.2,
    altMslFt: 3250,
    speedKt: 104,
    trackTrueDeg: 15,
    horizontalAccuracyM: 5,
    verticalAccuracyFt: 15,
    ...overrides,
  };
}
