import { toTrackPoint } from '@/aviation/fixes';
import { repairClockJumps } from '@/aviation/repairClockJumps';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';

import { TEST_TIME } from '../../support/openTestStorage';

const HOUR_MS = 3_600_000;
const DOWNWIND_INDEX = 400;
const points = generateCircuitFlight({ startTime: TEST_TIME }).map(toTrackPoint);

test.each([
  ['ahead', HOUR_MS],
  ['behind', -HOUR_MS],
])(
  'points from before a correction in flight of a clock that was %s are redated',
  (_name, errorMs) => {
    const misdatedPoints = points.map((point, index) =>
      index < DOWNWIND_INDEX ? { ...point, t: point.t + errorMs } : point
    );

    expect(repairClockJumps(misdatedPoints)).toEqual(points);
  }
);

test('a GPS gap in flight is not a clock jump', () => {
  const pointsWithGap = [...points.slice(0, DOWNWIND_INDEX), ...points.slice(DOWNWIND_INDEX + 120)];

  expect(repairClockJumps(pointsWithGap)).toEqual(pointsWithGap);
});

test('a long pause while parked is not a clock jump', () => {
  const parkedPoints = [points[0], { ...points[1], t: points[1].t + HOUR_MS }];

  expect(repairClockJumps(parkedPoints)).toEqual(parkedPoints);
});
