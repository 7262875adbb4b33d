import { createWarningTracker } from '@/aviation/airspace/createWarningTracker';
import { MS_PER_MINUTE } from '@/constants/time';
import { createAirspace } from '@/test/support/createAirspace';

const airspace = createAirspace();
const AHEAD = { occupied: [], entries: [{ airspace, minutesToEntry: 2.4 }] };
const INSIDE = { occupied: [airspace], entries: [] };
const CLEAR = { occupied: [], entries: [] };

function createWarnedTracker() {
  const tracker = createWarningTracker();
  tracker.update(AHEAD, 0);
  return tracker;
}

test('the time to entry is rounded up to minutes', () => {
  expect(createWarnedTracker().getWarning()).toEqual({ airspace, minutesToEntry: 3 });
});

test('a warning is new only once', () => {
  expect(createWarnedTracker().update(AHEAD, 1000)).toEqual([]);
});

test.each([
  [10_000, true],
  [11_000, false],
])('%d ms after its last prediction, a warning is shown: %s', (time, isShown) => {
  const tracker = createWarnedTracker();
  tracker.update(CLEAR, time);
  expect(tracker.getWarning() !== null).toBe(isShown);
});

test('an unacknowledged warning stays after the entry', () => {
  const tracker = createWarnedTracker();
  tracker.update(INSIDE, 1000);
  expect(tracker.getWarning()).toEqual({ airspace, minutesToEntry: 0 });
});

test('the airspace that a flight starts in gives no warning', () => {
  const tracker = createWarningTracker();
  tracker.update(INSIDE, 0);
  expect(tracker.getWarning()).toBeNull();
});

test('turning back to the airspace of departure gives a warning', () => {
  const tracker = createWarningTracker();
  tracker.update(INSIDE, 0);
  expect(tracker.update(AHEAD, 3 * MS_PER_MINUTE)).toHaveLength(1);
});

test.each([
  [6, 0],
  [11, 1],
])('%d min after an acknowledged warning, there are %d new ones', (minutes, count) => {
  const tracker = createWarnedTracker();
  tracker.acknowledge(airspace);
  expect(tracker.update(AHEAD, minutes * MS_PER_MINUTE)).toHaveLength(count);
});

test('acknowledging reveals the next warning', () => {
  const tracker = createWarningTracker();
  const nextEntry = { airspace: createAirspace({ name: 'Range' }), minutesToEntry: 4 };
  tracker.update({ occupied: [], entries: [...AHEAD.entries, nextEntry] }, 0);
  tracker.acknowledge(airspace);
  expect(tracker.getWarning()).toEqual(nextEntry);
});

test('an airspace that two sources hold warns once', () => {
  const duplicate = { airspace: createAirspace({ id: 'copy' }), minutesToEntry: 2.4 };
  const assessment = { occupied: [], entries: [...AHEAD.entries, duplicate] };
  expect(createWarningTracker().update(assessment, 0)).toHaveLength(1);
});
