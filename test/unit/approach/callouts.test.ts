import fc from 'fast-check';

import {
  createFinalFix,
  type FinalPosition,
  generateFinal,
  STUTTGART_25,
} from '@/dev/simulation/approachFixes';
import type { Fix } from '@/types/position';

import { assertProperty } from '../../support/assertProperty';
import { collectCallouts } from '../../support/collectCallouts';
import { TEST_TIME } from '../../support/openTestStorage';

const ELEVATION_FT = STUTTGART_25.thresholdElevFt;
const HEIGHT_CALLOUTS = ['1000', '500', 'minimums'];

const createFix = (position: FinalPosition) => createFinalFix(STUTTGART_25, position);
const flyFinal = (start: FinalPosition, endNm: number) => generateFinal(STUTTGART_25, start, endNm);

/** Dates the fixes one second apart. */
function replay(...legs: (Fix | null)[][]) {
  const fixes = legs.flat().map((fix, index) => fix && { ...fix, t: TEST_TIME + index * 1000 });
  return collectCallouts(STUTTGART_25, fixes);
}

async function replayTexts(...legs: (Fix | null)[][]) {
  return (await replay(...legs)).map(({ text }) => text);
}

test('an approach on the path announces the three heights in order', async () => {
  expect(await replayTexts(flyFinal({ distanceNm: 5 }, -0.3))).toEqual(HEIGHT_CALLOUTS);
});

test('of the heights, only "minimums" is urgent', async () => {
  const callouts = await replay(flyFinal({ distanceNm: 5 }, 0));

  expect(callouts.map(({ isUrgent }) => isUrgent)).toEqual([false, false, true]);
});

test('each height is announced exactly once under altitude noise', async () => {
  const fixes = flyFinal({ distanceNm: 4, speedKt: 70 }, -0.05);
  const length = { minLength: fixes.length, maxLength: fixes.length };
  await assertProperty(
    fc.asyncProperty(fc.array(fc.integer({ min: -30, max: 30 }), length), async (noiseFt) => {
      const noisyFixes = fixes.map((fix, index) => ({
        ...fix,
        altMslFt: fix.altMslFt! + noiseFt[index],
      }));

      const texts = await replayTexts(noisyFixes);

      expect(texts.filter((text) => text !== 'glideslope')).toEqual(HEIGHT_CALLOUTS);
    }),
    25
  );
});

test('joining final below a height does not announce it', async () => {
  expect(await replayTexts(flyFinal({ distanceNm: 1 }, 0.2))).toEqual(['minimums']);
});

test('a descent off final is silent', async () => {
  expect(await replayTexts(flyFinal({ distanceNm: 5, rightNm: 2 }, 0))).toEqual([]);
});

test('a height crossed without GPS is not announced late', async () => {
  const before = flyFinal({ distanceNm: 1.8 }, 1.6);
  const after = flyFinal({ distanceNm: 1.2 }, 1);

  expect(await replayTexts(before, [null], after)).toEqual([]);
});

test('a jump to far below a height does not announce it', async () => {
  expect(await replayTexts([5, 2.4].map((distanceNm) => createFix({ distanceNm })))).toEqual([]);
});

test('a flagged altitude gives no callout', async () => {
  const start = { distanceNm: 3.5, abovePathFt: -160, verticalAccuracyFt: 400 };

  expect(await replayTexts(flyFinal(start, 1))).toEqual([]);
});

test('noise in a climb does not announce a height', async () => {
  const climb = [440, 455, 470, 485, 505, 498, 530].map((heightFt) =>
    createFix({ distanceNm: 1.4, altMslFt: ELEVATION_FT + heightFt })
  );

  expect(await replayTexts(climb)).toEqual([]);
});

test.each([80, -80])('%i ft off the path at 1 NM gives "glideslope" once', async (abovePathFt) => {
  expect(await replayTexts(flyFinal({ distanceNm: 1, abovePathFt }, 0.85))).toEqual(['glideslope']);
});

test('a deviation above 1,000 ft is silent', async () => {
  expect(await replayTexts(flyFinal({ distanceNm: 8, abovePathFt: 900 }, 7))).toEqual([]);
});

test('a low-path alert after "glideslope" gives "too low" once', async () => {
  const fixes = [-120, -160, -90, -160].map((abovePathFt) =>
    createFix({ distanceNm: 1.3, abovePathFt })
  );

  expect(await replayTexts(fixes)).toEqual(['glideslope', 'too low']);
});

test('the second of two simultaneous callouts does not interrupt the first', async () => {
  const fixes = [15, -60].map((abovePathFt) => createFix({ distanceNm: 0.5, abovePathFt }));

  expect(await replay(fixes)).toMatchObject([
    { text: 'glideslope', isUrgent: true },
    { text: 'minimums', isUrgent: false },
  ]);
});

test('coming round after passing the threshold is a new approach', async () => {
  const approach = flyFinal({ distanceNm: 3.5 }, -0.3);

  expect(await replayTexts(approach, approach)).toEqual([...HEIGHT_CALLOUTS, ...HEIGHT_CALLOUTS]);
});

test('coming round after a go-around before the threshold is a new approach', async () => {
  const approach = flyFinal({ distanceNm: 2 }, 1);
  const downwind = createFix({ distanceNm: 1.8, rightNm: -1, trackTrueDeg: 74 });

  expect(await replayTexts(approach, [downwind], approach)).toEqual(['500', '500']);
});

test('leaving final for a moment is the same approach', async () => {
  const fixes = [0, 0.5, 0].map((rightNm) =>
    createFix({ distanceNm: 1, abovePathFt: 100, rightNm })
  );

  expect(await replayTexts(fixes)).toEqual(['glideslope']);
});

test('a takeoff roll before a displaced threshold is silent', async () => {
  const roll = [10, 25, 40, 55].map((speedKt, index) =>
    createFix({ distanceNm: 0.15 - index * 0.02, altMslFt: ELEVATION_FT, speedKt })
  );

  expect(await replayTexts(roll)).toEqual([]);
});
