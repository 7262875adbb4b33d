import { Linking } from 'react-native';

import { createHealthKitSource } from '@/adapters/health/createHealthKitSource';

const FROM = Date.parse('2027-01-09T13:51:00Z');
const TO = Date.parse('2027-01-09T15:03:00Z');
const PREFIX = 'HKQuantityTypeIdentifier';

function createSample(quantity: number, time = FROM) {
  return {
    quantity,
    startDate: new Date(time),
    endDate: new Date(time),
    sourceRevision: { source: { name: 'Apple Watch', bundleIdentifier: 'com.apple.health' } },
  };
}

function setUp(samplesByType: Record<string, ReturnType<typeof createSample>[]> = {}) {
  const library = {
    AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
    isHealthDataAvailable: jest.fn(() => true),
    isObjectTypeAvailable: jest.fn((_identifier: string) => true),
    getRequestStatusForAuthorization: jest.fn(async () => 2),
    requestAuthorization: jest.fn(async () => true),
    queryQuantitySamples: jest.fn(
      async (identifier: string) => samplesByType[identifier.replace(PREFIX, '')] ?? []
    ),
  };
  return { library, source: createHealthKitSource(library as never) };
}

it.each([
  [0, 'notGranted'],
  [1, 'notGranted'],
  [2, 'granted'],
])('maps the request status %i to %s', async (status, expectedAccess) => {
  const { library, source } = setUp();
  library.getRequestStatusForAuthorization.mockResolvedValue(status);
  expect(await source.getAccess()).toBe(expectedAccess);
});

it('is unavailable on a device without health data', async () => {
  const { library, source } = setUp();
  library.isHealthDataAvailable.mockReturnValue(false);
  expect(await source.getAccess()).toBe('unavailable');
});

it('requests read access and no write access', async () => {
  const { library, source } = setUp();
  await source.requestAccess();
  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'OxygenSaturation',
      'HeartRate',
      'HeartRateVariabilitySDNN',
      'HeartRateVariabilityRMSSD',
      'BodyTemperature',
    ].map((name) => PREFIX + name),
  });
});

it('converts an oxygen fraction to a percentage', async () => {
  const { source } = setUp({ OxygenSaturation: [createSample(0.96)] });
  expect(await source.read('spo2', FROM, TO)).toEqual([
    { kind: 'spo2', measure: 'spo2', t: FROM, value: 96, unit: '%', sourceApp: 'Apple Watch' },
  ]);
});

it('queries the whole window without a limit and with an explicit unit', async () => {
  const { library, source } = setUp();
  await source.read('heartRate', FROM, TO);
  expect(library.queryQuantitySamples).toHaveBeenCalledWith(`${PREFIX}HeartRate`, {
    limit: 0,
    unit: 'count/min',
    filter: { date: { startDate: new Date(FROM), endDate: new Date(TO + 1) } },
  });
});

it('drops a sample that starts before the window', async () => {
  const { source } = setUp({ HeartRate: [createSample(70, FROM - 1), createSample(80, TO)] });
  expect(await source.read('heartRate', FROM, TO)).toMatchObject([{ value: 80 }]);
});

it('keeps SDNN and RMSSD apart', async () => {
  const { source } = setUp({
    HeartRateVariabilitySDNN: [createSample(52)],
    HeartRateVariabilityRMSSD: [createSample(38)],
  });
  expect(await source.read('hrv', FROM, TO)).toMatchObject([
    { measure: 'hrvSdnn', value: 52 },
    { measure: 'hrvRmssd', value: 38 },
  ]);
});

it('does not query a type that the iOS version lacks', async () => {
  const { library, source } = setUp();
  library.isObjectTypeAvailable.mockImplementation((identifier) => !identifier.endsWith('RMSSD'));
  await source.read('hrv', FROM, TO);
  expect(library.queryQuantitySamples.mock.calls.map(([identifier]) => identifier)).toEqual([
    `${PREFIX}HeartRateVariabilitySDNN`,
  ]);
});

it('labels a body temperature as such', async () => {
  const { source } = setUp({ BodyTemperature: [createSample(36.8)] });
  expect(await source.read('skinTemp', FROM, TO)).toMatchObject([{ measure: 'bodyTemp' }]);
});

it('opens the Health app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await setUp().source.openHub();
  expect(openUrl).toHaveBeenCalledWith('x-apple-health://');
});
