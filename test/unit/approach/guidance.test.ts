import fc from 'fast-check';

import { computeGuidance } from '@/aviation/approach/guidance';
import { getBearingTrueDeg, getDestination, getDistanceNm } from '@/aviation/geodesy';
import { FEET_PER_NM } from '@/aviation/units';
import { createFinalFix, type FinalPosition, STUTTGART_25 } from '@/dev/simulation/approachFixes';

import { arbitraryApproach, arbitraryNumber } from '../../support/approachArbitraries';
import { assertProperty } from '../../support/assertProperty';

const COURSE_DEG = STUTTGART_25.courseTrueDeg;
const tan = (degrees: number) => Math.tan((degrees * Math.PI) / 180);

function computeAt(position: FinalPosition, wasLowPathAlert = false) {
  return computeGuidance(STUTTGART_25, createFinalFix(STUTTGART_25, position), wasLowPathAlert);
}

describe('formulas', () => {
  test('the path is 1,005 ft above the threshold at 3 NM', () => {
    expect(computeAt({ distanceNm: 3, altMslFt: 1181 + 1005.3 }).pathErrorFt).toBeCloseTo(0, 0);
  });

  test('a higher threshold crossing height raises the whole path', () => {
    const fix = createFinalFix(STUTTGART_25, { distanceNm: 3 });
    const approach = { ...STUTTGART_25, thresholdCrossingHeightFt: 80 };

    expect(computeGuidance(approach, fix, false).pathErrorFt).toBeCloseTo(-30);
  });

  test('0.7° above the path puts the needle one dot down', () => {
    const abovePathFt = 2 * FEET_PER_NM * tan(0.7);

    expect(computeAt({ distanceNm: 2, abovePathFt }).verticalNeedleDots).toBeCloseTo(-1);
  });

  test('5° right of the centreline puts the needle two dots left', () => {
    expect(computeAt({ distanceNm: 2, rightNm: 2 * tan(5) }).lateralNeedleDots).toBeCloseTo(-2);
  });

  test('both needles stop at 2.5 dots', () => {
    expect(computeAt({ distanceNm: 2, rightNm: -0.3, abovePathFt: 900 })).toMatchObject({
      lateralNeedleDots: 2.5,
      verticalNeedleDots: -2.5,
    });
  });

  test.each(['lateralNeedleDots', 'verticalNeedleDots'] as const)(
    'inside 0.1 NM, %s keeps the sensitivity of 0.1 NM',
    (needle) => {
      const deviation = { abovePathFt: 5, rightNm: 0.003 };

      expect(computeAt({ distanceNm: 0.02, ...deviation })[needle]).toBeCloseTo(
        computeAt({ distanceNm: 0.1, ...deviation })[needle]!
      );
    }
  );

  test.each([
    [90, 477],
    [60, 318],
    [null, null],
  ])('at %s kt the required vertical speed is %s ft/min', (speedKt, expectedFpm) => {
    expect(computeAt({ distanceNm: 3, speedKt }).requiredVerticalSpeedFpm).toBe(expectedFpm);
  });
});

describe('status', () => {
  test.each<[string, FinalPosition, string]>([
    ['14.9 NM out', { distanceNm: 14.9 }, 'onFinal'],
    ['15.1 NM out', { distanceNm: 15.1 }, 'notOnFinal'],
    ['9.9° off the centreline', { distanceNm: 4, rightNm: 4 * tan(9.9) }, 'onFinal'],
    ['10.1° off the centreline', { distanceNm: 4, rightNm: 4 * tan(10.1) }, 'notOnFinal'],
    ['490 ft off, close in', { distanceNm: 0.2, rightNm: 490 / FEET_PER_NM }, 'onFinal'],
    ['510 ft off, close in', { distanceNm: 0.2, rightNm: 510 / FEET_PER_NM }, 'notOnFinal'],
    ['tracking 44° off', { distanceNm: 4, trackTrueDeg: COURSE_DEG + 44 }, 'onFinal'],
    ['tracking 46° off', { distanceNm: 4, trackTrueDeg: COURSE_DEG - 46 }, 'notOnFinal'],
    ['no track', { distanceNm: 4, trackTrueDeg: null }, 'notOnFinal'],
    ['over the runway', { distanceNm: -0.2 }, 'pastThreshold'],
    ['on downwind, abeam the runway', { distanceNm: -0.2, rightNm: 1 }, 'notOnFinal'],
    ['no altitude', { distanceNm: 2, altMslFt: null }, 'noAltitude'],
    ['accuracy within one dot', { distanceNm: 2, verticalAccuracyFt: 140 }, 'onFinal'],
    ['accuracy beyond one dot', { distanceNm: 2, verticalAccuracyFt: 160 }, 'inaccurateAltitude'],
    ['accuracy of 30 ft, close in', { distanceNm: 0.2, verticalAccuracyFt: 30 }, 'onFinal'],
    ['accuracy of 31 ft', { distanceNm: 0.2, verticalAccuracyFt: 31 }, 'inaccurateAltitude'],
    ['no stated accuracy', { distanceNm: 0.2, verticalAccuracyFt: null }, 'onFinal'],
  ])('%s', (_description, position, expectedStatus) => {
    const { status, verticalNeedleDots } = computeAt(position);

    expect({ status, hasVerticalNeedle: verticalNeedleDots !== null }).toEqual({
      status: expectedStatus,
      hasVerticalNeedle: expectedStatus === 'onFinal',
    });
  });

  test('without a fix there is no needle, even after an alert', () => {
    expect(computeGuidance(STUTTGART_25, null, true)).toMatchObject({
      status: 'noGps',
      lateralNeedleDots: null,
      verticalNeedleDots: null,
      isLowPathAlert: false,
    });
  });

  test('on a base leg the lateral needle shows the side of the centreline', () => {
    const position = { distanceNm: 2, rightNm: -1, trackTrueDeg: COURSE_DEG + 90 };

    expect(computeAt(position).lateralNeedleDots).toBe(2.5);
  });

  test('flying away from the runway removes the lateral needle, which would read reversed', () => {
    const position = { distanceNm: 2, rightNm: -1, trackTrueDeg: COURSE_DEG - 180 };

    expect(computeAt(position).lateralNeedleDots).toBeNull();
  });

  test('off final the distance is the direct one', () => {
    expect(computeAt({ distanceNm: 4, rightNm: 3 }).distanceToThresholdNm).toBeCloseTo(5);
  });
});

