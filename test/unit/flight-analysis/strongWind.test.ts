import {
  ARRIVAL,
  buildTrack,
  CIRCUIT,
  DEPARTURE,
  getDurationSeconds,
  park,
  type Phase,
  TAXI,
  TRACK_START,
} from '@/test/support/buildTrack';

import { expectWithinSeconds, getEventKinds, summarizeFlight } from './analyzePoints';

describe('slow flight into a headwind 500 ft above the airfield', () => {
  const approach: Phase[] = [
    ...DEPARTURE,
    ...CIRCUIT.slice(0, -1),
    { seconds: 50, speedKt: 60, heightFt: 500 },
  ];
  const slowFlight: Phase[] = [{ seconds: 20, speedKt: 10 }, { seconds: 60 }];
  const points = buildTrack([
    ...approach,
    ...slowFlight,
    { seconds: 20, speedKt: 70 },
    ...CIRCUIT,
    ...ARRIVAL,
  ]);
  const slowSecond = getDurationSeconds(approach) + 50;

  test('is no landing', () => {
    expect(getEventKinds(points)).toEqual(['takeoff', 'fullStop']);
  });

  test('is no takeoff at the start of a track', () => {
    expect(getEventKinds(points.slice(slowSecond))).toEqual(['fullStop']);
  });

  test('is no landing at the end of a track', () => {
    expect(getEventKinds(points.slice(0, slowSecond))).toEqual(['takeoff']);
  });
});

describe('a circuit in a 35 kt wind', () => {
  const departure: Phase[] = [...park(30), ...TAXI, { seconds: 10, speedKt: 22 }];
  const points = buildTrack([
    ...departure,
    { seconds: 70, speedKt: 28, heightFt: 800 },
    { seconds: 50, speedKt: 100, heightFt: 1000, turnDeg: -180 },
    { seconds: 25 },
    { seconds: 50, speedKt: 25, heightFt: 600, turnDeg: -180 },
    { seconds: 70, speedKt: 22, heightFt: 20 },
    { seconds: 4, speedKt: 15, heightFt: 0 },
    { seconds: 8, speedKt: 0 },
    ...park(30),
  ]);

  test('is a flight', () => {
    expect(getEventKinds(points)).toEqual(['takeoff', 'fullStop']);
  });

  test('has its takeoff before the ground speed reaches 30 kt', () => {
    const expectedTime = TRACK_START + getDurationSeconds(departure) * 1000;
    expectWithinSeconds(summarizeFlight(points).takeoffAt, expectedTime, 20);
  });
});
