import fc from 'fast-check';

import { STUTTGART_25 } from '@/dev/simulation/approachFixes';

/** Evenly spread over the range, unlike `fc.double`, whose values crowd around zero. */
export function arbitraryNumber(minimum: number, maximum: number) {
  return fc
    .integer({ min: 0, max: 1_000_000 })
    .map((step) => minimum + ((maximum - minimum) * step) / 1_000_000);
}

/** Half of the thresholds lie within a few miles of the antimeridian. */
export const arbitraryApproach = fc
  .record({
    threshold: fc.record({
      lat: arbitraryNumber(-82, 82),
      lon: fc.oneof(
        arbitraryNumber(-180, 180),
        fc.constantFrom(-179.999, -179.95, 179.95, 179.999)
      ),
    }),
    courseTrueDeg: arbitraryNumber(0, 360),
    thresholdElevFt: arbitraryNumber(-1200, 14_000),
  })
  .map((values) => ({ ...STUTTGART_25, ...values }));
