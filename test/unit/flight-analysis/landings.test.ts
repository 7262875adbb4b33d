import { getDestination } from '@/aviation/geodesy';
import {
  ARRIVAL,
  buildTrack,
  CIRCUIT,
  CLIMB,
  createAirfield,
  createRunway,
  DEPARTURE,
  FIELD_POSITION,
  FINAL,
  FULL_STOP,
  getDurationSeconds,
  ONE_CIRCUIT,
  park,
  type Phase,
  TAKEOFF_ROLL,
  TOUCH_AND_GO,
  TRACK_START,
} from '@/test/support/buildTrack';
import type { TrackPoint } from '@/types/track';

import {
  analyzePoints,
  expectWithinSeconds,
  getEventKinds,
  summarizeFlight,
} from './analyzePoints';

const buildTwoCircuits = (between: Phase[]) =>
  buildTrack([...DEPARTURE, ...CIRCUIT, ...between, ...CIRCUIT, ...ARRIVAL]);

const TOUCH_AND_GO_KINDS = ['takeoff', 'touchAndGo', 'fullStop'];
const GO_AROUND_KINDS = ['takeoff', 'goAround', 'fullStop'];

describe('approaches', () => {
  test('a go-around at approach speed is no landing', () => {
    expect(getEventKinds(buildTwoCircuits([{ seconds: 4 }]))).toEqual(GO_AROUND_KINDS);
  });

  test('a low pass along the runway is no landing', () => {
    expect(getEventKinds(buildTwoCircuits([{ seconds: 25 }]))).toEqual(GO_AROUND_KINDS);
  });

  test('a go-around from 100 ft is no landing', () => {
    const approach = [...CIRCUIT.slice(0, -1), { seconds: 60, speedKt: 56, heightFt: 100 }];
    const points = buildTrack([...DEPARTURE, ...approach, ...CIRCUIT, ...ARRIVAL]);
    expect(getEventKinds(points)).toEqual(GO_AROUND_KINDS);
  });

  test.each([
    [0, TOUCH_AND_GO_KINDS],
    [40, GO_AROUND_KINDS],
  ])('35 s at a steady low speed %i ft above the runway gives %j', (heightFt, expectedKinds) => {
    const slowPass = [
      ...CIRCUIT.slice(0, -1),
      { seconds: 50, heightFt: 100 },
      { seconds: 10, speedKt: 58, heightFt },
      { seconds: 35 },
      { seconds: 10, speedKt: 70, heightFt: 120 },
    ];
    const points = buildTrack([...DEPARTURE, ...slowPass, ...CIRCUIT, ...ARRIVAL]);
    expect(getEventKinds(points)).toEqual(expectedKinds);
  });

  test('a touch-and-go belongs to the nearer of two adjacent airfields', () => {
    const neighbor = createAirfield({ ident: 'NEXT', ...getDestination(FIELD_POSITION, 0, 0.6) });
    const { events } = summarizeFlight(buildTwoCircuits(TOUCH_AND_GO), [
      neighbor,
      createAirfield(),
    ]);
    expect(events.map(({ airportIdent }) => airportIdent)).toEqual(['HOME', 'HOME', 'HOME']);
  });

  test('a touch-and-go at the low end of a sloping runway is a landing', () => {
    const uphillRoll = [
      { seconds: 8, speedKt: 55, heightFt: -60 },
      { seconds: 8, speedKt: 40, heightFt: -40 },
      { seconds: 10, speedKt: 60, heightFt: -10 },
    ];
    expect(getEventKinds(buildTwoCircuits(uphillRoll))).toEqual(TOUCH_AND_GO_KINDS);
  });

  test('circuits whose altitude hardly changes are a flight', () => {
    const points = buildTwoCircuits([...TOUCH_AND_GO, ...CIRCUIT, ...TOUCH_AND_GO]).map(
      (point) => ({
        ...point,
        altMsl: 900 + point.altMsl! / 10,
      })
    );
    expect(analyzePoints(points)).toHaveLength(1);
  });

  test('a stop-and-go is a full stop and a new takeoff within one flight', () => {
    const kinds = getEventKinds(buildTwoCircuits([...FULL_STOP, ...TAKEOFF_ROLL]));
    expect(kinds).toEqual(['takeoff', 'fullStop', 'takeoff', 'fullStop']);
  });

  test('a touch-and-go that a headwind slows to 20 kt is no full stop', () => {
    const slowRoll = [
      { seconds: 10, speedKt: 28, heightFt: 0 },
      { seconds: 10, speedKt: 20 },
      { seconds: 12, speedKt: 50 },
    ];
    expect(getEventKinds(buildTwoCircuits(slowRoll))).toEqual(TOUCH_AND_GO_KINDS);
  });

  test('slow flight 600 ft above the runway is no landing', () => {
    const overhead = [...CIRCUIT.slice(0, -1), { seconds: 60 }, { seconds: 12, speedKt: 40 }];
    const recovery = [
      { seconds: 12, speedKt: 70 },
      { seconds: 60, heightFt: 1000 },
    ];
    const points = buildTrack([...DEPARTURE, ...overhead, ...recovery]);
    expect(getEventKinds(points)).toEqual(['takeoff']);
  });

  test('a practice forced landing away from airfields is no event', () => {
    const points = buildTrack([...DEPARTURE, ...CLIMB, { seconds: 300 }, ...FINAL, ...CLIMB]);
    expect(getEventKinds(points)).toEqual(['takeoff']);
  });

  test('a touch-and-go at another airfield allows for the altitude error seen at departure', () => {
    const outbound = [...DEPARTURE, ...CLIMB, { seconds: 300 }, ...FINAL];
    const points = buildTrack([...outbound, ...TOUCH_AND_GO, ...CLIMB]).map((point) => ({
      ...point,
      altMsl: point.altMsl! + 400,
    }));
    const { lat, lon } = points[getDurationSeconds(outbound)];
    const airports = [createAirfield(), createAirfield({ ident: 'AWAY', lat, lon })];
    expect(summarizeFlight(points, airports)).toMatchObject({ landings: 1, toIdent: 'AWAY' });
  });

  test('a track that ends 80 ft above a touch-and-go includes it', () => {
    const points = buildTrack([
      ...DEPARTURE,
      ...CIRCUIT,
      ...TOUCH_AND_GO,
      { seconds: 8, heightFt: 80 },
    ]);
    expect(getEventKinds(points)).toEqual(['takeoff', 'touchAndGo']);
  });
});

