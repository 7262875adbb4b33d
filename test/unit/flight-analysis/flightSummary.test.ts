import fc from 'fast-check';

import { assertProperty } from '@/test/support/assertProperty';
import {
  ARRIVAL,
  buildTrack,
  CIRCUIT,
  CLIMB,
  DEPARTURE,
  FIELD_ELEVATION_FT,
  FINAL,
  FULL_STOP,
  getDurationSeconds,
  ONE_CIRCUIT,
  park,
  type Phase,
  TAKEOFF_ROLL,
  TAXI,
  TOUCH_AND_GO,
  TRACK_START,
} from '@/test/support/buildTrack';

import { analyzePoints, expectWithinSeconds, summarizeFlight } from './analyzePoints';

const getTimeAfter = (phases: Phase[]) => TRACK_START + getDurationSeconds(phases) * 1000;

/** Seven minutes on roads around the airfield, ending where it began. */
const DRIVE: Phase[] = [
  { seconds: 5, speedKt: 45 },
  { seconds: 400, turnDeg: 360 },
  { seconds: 5, speedKt: 0 },
];
const WALK: Phase[] = [{ seconds: 1, speedKt: 3.5 }, { seconds: 60 }, ...park(1)];

describe('times', () => {
  const summary = summarizeFlight(buildTrack(ONE_CIRCUIT));

  test('flight time runs from liftoff to touchdown', () => {
    expectWithinSeconds(summary.takeoffAt, getTimeAfter(DEPARTURE), 3);
    expectWithinSeconds(summary.landingAt, getTimeAfter([...DEPARTURE, ...CIRCUIT]), 3);
    expect(summary.flightMin).toBeCloseTo((summary.landingAt! - summary.takeoffAt!) / 60_000);
  });

  test('block time runs from the first to the last movement', () => {
    expectWithinSeconds(summary.blockOff, getTimeAfter(park(30)), 2);
    expectWithinSeconds(summary.blockOn, getTimeAfter(ONE_CIRCUIT) - 30_000, 2);
  });

  test('taxi time is block time minus flight time', () => {
    expect(summary.taxiMin).toBeCloseTo(summary.blockMin! - summary.flightMin!);
  });

  test('the ground time of a stop-and-go is not flight time', () => {
    const stopAndGo = [...FULL_STOP, ...park(120), ...TAKEOFF_ROLL];
    const points = buildTrack([...DEPARTURE, ...CIRCUIT, ...stopAndGo, ...CIRCUIT, ...ARRIVAL]);
    expect(summarizeFlight(points).flightMin).toBeCloseTo(2 * summary.flightMin!, 1);
  });

  test.each([
    ['walking', WALK],
    ['driving', DRIVE],
  ])('%s before and after is not block time', (_name, phases) => {
    const points = buildTrack([...phases, ...park(240), ...ONE_CIRCUIT, ...park(240), ...phases]);
    expect(summarizeFlight(points).blockMin).toBeCloseTo(summary.blockMin!, 1);
  });
});

describe('several flights', () => {
  const buildWithStop = (seconds: number) =>
    buildTrack([
      ...DEPARTURE,
      ...CIRCUIT,
      ...FULL_STOP,
      ...TAXI,
      ...park(seconds),
      ...TAXI,
      ...TAKEOFF_ROLL,
      ...CIRCUIT,
      ...ARRIVAL,
    ]);

  test('nine minutes parked keep one flight', () => {
    expect(analyzePoints(buildWithStop(540))).toHaveLength(1);
  });

  test('ten minutes parked end a flight', () => {
    expect(analyzePoints(buildWithStop(600)).map(({ summary }) => summary.landings)).toEqual([
      1, 1,
    ]);
  });

  test('two flights share no point', () => {
    const [first, second] = analyzePoints(buildWithStop(600));
    expect(first.points.at(-1)!.t).toBeLessThan(second.points[0].t);
  });
});

