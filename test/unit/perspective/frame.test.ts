import fc from 'fast-check';

import { computeGuidance } from '@/aviation/approach/guidance';
import { getBearingTrueDeg, getDestination, getDistanceNm } from '@/aviation/geodesy';
import { buildFrame } from '@/aviation/perspective/frame';
import { predictPose, unwrapPose } from '@/aviation/perspective/pose';
import { createScenery, roundToOriginStep, type Route } from '@/aviation/perspective/scenery';
import { createFinalFix, STUTTGART_25 } from '@/dev/simulation/approachFixes';
import type { Airport } from '@/types/airport';
import type { Fix } from '@/types/position';

import { arbitraryApproach, arbitraryNumber } from '../../support/approachArbitraries';
import { assertProperty } from '../../support/assertProperty';
import { createFix } from '../../support/createFix';
import { openTestStorage } from '../../support/openTestStorage';
import { parsePathPoints } from '../../support/parsePathPoints';

const LENS = { width: 400, height: 600, centerX: 200, centerY: 300, focalLength: 500 };
const HORIZON_Y = 300 - 500 * Math.tan((5 * Math.PI) / 180);
const APPROACH_ROUTE: Route = { kind: 'approach', approach: STUTTGART_25, hasTunnel: true };

function getMotion(fix: Fix, verticalSpeedFpm = 0) {
  return { fix, altitudeFt: fix.altMslFt!, headingTrueDeg: fix.trackTrueDeg!, verticalSpeedFpm };
}

function buildFrameAt(
  fix: Fix,
  route: Route,
  { pitchDeg = 85, airports = [] as Airport[], verticalSpeedFpm = 0 } = {}
) {
  const origin = { lat: roundToOriginStep(fix.lat), lon: roundToOriginStep(fix.lon) };
  const scenery = createScenery(origin, route, airports, 5);
  const pose = predictPose(getMotion(fix, verticalSpeedFpm), 0);
  return buildFrame(scenery, pose, { lens: LENS, pitchDeg, hasFlightPathMarker: true });
}