describe('a touch-and-go is found', () => {
  const points = buildTwoCircuits(TOUCH_AND_GO);

  test.each<[string, (point: TrackPoint) => TrackPoint]>([
    ['with altitude 400 ft too high', (point) => ({ ...point, altMsl: point.altMsl! + 400 })],
    ['with altitude 400 ft too low', (point) => ({ ...point, altMsl: point.altMsl! - 400 })],
    ['without altitude', (point) => ({ ...point, altMsl: null })],
    ['without speed and track', (point) => ({ ...point, speedKt: null, trackDeg: null })],
  ])('%s', (_name, transform) => {
    expect(getEventKinds(points.map(transform))).toEqual(TOUCH_AND_GO_KINDS);
  });

  test('with an altitude that lags by 20 s', () => {
    const laggedPoints = points.map((point, second) => ({
      ...point,
      altMsl: points[Math.max(0, second - 20)].altMsl,
    }));
    expect(getEventKinds(laggedPoints)).toEqual(TOUCH_AND_GO_KINDS);
  });

  test('with one point every 5 s', () => {
    expect(getEventKinds(points.filter((_, index) => index % 5 === 0))).toEqual(TOUCH_AND_GO_KINDS);
  });

  test('at an airfield without elevation and runways', () => {
    const airfield = createAirfield({ elevFt: null, runways: [], longestRunwayM: null });
    expect(getEventKinds(points, [airfield])).toEqual(TOUCH_AND_GO_KINDS);
  });

  test('at a strip that the database lacks', () => {
    expect(summarizeFlight(points, [])).toMatchObject({
      landings: 2,
      patternCount: 2,
      toIdent: null,
    });
  });

  test('on the antimeridian', () => {
    const origin = { lat: -16.8, lon: 179.999 };
    const phases = [...DEPARTURE, ...CIRCUIT, ...TOUCH_AND_GO, ...CIRCUIT, ...ARRIVAL];
    const summary = summarizeFlight(buildTrack(phases, { origin }), [createAirfield(origin)]);
    expect(summary).toMatchObject({ landings: 2, patternCount: 2, toIdent: 'HOME' });
  });
});

