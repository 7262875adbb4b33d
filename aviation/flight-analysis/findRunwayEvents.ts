import type { FlightEvent, FlightEventKind } from '@/types/track';

import { isNight } from '../daylight';
import { findRunwayEndIdent } from './airfields';
import { type ApproachContext, findApproaches } from './findApproaches';
import type { Leg } from './findLegs';
import type { Site } from './stops';
import type { Steps } from '../steps';

export type RunwayEvent = Site & { kind: FlightEventKind };

/** Returns the events of a leg in time order. */
export function* findRunwayEvents(leg: Leg, context: ApproachContext): Steps<RunwayEvent[]> {
  const { liftoff, departure, touchdown, arrival } = leg;
  const events: RunwayEvent[] = yield* findApproaches(leg, context);
  if (liftoff && departure) {
    events.unshift({ kind: 'takeoff', sample: liftoff, airport: departure.airport });
  }
  if (touchdown && arrival) {
    events.push({ kind: 'fullStop', sample: touchdown, airport: arrival.airport });
  }
  return events;
}

export function toFlightEvent({ kind, sample, airport }: RunwayEvent): FlightEvent {
  return {
    kind,
    t: sample.t,
    lat: sample.lat,
    lon: sample.lon,
    airportIdent: airport?.ident ?? null,
    runwayEndIdent: airport && findRunwayEndIdent(airport, sample, sample.trackDeg),
    isNight: isNight(sample, sample.t),
  };
}