describe('measurements', () => {
  const CROSS_COUNTRY = [
    ...DEPARTURE,
    ...CLIMB,
    { seconds: 300, heightFt: 3000 },
    { seconds: 300, heightFt: 600 },
    ...FINAL,
    ...ARRIVAL,
  ];

  test('the extremes cover the airborne part only', () => {
    const points = buildTrack([...DEPARTURE, ...CIRCUIT, ...TOUCH_AND_GO, ...CIRCUIT, ...ARRIVAL]);
    const summary = summarizeFlight(points);
    expect(summary).toMatchObject({ maxAltMsl: 2000, maxAltAgl: 1000, maxSpeedKt: 70 });
    expect(summary.minSpeedKt).toBeGreaterThan(54);
  });

  test('maximum AGL is unknown when the highest point is far from airfields', () => {
    expect(summarizeFlight(buildTrack(CROSS_COUNTRY)).maxAltAgl).toBeNull();
  });

  test('ground elevation is the field elevation within 3 NM only', () => {
    const [{ points }] = analyzePoints(buildTrack(CROSS_COUNTRY));
    expect([points[0].groundElev, points.at(-1)!.groundElev]).toEqual([FIELD_ELEVATION_FT, null]);
  });

  test("the source's ground elevation is kept", () => {
    const points = buildTrack(ONE_CIRCUIT).map((point) => ({ ...point, groundElev: 900 }));
    expect(summarizeFlight(points).maxAltAgl).toBe(1100);
  });

  test('the distance is the path flown', () => {
    const expectedNm = (120 * 65 + 230 * 70) / 3600;
    expect(summarizeFlight(buildTrack(ONE_CIRCUIT)).distanceNm).toBeCloseTo(expectedNm, 1);
  });

  test('the speed bands hold the seconds at each speed', () => {
    const { speedBandSeconds } = summarizeFlight(buildTrack(ONE_CIRCUIT));
    expect(speedBandSeconds).toEqual([0, 0, 0, 0, 0, 0, 118, 231]);
  });

  test('the speed bands leave out the ground roll of a touch-and-go', () => {
    const phases = [...DEPARTURE, ...CIRCUIT, ...TOUCH_AND_GO, ...CIRCUIT, ...ARRIVAL];
    const { speedBandSeconds, minSpeedKt } = summarizeFlight(buildTrack(phases));
    expect(speedBandSeconds.findIndex((seconds) => seconds > 0)).toBe(Math.floor(minSpeedKt! / 10));
  });

  test('a position jump in a track without speeds is no standstill', () => {
    const jumpTime = getTimeAfter([...DEPARTURE, ...CLIMB, { seconds: 100 }]);
    const points = buildTrack(ONE_CIRCUIT).map((point) => ({
      ...point,
      lat: point.t > jumpTime && point.t < jumpTime + 30_000 ? point.lat + 0.05 : point.lat,
      speedKt: null,
    }));
    expect(summarizeFlight(points).minSpeedKt).toBeGreaterThan(50);
  });
});

describe('night', () => {
  const PHASES = [
    ...DEPARTURE,
    ...CIRCUIT,
    ...TOUCH_AND_GO,
    ...CIRCUIT,
    ...TOUCH_AND_GO,
    ...CIRCUIT,
    ...ARRIVAL,
  ];
  const summarizeAt = (time: string) =>
    summarizeFlight(buildTrack(PHASES, { startTime: Date.parse(time) }));

  test('two touch-and-goes and a full stop after civil twilight are three night landings', () => {
    const landings = summarizeAt('2026-01-10T18:00:00Z').events.slice(1);
    expect(landings.map(({ kind, isNight }) => [kind, isNight])).toEqual([
      ['touchAndGo', true],
      ['touchAndGo', true],
      ['fullStop', true],
    ]);
  });

  test('a flight after civil twilight is night for its whole block time', () => {
    const { nightMin, blockMin } = summarizeAt('2026-01-10T18:00:00Z');
    expect(nightMin).toBeCloseTo(blockMin!);
  });

  test('a flight between sunset and the end of civil twilight has no night time', () => {
    expect(summarizeAt('2026-01-10T16:05:00Z').nightMin).toBe(0);
  });
});

test('any sequence of manoeuvres and gaps gives consistent flights', () => {
  const phase = fc.record({
    seconds: fc.integer({ min: 1, max: 120 }),
    speedKt: fc.constantFrom(0, 10, 28, 45, 70, 120),
    heightFt: fc.constantFrom(0, 0, 100, 800, 3000),
    turnDeg: fc.constantFrom(0, -180, 360),
  });
  const gap = fc.record({ start: fc.nat(600), length: fc.nat(300) });
  assertProperty(
    fc.property(
      fc.array(phase, { maxLength: 20, size: 'max' }),
      gap,
      (phases, { start, length }) => {
        const points = buildTrack(phases).filter(
          (_, second) => second < start || second > start + length
        );
        for (const { summary } of analyzePoints(points)) {
          const eventTimes = summary.events.map(({ t }) => t);
          const times = [
            summary.startedAt,
            summary.blockOff ?? summary.startedAt,
            ...eventTimes,
            summary.blockOn ?? summary.endedAt,
            summary.endedAt,
          ];
          expect(times).toEqual([...times].sort((a, b) => a - b));
          expect(summary.flightMin).toBeGreaterThan(0);
          expect(summary.taxiMin ?? 0).toBeGreaterThanOrEqual(0);
          expect(Math.abs(summary.takeoffs - summary.landings)).toBeLessThanOrEqual(1);
        }
      }
    ),
    300
  );
});