describe('runway ends', () => {
  const getRunwayEnds = (runways: ReturnType<typeof createRunway>[]) =>
    summarizeFlight(buildTrack(ONE_CIRCUIT), [createAirfield({ runways })]).events.map(
      ({ runwayEndIdent }) => runwayEndIdent
    );

  test('the direction identifies a runway without coordinates', () => {
    expect(getRunwayEnds(createAirfield().runways)).toEqual(['09', '09']);
  });

  test('the nearer of two parallel runways is chosen', () => {
    const north = getDestination(FIELD_POSITION, 0, 0.15);
    const runways = [
      createRunway({ endIdent: '09L', thrLat: north.lat, thrLon: north.lon }),
      createRunway({ endIdent: '09R', thrLat: FIELD_POSITION.lat, thrLon: FIELD_POSITION.lon }),
    ];
    expect(getRunwayEnds(runways)).toEqual(['09R', '09R']);
  });

  test('parallel runways without coordinates give no runway end', () => {
    const runways = [createRunway({ endIdent: '09L' }), createRunway({ endIdent: '09R' })];
    expect(getRunwayEnds(runways)).toEqual([null, null]);
  });
});

describe('patterns', () => {
  test('a loop of over 15 minutes is no pattern', () => {
    const orbits = { seconds: 720, turnDeg: -2160 };
    const points = buildTrack([...DEPARTURE, ...CLIMB, orbits, ...CIRCUIT.slice(1), ...ARRIVAL]);
    expect(summarizeFlight(points)).toMatchObject({
      landings: 1,
      toIdent: 'HOME',
      patternCount: 0,
    });
  });

  test('a turn back to the opposite runway is no pattern', () => {
    const turnBack = [
      { seconds: 10, turnDeg: 30 },
      { seconds: 35, turnDeg: -210 },
    ];
    const points = buildTrack([...DEPARTURE, ...CLIMB, ...turnBack, ...FINAL, ...ARRIVAL]);
    expect(summarizeFlight(points)).toMatchObject({
      landings: 1,
      toIdent: 'HOME',
      patternCount: 0,
    });
  });
});

describe('incomplete tracks', () => {
  const points = buildTrack(ONE_CIRCUIT);
  const liftoffSecond = getDurationSeconds(DEPARTURE);
  const touchdownSecond = liftoffSecond + getDurationSeconds(CIRCUIT);
  const removeSeconds = (from: number, to: number) =>
    points.filter((_, second) => second < from || second > to);

  test('a track that starts in the air has no takeoff', () => {
    expect(summarizeFlight(points.slice(liftoffSecond + 100))).toMatchObject({
      takeoffs: 0,
      takeoffAt: null,
      fromIdent: null,
      landings: 1,
    });
  });

  test('a track that ends in the air has no landing', () => {
    expect(summarizeFlight(points.slice(0, touchdownSecond - 30))).toMatchObject({
      takeoffs: 1,
      landings: 0,
      landingAt: null,
      toIdent: null,
    });
  });

  test('a track that starts in the air has no block off and no block time', () => {
    expect(summarizeFlight(points.slice(liftoffSecond + 100))).toMatchObject({
      blockOff: null,
      blockMin: null,
      taxiMin: null,
    });
  });

  test('a track that ends in the air has no block on and no block time', () => {
    expect(summarizeFlight(points.slice(0, touchdownSecond - 30))).toMatchObject({
      blockOn: null,
      blockMin: null,
      taxiMin: null,
    });
  });

  test('a track that ends in the air long after a touch-and-go has no destination', () => {
    const phases = [...DEPARTURE, ...CIRCUIT, ...TOUCH_AND_GO, ...CLIMB, { seconds: 600 }];
    expect(summarizeFlight(buildTrack(phases))).toMatchObject({
      landings: 1,
      landingAt: null,
      toIdent: null,
    });
  });

  test('a gap from the air to the ground holds a landing', () => {
    const { landingAt } = summarizeFlight(
      removeSeconds(touchdownSecond - 50, touchdownSecond + 80)
    );
    expectWithinSeconds(landingAt, TRACK_START + touchdownSecond * 1000, 20);
  });

  test('a gap from the ground to the air holds a takeoff', () => {
    const { takeoffAt } = summarizeFlight(removeSeconds(liftoffSecond - 90, liftoffSecond + 50));
    expectWithinSeconds(takeoffAt, TRACK_START + liftoffSecond * 1000, 20);
  });

  test('a gap that hides the whole climb keeps the flight', () => {
    const gappedPoints = removeSeconds(liftoffSecond + 5, liftoffSecond + 130);
    expect(getEventKinds(gappedPoints)).toEqual(['takeoff', 'fullStop']);
  });

  test('a gap in the air that ends where it began is no landing', () => {
    const orbit = { seconds: 120, turnDeg: 360 };
    const gapStart = liftoffSecond + getDurationSeconds(CLIMB);
    const gappedPoints = buildTrack([
      ...DEPARTURE,
      ...CLIMB,
      orbit,
      ...CIRCUIT.slice(1),
      ...ARRIVAL,
    ])
      .filter((_, second) => second < gapStart || second > gapStart + orbit.seconds)
      .map((point) => ({ ...point, speedKt: null }));
    expect(getEventKinds(gappedPoints)).toEqual(['takeoff', 'fullStop']);
  });

  test('hours between two airborne points separate two flights', () => {
    const later = points.map((point) => ({ ...point, t: point.t + 3 * 3_600_000 }));
    const joined = [...points.slice(0, touchdownSecond - 60), ...later.slice(liftoffSecond + 60)];
    expect(analyzePoints(joined)).toHaveLength(2);
  });
});

