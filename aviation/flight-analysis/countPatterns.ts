import { MS_PER_MINUTE } from '@/constants/time';

import type { RunwayEvent } from './findRunwayEvents';
import { getTurnRangeDeg, type Sample, sliceByTime } from './samples';
import { isSameAirfield } from './stops';
import type { Steps } from '../steps';

const MAX_PATTERN_DURATION_MS = 15 * MS_PER_MINUTE;
/** A circuit turns through 360°; a turn back to the opposite runway through about 225°. */
const MIN_LOOP_TURN_DEG = 300;

function isPattern(liftoff: RunwayEvent, landing: RunwayEvent, samples: Sample[]): boolean {
  return (
    landing.kind !== 'takeoff' &&
    landing.sample.t - liftoff.sample.t <= MAX_PATTERN_DURATION_MS &&
    isSameAirfield(liftoff, landing) &&
    getTurnRangeDeg(sliceByTime(samples, liftoff.sample.t, landing.sample.t)) >= MIN_LOOP_TURN_DEG
  );
}

/** Counts the landings that close a loop from the previous liftoff at the same airfield. */
export function* countPatterns(events: RunwayEvent[], samples: Sample[]): Steps<number> {
  const contacts = events.filter(({ kind }) => kind !== 'goAround');
  let patternCount = 0;
  for (let index = 1; index < contacts.length; index++) {
    if (isPattern(contacts[index - 1], contacts[index], samples)) patternCount++;
    yield;
  }
  return patternCount;
}
