import { render } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';

import { withReloadOnNewActivity } from '@/adapters/withReloadOnNewActivity';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => undefined) }));

function mountRoot(mountCount: number) {
  const Root = withReloadOnNewActivity(() => null);
  for (let index = 0; index < mountCount; index++) render(<Root />).unmount();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
});

test('the first activity does not reload the app', () => {
  mountRoot(1);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a second activity in the same runtime reloads the app', () => {
  mountRoot(2);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the reload waits until the new activity is in the foreground', () => {
  AppState.currentState = 'background';
  mountRoot(2);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('iOS never reloads', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  mountRoot(2);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
