import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Dimensions, PermissionsAndroid, Platform } from 'react-native';

import { createLocationSource } from '@/adapters/location/createLocationSource';
import { defineLocationTask } from '@/adapters/location/locationTask';
import { toFix } from '@/adapters/location/toFix';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const location = jest.mocked(Location);

const POSITION_WITH_46_M_GEOID = { latitude: 48, longitude: 14.75 };

function createLocation(coords: Partial<Location.LocationObjectCoords> = {}) {
  return {
    timestamp: 1_800_000_000_000.4,
    coords: {
      ...POSITION_WITH_46_M_GEOID,
      altitude: 500,
      altitudeAccuracy: 6,
      accuracy: 5,
      speed: 50,
      heading: 90,
      ...coords,
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe('altitude', () => {
  test.each([
    ['android', 'foregroundWatch'],
    ['android', 'backgroundTask'],
    ['ios', 'backgroundTask'],
  ] as const)('500 m above the ellipsoid from the %s %s is 1,490 ft MSL', (platform, origin) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(toFix(createLocation(), origin).altMslFt).toBeCloseTo(1490, -1);
  });

  test('the iOS foreground watch reports MSL already', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(toFix(createLocation(), 'foregroundWatch').altMslFt).toBeCloseTo(1640.4, 1);
  });
});

test.each([
  ['ios', { altitude: 0, altitudeAccuracy: -1, speed: -1, heading: -1 }, null],
  ['android', { altitude: 0, altitudeAccuracy: 0, speed: 0, heading: 0 }, 0],
] as const)('the markers for absent values on %s become null', (platform, coords, speedKt) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(toFix(createLocation(coords), 'foregroundWatch')).toMatchObject({
    altMslFt: null,
    verticalAccuracyFt: null,
    trackTrueDeg: null,
    speedKt,
  });
});

test('speed is converted from metres per second', () => {
  expect(toFix(createLocation(), 'foregroundWatch').speedKt).toBeCloseTo(97.2, 1);
});

test.each([
  [{ granted: true, ios: { accuracy: 'full' } }, true, 'precise'],
  [{ granted: true, android: { accuracy: 'fine' } }, true, 'precise'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ granted: false, status: 'undetermined' }, true, 'undetermined'],
  [{ granted: false, status: 'denied' }, true, 'denied'],
  [{ granted: true, android: { accuracy: 'fine' } }, false, 'disabled'],
])(
  'permission %j with services enabled %s is %s',
  async (permission, isEnabled, expectedAccess) => {
    location.getForegroundPermissionsAsync.mockResolvedValue(permission as never);
    location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    expect(await createLocationSource().getAccess()).toBe(expectedAccess);
  }
);

test('a watch that is stopped before it has started is removed', async () => {
  const subscription = { remove: jest.fn() };
  location.watchPositionAsync.mockResolvedValue(subscription);

  createLocationSource().watchFixes(jest.fn())();
  await new Promise(setImmediate);

  expect(subscription.remove).toHaveBeenCalled();
});

test.each([
  [33, [['android.permission.POST_NOTIFICATIONS']]],
  [32, []],
])('granting location on Android API %d also requests %j', async (apiLevel, expectedRequests) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true } as never);

  await createLocationSource().requestAccess();

  expect(request.mock.calls).toEqual(expectedRequests);
});

describe('a failed watch', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    location.watchPositionAsync.mockReset().mockResolvedValue({ remove: jest.fn() });
  });
  afterEach(() => jest.useRealTimers());

  test('starts again after an error event', async () => {
    createLocationSource().watchFixes(jest.fn());

    location.watchPositionAsync.mock.lastCall![2]!('Location is unavailable');
    await jest.runAllTimersAsync();

    expect(location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('starts again after a rejected start', async () => {
    location.watchPositionAsync.mockRejectedValueOnce(new Error('Location is unavailable'));

    createLocationSource().watchFixes(jest.fn());
    await jest.runAllTimersAsync();

    expect(location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('does not start again once it is stopped', async () => {
    location.watchPositionAsync.mockRejectedValueOnce(new Error('Location is unavailable'));

    createLocationSource().watchFixes(jest.fn())();
    await jest.runAllTimersAsync();

    expect(location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['portrait', { width: 390, height: 844 }, 120],
  ['landscape', { width: 844, height: 390 }, null],
])('in %s (%j) a compass reading of 120° gives %p', (_orientation, size, expectedHeadingDeg) => {
  const listener = jest.fn();
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...size, scale: 3, fontScale: 1 });
  location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  createLocationSource().watchCompass(listener);

  location.watchHeadingAsync.mock.lastCall![0]({ magHeading: 120, trueHeading: 123, accuracy: 3 });

  expect(listener).toHaveBeenCalledWith(expectedHeadingDeg);
});

test('an uncalibrated compass gives no heading', () => {
  const listener = jest.fn();
  location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  createLocationSource().watchCompass(listener);

  location.watchHeadingAsync.mock.lastCall![0]({ magHeading: 120, trueHeading: 123, accuracy: 0 });

  expect(listener).toHaveBeenCalledWith(null);
});

test('background updates run every second, never pause, and use a foreground service', async () => {
  await createLocationSource().startBackgroundUpdates({ title: 'Title', body: 'Body' });

  expect(location.startLocationUpdatesAsync.mock.lastCall![1]).toMatchObject({
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Title' },
  });
});

test('stopping background updates that never started calls nothing', async () => {
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await createLocationSource().stopBackgroundUpdates();

  expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('the background task passes on each batch as fixes', async () => {
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);

  const runTask = jest.mocked(defineTask).mock.lastCall![1];
  await runTask({ data: { locations: [createLocation()] } } as never);

  expect(handleFixes).toHaveBeenCalledWith([expect.objectContaining({ t: 1_800_000_000_000 })]);
});