function getCenter(path: string) {
  const points = parsePathPoints(path);
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

async function getAirports(...idents: string[]) {
  return (await openTestStorage()).aviation.getAirports(idents);
}

describe('on an approach', () => {
  test('on the path, the flight-path marker lies in the middle of the tunnel', () => {
    const fix = createFinalFix(STUTTGART_25, { distanceNm: 2 });

    const { paths } = buildFrameAt(fix, APPROACH_ROUTE, { verticalSpeedFpm: -477 });

    const marker = getCenter(paths.flightPathMarker);
    expect(getCenter(paths.middleBoxes)).toEqual({
      x: expect.closeTo(marker.x, 0),
      y: expect.closeTo(marker.y, 0),
    });
  });

  test('the tunnel lies on the side of both needles, anywhere on earth', () => {
    const side = fc.constantFrom(-1, 1);
    assertProperty(
      fc.property(
        arbitraryApproach,
        arbitraryNumber(0.8, 14),
        side,
        side,
        (approach, distanceNm, right, above) => {
          const onPath = createFinalFix(approach, { distanceNm });
          const trackTrueDeg = getBearingTrueDeg(onPath, approach.threshold);
          const deviation = { rightNm: right * 0.01, abovePathFt: above * 40 };
          const fix = createFinalFix(approach, { distanceNm, trackTrueDeg, ...deviation });
          const route: Route = { kind: 'approach', approach, hasTunnel: true };

          const { paths } = buildFrameAt(fix, route, { verticalSpeedFpm: -477 });

          const tunnel = getCenter(paths.middleBoxes);
          const marker = getCenter(paths.flightPathMarker);
          const { lateralNeedleDots, verticalNeedleDots } = computeGuidance(approach, fix, false);
          expect([tunnel.x - marker.x, marker.y - tunnel.y].map(Math.sign)).toEqual(
            [lateralNeedleDots!, verticalNeedleDots!].map(Math.sign)
          );
        }
      )
    );
  });

  test('a mile beside the centreline, the tunnel is in view ahead', () => {
    const fix = createFinalFix(STUTTGART_25, { distanceNm: 5, rightNm: 1 });

    expect(getCenter(buildFrameAt(fix, APPROACH_ROUTE).paths.farBoxes).x).toBeLessThan(200);
  });

  test('the runway has its true width', () => {
    const { paths } = buildFrameAt(createFinalFix(STUTTGART_25, { distanceNm: 1 }), APPROACH_ROUTE);

    const xs = parsePathPoints(paths.pavedRunways).map(({ x }) => x);

    expect(Math.max(...xs) - Math.min(...xs)).toBeCloseTo((500 * 45) / 1852, 0);
  });

  test('a runway on file is drawn once, also when it is the one approached', async () => {
    const fix = createFinalFix(STUTTGART_25, { distanceNm: 1 });

    const { paths } = buildFrameAt(fix, APPROACH_ROUTE, { airports: await getAirports('EDDS') });

    expect(parsePathPoints(paths.pavedRunways)).toHaveLength(4);
  });

  test.each([
    [0.3, true],
    [5, false],
  ])('at %s NM, whether the runway has markings is %s', (distanceNm, expected) => {
    const { paths } = buildFrameAt(createFinalFix(STUTTGART_25, { distanceNm }), APPROACH_ROUTE);

    expect(paths.markings !== '').toBe(expected);
  });

  test('a GPS altitude slightly under the runway keeps the runway below the horizon', () => {
    const fix = createFinalFix(STUTTGART_25, { distanceNm: -0.2, altMslFt: 1150 });

    const points = parsePathPoints(buildFrameAt(fix, APPROACH_ROUTE).paths.pavedRunways);

    expect(Math.min(...points.map(({ y }) => y))).toBeGreaterThan(HORIZON_Y);
  });
});

describe('on a Direct-To leg', () => {
  const fix = createFix({ trackTrueDeg: 15, altMslFt: 3000 });

  function createRoute(bearingTrueDeg: number, altitudeFt: number): Route {
    const position = getDestination(fix, bearingTrueDeg, 40);
    const target = { ...position, kind: 'navaid', ident: 'ABC', name: null, elevFt: 0 } as const;
    return { kind: 'direct', target, altitudeFt };
  }

  test("boxes at the aircraft's altitude are level with the horizon", () => {
    const { paths } = buildFrameAt(fix, createRoute(15, 3000));

    expect(getCenter(paths.farBoxes).y).toBeCloseTo(HORIZON_Y, 0);
  });

  test('boxes lead to the side on which the target lies', () => {
    const { paths } = buildFrameAt(fix, createRoute(25, 3000));

    expect(getCenter(paths.farBoxes).x).toBeCloseTo(200 + 500 * Math.tan((10 * Math.PI) / 180), -1);
  });

  test('looking straight down shows the ownship in the middle', () => {
    const { paths } = buildFrameAt(fix, createRoute(15, 3000), { pitchDeg: 0 });

    expect(getCenter(paths.ownship).x).toBeCloseTo(200);
  });
});

test('the headings on the horizon are magnetic', () => {
  const { labelPoints } = buildFrameAt(createFix({ trackTrueDeg: 15 }), { kind: 'none' });

  expect(labelPoints['heading-01']!.x).toBeCloseTo(200, 0);
});

test('a heading label that the edge of the view would cut is left out', () => {
  // 010° magnetic is 21.5° left of the track, 3 pt inside the view.
  const { labelPoints } = buildFrameAt(createFix({ trackTrueDeg: 36.4 }), { kind: 'none' });

  expect(Object.keys(labelPoints).sort()).toEqual([
    'heading-02',
    'heading-03',
    'heading-04',
    'heading-05',
  ]);
});

test('an unsurveyed runway is not drawn, but its airport has a label', async () => {
  const airports = await getAirports('LSZQ');
  const fix = createFix({ ...getDestination(airports[0], 195, 2), altMslFt: 3000 });

  const { paths, labelPoints } = buildFrameAt(fix, { kind: 'none' }, { airports });

  expect(paths.pavedRunways).toBe('');
  expect(labelPoints['place-LSZQ']).toBeDefined();
});

describe('motion between fixes', () => {
  test('the pose advances at the ground speed and the vertical speed', () => {
    const fix = createFix({ speedKt: 90, altMslFt: 2000 });

    const pose = predictPose(getMotion(fix, -480), 1000);

    expect(getDistanceNm(fix, pose)).toBeCloseTo(0.025, 4);
    expect(pose.altitudeFt).toBe(1992);
  });

  test('a turn through north and a flight across 180° take the short way', () => {
    const previous = predictPose(getMotion(createFix({ lon: 179.999, trackTrueDeg: 359 })), 0);
    const next = { ...previous, lon: -179.999, headingTrueDeg: 2 };

    expect(unwrapPose(next, previous)).toMatchObject({
      lon: expect.closeTo(180.001, 4),
      headingTrueDeg: 362,
    });
  });
});
