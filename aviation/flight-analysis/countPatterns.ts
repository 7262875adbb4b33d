import { MS_PER_MINUTE } from '@/constants/time';

import { getAngleDifference } from '../angles';
import type { RunwayEvent } from './findRunwayEvents';
import { type Sample, sliceByTime } from './samples';
import { isSameAirfield } from './stops';

const MAX_PATTERN_DURATION_MS = 15 * MS_PER_MINUTE;
/** A circuit turns through 360°; a turn back to the opposite runway through about 225°. */
const MIN_LOOP_TURN_DEG = 300;

/** Uses the range of the accumulated turn, so that an orbit the other way does not cancel it. */
function isClosedLoop(samples: Sample[]): boolean {
  const tracksDeg = samples.map(({ trackDeg }) => trackDeg).filter((track) => track !== null);
  let turnDeg = 0;
  let minTurnDeg = 0;
  let maxTurnDeg = 0;
  for (let index = 1; index < tracksDeg.length; index++) {
    turnDeg += getAngleDifference(tracksDeg[index - 1], tracksDeg[index]);
    minTurnDeg = Math.min(minTurnDeg, turnDeg);
    maxTurnDeg = Math.max(maxTurnDeg, turnDeg);
  }
  return maxTurnDeg - minTurnDeg >= MIN_LOOP_TURN_DEG;
}

/** Counts the landings that close a loop from the previous liftoff at the same airfield. */
export function countPatterns(events: RunwayEvent[], samples: Sample[]): number {
  const contacts = events.filter(({ kind }) => kind !== 'goAround');
  return contacts.filter((landing, index) => {
    if (index === 0 || landing.kind === 'takeoff') return false;
    const liftoff = contacts[index - 1];
    return (
      landing.sample.t - liftoff.sample.t <= MAX_PATTERN_DURATION_MS &&
      isSameAirfield(liftoff, landing) &&
      isClosedLoop(sliceByTime(samples, liftoff.sample.t, landing.sample.t))
    );
  }).length;
}
