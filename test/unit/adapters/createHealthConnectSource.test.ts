import { Linking } from 'react-native';

import { createHealthConnectSource } from '@/adapters/health/createHealthConnectSource';

const FROM = Date.parse('2027-01-09T13:51:00Z');
const TO = Date.parse('2027-01-09T15:03:00Z');
const time = '2027-01-09T14:20:00Z';
const metadata = { dataOrigin: 'com.sec.android.app.shealth' };
const READ_PERMISSIONS = [
  'OxygenSaturation',
  'HeartRate',
  'HeartRateVariabilityRmssd',
  'SkinTemperature',
].map((recordType) => ({ accessType: 'read', recordType }));

function setUp(records: object[] = []) {
  const library = {
    SdkAvailabilityStatus: {
      SDK_UNAVAILABLE: 1,
      SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
      SDK_AVAILABLE: 3,
    },
    getSdkStatus: jest.fn(async () => 3),
    initialize: jest.fn(async () => true),
    getGrantedPermissions: jest.fn(async () => {
      if (library.initialize.mock.calls.length === 0) throw new Error('CLIENT_NOT_INITIALIZED');
      return READ_PERMISSIONS;
    }),
    requestPermission: jest.fn(async () => READ_PERMISSIONS),
    openHealthConnectSettings: jest.fn(),
    readRecords: jest.fn().mockResolvedValue({ records, pageToken: null }),
  };
  return { library, source: createHealthConnectSource(library as never) };
}

describe('access', () => {
  it.each([
    [1, 'unavailable'],
    [2, 'updateRequired'],
    [3, 'granted'],
  ])('maps the SDK status %i to %s', async (status, expectedAccess) => {
    const { library, source } = setUp();
    library.getSdkStatus.mockResolvedValue(status);
    expect(await source.getAccess()).toBe(expectedAccess);
  });

  it('is not granted without any permission', async () => {
    const { library, source } = setUp();
    library.getGrantedPermissions.mockResolvedValue([]);
    expect(await source.getAccess()).toBe('notGranted');
  });

  it('requests read access and no write access', async () => {
    const { library, source } = setUp();
    await source.requestAccess();
    expect(library.requestPermission).toHaveBeenCalledWith(READ_PERMISSIONS);
  });

  it('opens the settings of an installed hub', async () => {
    const { library, source } = setUp();
    await source.openHub();
    expect(library.openHealthConnectSettings).toHaveBeenCalled();
  });

  it('opens the store page of an outdated hub', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { library, source } = setUp();
    library.getSdkStatus.mockResolvedValue(2);
    await source.openHub();
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('apps.healthdata'));
  });
});

describe('read', () => {
  it('returns an oxygen percentage with the name of its app', async () => {
    const { source } = setUp([{ time, percentage: 96, metadata }]);
    expect(await source.read('spo2', FROM, TO)).toEqual([
      {
        kind: 'spo2',
        measure: 'spo2',
        t: Date.parse(time),
        value: 96,
        unit: '%',
        sourceApp: 'Samsung Health',
      },
    ]);
  });

  it('names an unknown app by its package', async () => {
    const { source } = setUp([{ time, percentage: 96, metadata: { dataOrigin: 'org.example' } }]);
    expect(await source.read('spo2', FROM, TO)).toMatchObject([{ sourceApp: 'org.example' }]);
  });

  it('follows the page token until it is empty', async () => {
    const { library, source } = setUp();
    library.readRecords.mockImplementation(async (_type, { pageToken }) =>
      pageToken === 'second'
        ? { records: [{ time, percentage: 95, metadata }], pageToken: '' }
        : { records: [{ time, percentage: 97, metadata }], pageToken: 'second' }
    );
    expect(await source.read('spo2', FROM, TO)).toMatchObject([{ value: 97 }, { value: 95 }]);
  });

  it('keeps only the samples of a series that are in the window', async () => {
    const samples = [
      { time: '2027-01-09T13:50:59Z', beatsPerMinute: 70 },
      { time, beatsPerMinute: 88 },
      { time: '2027-01-09T15:03:01Z', beatsPerMinute: 72 },
    ];
    const { source } = setUp([{ samples, metadata }]);
    expect(await source.read('heartRate', FROM, TO)).toMatchObject([{ value: 88 }]);
  });

  it('asks for series that start up to a day before the window', async () => {
    const { library, source } = setUp();
    await source.read('heartRate', FROM, TO);
    expect(library.readRecords).toHaveBeenCalledWith('HeartRate', {
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-08T13:51:00.000Z',
        endTime: '2027-01-09T15:03:00.001Z',
      },
    });
  });

  it('labels HRV as RMSSD', async () => {
    const { source } = setUp([{ time, heartRateVariabilityMillis: 41, metadata }]);
    expect(await source.read('hrv', FROM, TO)).toMatchObject([{ measure: 'hrvRmssd', value: 41 }]);
  });

  it.each([
    ['adds a skin temperature delta to its baseline', { inCelsius: 33 }, 'skinTemp', 32.5],
    ['reports a delta without a baseline as a change', null, 'skinTempChange', -0.5],
  ])('%s', async (_title, baseline, measure, value) => {
    const deltas = [{ time, delta: { inCelsius: -0.5, inFahrenheit: -0.9 } }];
    const { source } = setUp([{ baseline, deltas, metadata }]);
    expect(await source.read('skinTemp', FROM, TO)).toMatchObject([{ measure, value }]);
  });

  it('returns nothing for a type that the pilot denied', async () => {
    const { library, source } = setUp([{ time, percentage: 96, metadata }]);
    library.getGrantedPermissions.mockResolvedValue(READ_PERMISSIONS.slice(1));
    expect(await source.read('spo2', FROM, TO)).toEqual([]);
  });
});
