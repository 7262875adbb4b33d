import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener } from 'expo-network';
import { AppState, BackHandler } from 'react-native';

import { createDevice } from '@/adapters/createDevice';
import { createNetworkStatus } from '@/adapters/createNetworkStatus';

jest.mock('expo-keep-awake');
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({}),
}));

test('releasing one wake lock leaves the other active', () => {
  const device = createDevice();
  const releaseFirstLock = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseFirstLock();

  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});

test('only the active state counts as the foreground', () => {
  const listener = jest.fn();
  createDevice().onForeground(listener);
  const reportState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  reportState('background');
  reportState('inactive');
  reportState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a back button listener consumes the press', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createDevice().onBackButton(listener);
  const reportPress = addEventListener.mock.lastCall![1] as () => boolean;

  const isConsumed = reportPress();

  expect([isConsumed, listener.mock.calls.length]).toEqual([true, 1]);
});

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true }, true],
])('network state %j is online: %s', (state, expectedIsOnline) => {
  const network = createNetworkStatus();

  jest.mocked(addNetworkStateListener).mock.lastCall![0](state);

  expect(network.isOnline()).toBe(expectedIsOnline);
});