describe('gliders', () => {
  const LAUNCH = [...DEPARTURE, { seconds: 300, heightFt: 4000, turnDeg: 360 }];
  const HOVER = [{ seconds: 30, speedKt: 3 }, { seconds: 120 }, { seconds: 30, speedKt: 60 }];
  const DESCENT = [{ seconds: 400, heightFt: 600 }, ...FINAL];

  test.each([
    ['a known', 1000],
    ['an unknown', null],
  ])(
    'standing still in the wind above an airfield with %s elevation is no landing',
    (_name, elevFt) => {
      const points = buildTrack([...LAUNCH, ...HOVER, ...DESCENT]);
      expect(getEventKinds(points, [createAirfield({ elevFt })])).toEqual(['takeoff']);
    }
  );

  test('slow circling at the bottom of a thermal is no outlanding', () => {
    const glide = { seconds: 200, heightFt: 2500 };
    const circling = [{ seconds: 10, speedKt: 10 }, { seconds: 20 }, { seconds: 10, speedKt: 50 }];
    const points = buildTrack([...LAUNCH, glide, ...circling, { seconds: 200, heightFt: 4000 }]);
    expect(getEventKinds(points)).toEqual(['takeoff']);
  });

  test('an outlanding is a landing without an airport', () => {
    const summary = summarizeFlight(buildTrack([...LAUNCH, ...DESCENT, ...FULL_STOP, ...park(60)]));
    expect(summary).toMatchObject({ landings: 1, fromIdent: 'HOME', toIdent: null });
  });
});

describe('no flight', () => {
  const STOP = [{ seconds: 20, speedKt: 0 }, ...park(60)];

  test.each<[string, Phase[]]>([
    ['a rejected takeoff', [...DEPARTURE, ...STOP]],
    [
      'a motorway drive from the airfield',
      [...DEPARTURE, { seconds: 900, heightFt: 150 }, ...STOP],
    ],
    ['a drive up a 6% pass', [...DEPARTURE, { seconds: 400, heightFt: 2400 }, ...STOP]],
    [
      'a country road over a hill from the airfield',
      [
        ...park(30),
        { seconds: 20, speedKt: 45 },
        { seconds: 90, heightFt: 350 },
        { seconds: 90, heightFt: 0 },
        ...STOP,
      ],
    ],
    [
      'a step in the altitude after a tunnel',
      [...DEPARTURE, { seconds: 300 }, { seconds: 2, heightFt: 900 }, { seconds: 300 }, ...STOP],
    ],
    [
      'a high-speed train',
      [...park(30), { seconds: 300, speedKt: 160 }, { seconds: 600, heightFt: 400 }],
    ],
  ])('in %s', (_name, phases) => {
    expect(analyzePoints(buildTrack(phases))).toEqual([]);
  });

  test('in a drive without altitude', () => {
    const points = buildTrack([...DEPARTURE, { seconds: 900 }, ...STOP]);
    expect(analyzePoints(points.map((point) => ({ ...point, altMsl: null })))).toEqual([]);
  });

  test.each([0, 1])('in %i points', (pointCount) => {
    expect(analyzePoints(buildTrack(ONE_CIRCUIT).slice(0, pointCount))).toEqual([]);
  });
});
