import { createAirspaceStatusStore } from '@/modules/map/airspace/airspaceStatusStore';
import { createAirspace } from '@/test/support/createAirspace';
import { createFix } from '@/test/support/createFix';
import type { Fix } from '@/types/position';

function createStore() {
  const findInBounds = jest.fn(async () => [createAirspace()]);
  const store = createAirspaceStatusStore({ repository: { findInBounds }, onNewWarning() {} });
  async function sendFix(overrides: Partial<Fix> = {}) {
    store.getState().receiveFix(createFix(overrides), 0);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return { store, findInBounds, sendFix };
}

test('airspace is loaded again only after 15 NM', async () => {
  const { findInBounds, sendFix } = createStore();
  for (const lat of [48.5, 48.6, 48.7, 48.8]) await sendFix({ lat });
  expect(findInBounds).toHaveBeenCalledTimes(2);
});

test('a failed load is reported until the next fix repeats it', async () => {
  const { store, findInBounds, sendFix } = createStore();
  findInBounds.mockRejectedValueOnce(new Error('disk I/O error'));
  await sendFix();
  expect(store.getState().hasLoadError).toBe(true);
  await sendFix();
  expect(store.getState().hasLoadError).toBe(false);
});

test('a first fix inside an airspace gives no warning once it has loaded', async () => {
  const { store, sendFix } = createStore();
  await sendFix({ lat: 48.7, lon: 9.2 });
  expect(store.getState().warning).toBeNull();
});

test('an expired fix clears the warning', async () => {
  const { store, sendFix } = createStore();
  await sendFix();
  expect(store.getState().warning).not.toBeNull();
  store.getState().receiveFix(null, null);
  expect(store.getState().warning).toBeNull();
});

test('a similar fix keeps the identity of the warning', async () => {
  const { store, sendFix } = createStore();
  await sendFix();
  const { warning } = store.getState();
  await sendFix({ lat: 48.5005 });
  expect(store.getState().warning).toBe(warning);
});
