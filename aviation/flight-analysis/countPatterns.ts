import { MS_PER_MINUTE } from '@/constants/time';

import type { RunwayEvent } from './findRunwayEvents';
import { getTurnRangeDeg, type Sample, sliceByTime } from './samples';
import { isSameAirfield } from './stops';

const MAX_PATTERN_DURATION_MS = 15 * MS_PER_MINUTE;
/** A circuit turns through 360°; a turn back to the opposite runway through about 225°. */
const MIN_LOOP_TURN_DEG = 300;

/** Counts the landings that close a loop from the previous liftoff at the same airfield. */
export function countPatterns(events: RunwayEvent[], samples: Sample[]): number {
  const contacts = events.filter(({ kind }) => kind !== 'goAround');
  return contacts.filter((landing, index) => {
    if (index === 0 || landing.kind === 'takeoff') return false;
    const liftoff = contacts[index - 1];
    return (
      landing.sample.t - liftoff.sample.t <= MAX_PATTERN_DURATION_MS &&
      isSameAirfield(liftoff, landing) &&
      getTurnRangeDeg(sliceByTime(samples, liftoff.sample.t, landing.sample.t)) >= MIN_LOOP_TURN_DEG
    );
  }).length;
}
