import { createWarningTracker } from '@/aviation/airspace/createWarningTracker';
import { MS_PER_MINUTE } from '@/constants/time';
import { createAirspace, createLimit } from '@/test/support/createAirspace';

const airspace = createAirspace();
const CLEAR = { occupied: [], entries: [], isAirborne: true, altitudeFt: 3000 };
const AHEAD = { ...CLEAR, entries: [{ airspace, minutesToEntry: 2.4 }] };
const INSIDE = { ...CLEAR, occupied: [airspace] };
const PARKED_INSIDE = { ...INSIDE, isAirborne: false };

function createWarnedTracker() {
  const tracker = createWarningTracker();
  tracker.update(AHEAD, 0);
  return tracker;
}

test('the time to entry is rounded up to minutes', () => {
  expect(createWarnedTracker().getWarning()).toMatchObject({ airspace, minutesToEntry: 3 });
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
  expect(tracker.getWarning()).toMatchObject({ airspace, minutesToEntry: 0 });
});

test('the airspace that a flight starts in gives no warning', () => {
  const tracker = createWarningTracker();
  tracker.update(INSIDE, 0);
  expect(tracker.getWarning()).toBeNull();
});

test('an entry that was not predicted gives a warning', () => {
  const tracker = createWarningTracker();
  tracker.update(CLEAR, 0);
  expect(tracker.update(INSIDE, 1000)).toEqual([
    { airspace, minutesToEntry: 0, isUncertain: false },
  ]);
});

test('entering class E gives no warning', () => {
  const tracker = createWarningTracker();
  tracker.update(CLEAR, 0);
  const occupied = [createAirspace({ kind: 'TMA', icaoClass: 'E' })];
  expect(tracker.update({ ...CLEAR, occupied }, 1000)).toEqual([]);
});

test('a take-off in a CTR gives no warning', () => {
  const tracker = createWarningTracker();
  tracker.update(PARKED_INSIDE, 0);
  expect(tracker.update(INSIDE, 1000)).toEqual([]);
});

test('a take-off under an AGL floor gives an uncertain warning', () => {
  const tracker = createWarningTracker();
  const occupied = [createAirspace({ floor: createLimit(1000, 'AGL') })];
  tracker.update({ ...PARKED_INSIDE, occupied }, 0);
  expect(tracker.update({ ...INSIDE, occupied }, 1000)).toMatchObject([{ isUncertain: true }]);
});

test('an unacknowledged warning ends after the landing', () => {
  const tracker = createWarnedTracker();
  tracker.update(INSIDE, 1000);
  tracker.update(PARKED_INSIDE, 12_000);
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
  tracker.update({ ...CLEAR, entries: [...AHEAD.entries, nextEntry] }, 0);
  tracker.acknowledge(airspace);
  expect(tracker.getWarning()).toMatchObject(nextEntry);
});

test('an airspace that two sources hold warns once', () => {
  const duplicate = { airspace: createAirspace({ id: 'copy' }), minutesToEntry: 2.4 };
  const assessment = { ...CLEAR, entries: [...AHEAD.entries, duplicate] };
  expect(createWarningTracker().update(assessment, 0)).toHaveLength(1);
});