describe('low-path alert', () => {
  test.each([
    [144, false, false],
    [146, false, true],
    [106, true, true],
    [104, true, false],
  ])('%i ft under the path, with a previous alert of %s, gives %s', (belowFt, was, expected) => {
    expect(computeAt({ distanceNm: 2.5, abovePathFt: -belowFt }, was).isLowPathAlert).toBe(
      expected
    );
  });

  test('it drives the needle to full up', () => {
    expect(computeAt({ distanceNm: 3, abovePathFt: -150 }).verticalNeedleDots).toBe(2.5);
  });

  test('above 1,000 ft the needle follows the formula', () => {
    expect(computeAt({ distanceNm: 5, abovePathFt: -150 }).verticalNeedleDots).toBeCloseTo(0.404);
  });
});

describe('for any course, hemisphere and side of 180°', () => {
  const arbitrarySide = fc.constantFrom(-1, 1);

  test('following the lateral needle leads towards the centreline', () => {
    assertProperty(
      fc.property(
        arbitraryApproach,
        arbitraryNumber(0.2, 14),
        arbitraryNumber(0.5, 9),
        arbitrarySide,
        (approach, distanceNm, angleDeg, side) => {
          const { threshold, courseTrueDeg } = approach;
          const position = getDestination(
            threshold,
            courseTrueDeg + 180 + side * angleDeg,
            distanceNm
          );
          const onCentreline = getDestination(threshold, courseTrueDeg + 180, distanceNm);
          const trackTrueDeg = getBearingTrueDeg(position, threshold);
          const fix = createFinalFix(approach, { distanceNm, ...position, trackTrueDeg });

          const needleDots = computeGuidance(approach, fix, false).lateralNeedleDots!;
          const corrected = getDestination(fix, trackTrueDeg + 90 * Math.sign(needleDots), 0.001);

          expect(getDistanceNm(corrected, onCentreline)).toBeLessThan(
            getDistanceNm(fix, onCentreline)
          );
        }
      )
    );
  });

  test('the vertical needle is up below the path and down above it', () => {
    assertProperty(
      fc.property(
        arbitraryApproach,
        arbitraryNumber(0.05, 14),
        arbitraryNumber(2, 500),
        arbitrarySide,
        (approach, distanceNm, errorFt, side) => {
          const pathFt = approach.thresholdElevFt + 50 + distanceNm * FEET_PER_NM * tan(3);
          const fix = createFinalFix(approach, { distanceNm, altMslFt: pathFt + side * errorFt });

          expect(Math.sign(computeGuidance(approach, fix, false).verticalNeedleDots!)).toBe(-side);
        }
      )
    );
  });

  test('both needles are centred on the path', () => {
    assertProperty(
      fc.property(arbitraryApproach, arbitraryNumber(0.05, 14), (approach, distanceNm) => {
        expect(
          computeGuidance(approach, createFinalFix(approach, { distanceNm }), false)
        ).toMatchObject({
          lateralNeedleDots: expect.closeTo(0),
          verticalNeedleDots: expect.closeTo(0),
        });
      })
    );
  });
});
