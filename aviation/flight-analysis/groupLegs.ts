import type { EpochMs } from '@/types/time';

import type { AirfieldIndex } from './airfields';
import type { Leg } from './findLegs';
import { findTaxiLimit } from './findTaxiLimit';
import { type Sample, sliceByTime } from './samples';
import type { Steps } from '../steps';

/** The legs of one flight: those that no parking separates. */
export type LegGroup = { legs: Leg[]; blockOff: EpochMs; blockOn: EpochMs };

export function getLegStart({ liftoff, samples }: Leg): EpochMs {
  return (liftoff ?? samples[0]).t;
}

export function getLegEnd({ touchdown, samples }: Leg): EpochMs {
  return (touchdown ?? samples[samples.length - 1]).t;
}

export function* groupLegs(
  legs: Leg[],
  samples: Sample[],
  airfields: AirfieldIndex
): Steps<LegGroup[]> {
  const groups: LegGroup[] = [];
  let openGroup: LegGroup | null = null;

  function findBlockOff(leg: Leg): EpochMs {
    if (!leg.liftoff) return getLegStart(leg);
    const previousBlockOn = groups.at(-1)?.blockOn ?? -Infinity;
    const groundSamples = sliceByTime(samples, previousBlockOn + 1, leg.liftoff.t).reverse();
    return findTaxiLimit(leg.liftoff, groundSamples, airfields).time;
  }

  for (const [index, leg] of legs.entries()) {
    if (!openGroup) {
      openGroup = { legs: [], blockOff: findBlockOff(leg), blockOn: getLegEnd(leg) };
      groups.push(openGroup);
    }
    const nextLeg = legs.at(index + 1);
    const groundEnd = nextLeg ? getLegStart(nextLeg) : Infinity;
    const taxiIn = leg.touchdown
      ? findTaxiLimit(leg.touchdown, sliceByTime(samples, leg.touchdown.t, groundEnd), airfields)
      : { time: getLegEnd(leg), isParked: true };
    openGroup.legs.push(leg);
    openGroup.blockOn = taxiIn.time;
    if (taxiIn.isParked) openGroup = null;
    yield;
  }
  return groups;
}
