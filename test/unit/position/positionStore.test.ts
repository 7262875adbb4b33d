import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { createFakeLocationSource } from '@/dev/fakes/createFakeLocationSource';
import { selectGpsStatus, selectHeadingMagneticDeg } from '@/modules/position/positionSelectors';
import { createPositionStore } from '@/modules/position/positionStore';

import { createFix } from '../../support/createFix';
import { TEST_TIME } from '../../support/openTestStorage';

function createTestStore(deviceTime = TEST_TIME) {
  const location = createFakeLocationSource('precise', async () => {});
  return createPositionStore({ location, clock: createFakeClock(deviceTime) });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the status is searching before the first fix', () => {
  expect(selectGpsStatus(createTestStore().getState())).toBe('searching');
});

test('a fix expires after 10 s', () => {
  const store = createTestStore();
  store.getState().receiveFix(createFix());

  jest.advanceTimersByTime(10_000);

  expect(selectGpsStatus(store.getState())).toBe('lost');
});

test('a fix expires for guidance after 3 s, while the map still uses it', () => {
  const store = createTestStore();
  store.getState().receiveFix(createFix());

  jest.advanceTimersByTime(3_000);

  expect(store.getState()).toMatchObject({ guidanceFix: null, fix: createFix() });
});

test('a repeated fix does not postpone the expiry', () => {
  const store = createTestStore();
  store.getState().receiveFix(createFix());
  jest.advanceTimersByTime(9_000);

  store.getState().receiveFix(createFix());
  jest.advanceTimersByTime(1_000);

  expect(store.getState().fix).toBeNull();
});

test('a fix with an accuracy worse than 100 m ends the current fix', () => {
  const store = createTestStore();
  store.getState().receiveFix(createFix());

  store.getState().receiveFix(createFix({ t: TEST_TIME + 1000, horizontalAccuracyM: 101 }));

  expect(store.getState().fix).toBeNull();
});

test('a cached position from an hour ago is not a fix', () => {
  const store = createTestStore();

  store.getState().receiveFix(createFix({ t: TEST_TIME - 3_600_000 }));

  expect(store.getState().fix).toBeNull();
});

test('consecutive fixes are accepted when the device clock is an hour ahead', () => {
  const store = createTestStore(TEST_TIME + 3_600_000);

  store.getState().receiveFix(createFix());
  store.getState().receiveFix(createFix({ t: TEST_TIME + 1000 }));

  expect(selectGpsStatus(store.getState())).toBe('valid');
});

test('in motion the magnetic heading is the track minus the declination', () => {
  const store = createTestStore();
  store.getState().receiveCompassHeading(200);

  store.getState().receiveFix(createFix({ trackTrueDeg: 15 }));

  const state = store.getState();
  expect(selectHeadingMagneticDeg(state)).toBeCloseTo(15 - state.declinationDeg!);
});

test('at a standstill the magnetic heading is the compass', () => {
  const store = createTestStore();
  store.getState().receiveCompassHeading(200);

  store.getState().receiveFix(createFix({ speedKt: 1, trackTrueDeg: 15 }));

  expect(selectHeadingMagneticDeg(store.getState())).toBe(200);
});

test('the vertical speed averages out alternating altitude noise', () => {
  const store = createTestStore();

  for (let second = 0; second <= 8; second++) {
    const noiseFt = second % 2 === 0 ? 10 : -10;
    const altMslFt = 3000 - second * 8 + noiseFt;
    store.getState().receiveFix(createFix({ t: TEST_TIME + second * 1000, altMslFt }));
  }

  expect(store.getState().verticalSpeedFpm).toBeCloseTo(-480);
});

test('the vertical speed is unknown after a single fix', () => {
  const store = createTestStore();

  store.getState().receiveFix(createFix());

  expect(store.getState().verticalSpeedFpm).toBeNull();
});

test('a fix that arrives after a newer one is ignored', () => {
  const store = createTestStore();
  store.getState().receiveFix(createFix());

  store.getState().receiveFix(createFix({ t: TEST_TIME - 1000, altMslFt: 100 }));

  expect(store.getState().fix).toEqual(createFix());
});
