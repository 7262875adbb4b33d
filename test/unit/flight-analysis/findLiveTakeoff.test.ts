import { canEndInTakeoff, findLiveTakeoff } from '@/aviation/flight-analysis/findLiveTakeoff';
import { runWithoutPause } from '@/aviation/steps';
import {
  buildTrack,
  CIRCUIT,
  CLIMB,
  createAirfield,
  DEPARTURE,
  getDurationSeconds,
  park,
  TRACK_START,
} from '@/test/support/buildTrack';

import { expectWithinSeconds } from './analyzePoints';

const findTakeoff = (...input: Parameters<typeof findLiveTakeoff>) =>
  runWithoutPause(findLiveTakeoff(...input));

const AIRPORTS = [createAirfield()];
const TAKEOFF = buildTrack([...DEPARTURE, ...CLIMB]);

test('a roll and a climb at an airfield are a takeoff', () => {
  const expectedLiftoffAt = TRACK_START + getDurationSeconds(DEPARTURE) * 1000;
  expectWithinSeconds(findTakeoff(TAKEOFF, AIRPORTS)!.liftoffAt, expectedLiftoffAt, 3);
});

test('the takeoff states when its taxi began', () => {
  expectWithinSeconds(findTakeoff(TAKEOFF, AIRPORTS)!.taxiStartAt, TRACK_START + 30_000, 2);
});

test('the same motion away from airfields is no takeoff', () => {
  expect(findTakeoff(TAKEOFF, [])).toBeNull();
});

test('speed without a climb is no takeoff', () => {
  expect(findTakeoff(buildTrack([...DEPARTURE, { seconds: 60 }]), AIRPORTS)).toBeNull();
});

test('a car that climbs a hill beside the airfield is no takeoff', () => {
  const drive = [...park(30), { seconds: 15, speedKt: 45 }, { seconds: 90, heightFt: 400 }];
  expect(findTakeoff(buildTrack(drive), AIRPORTS)).toBeNull();
});

test('a takeoff several minutes ago is not reported again', () => {
  expect(findTakeoff(buildTrack([...DEPARTURE, ...CIRCUIT]), AIRPORTS)).toBeNull();
});

test.each([
  ['holds in the climb', [...DEPARTURE, ...CLIMB], true],
  ['fails on the ground', DEPARTURE, false],
  ['fails in a climb en route', [...DEPARTURE, { seconds: 600, heightFt: 5000 }], false],
])('the precondition %s', (_name, phases, expected) => {
  expect(canEndInTakeoff(buildTrack(phases))).toBe(expected);
});
