import { Linking } from 'react-native';
import type * as HealthConnect from 'react-native-health-connect';

import { MS_PER_DAY } from '@/constants/time';
import type { HealthKind, HealthReading } from '@/services/health/HealthReading';
import type { HealthSource } from '@/services/health/HealthSource';
import { type ReadingWindow, selectInWindow } from '@/services/health/readingWindow';

import {
  convertHeartRateRecord,
  convertHrvRecord,
  convertOxygenRecord,
  convertSkinRecord,
} from './healthConnectRecords';

const RECORD_TYPES = {
  spo2: 'OxygenSaturation',
  heartRate: 'HeartRate',
  hrv: 'HeartRateVariabilityRmssd',
  skinTemp: 'SkinTemperature',
} as const satisfies Record<HealthKind, HealthConnect.RecordType>;

/** A record that holds a series can start this long before a sample that is in the window. */
const MAX_SERIES_DURATION_MS = MS_PER_DAY;

const STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export function createHealthConnectSource(healthConnect: typeof HealthConnect): HealthSource {
  const { SDK_AVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
    healthConnect.SdkAvailabilityStatus;

  async function getReadableTypes(): Promise<string[]> {
    await healthConnect.initialize();
    const permissions = await healthConnect.getGrantedPermissions();
    return permissions
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType);
  }

  async function readAllPages<Type extends HealthConnect.RecordType>(
    recordType: Type,
    { from, to }: ReadingWindow
  ): Promise<HealthConnect.RecordResult<Type>[]> {
    const timeRangeFilter = {
      operator: 'between',
      startTime: new Date(from).toISOString(),
      // Health Connect excludes the end time.
      endTime: new Date(to + 1).toISOString(),
    } as const;
    let page = await healthConnect.readRecords(recordType, { timeRangeFilter });
    let records = page.records;
    while (page.pageToken) {
      const { pageToken } = page;
      page = await healthConnect.readRecords(recordType, { timeRangeFilter, pageToken });
      records = records.concat(page.records);
    }
    return records;
  }

  async function readKind(kind: HealthKind, window: ReadingWindow): Promise<HealthReading[]> {
    const seriesWindow = { ...window, from: window.from - MAX_SERIES_DURATION_MS };
    switch (kind) {
      case 'spo2':
        return (await readAllPages(RECORD_TYPES[kind], window)).map(convertOxygenRecord);
      case 'hrv':
        return (await readAllPages(RECORD_TYPES[kind], window)).map(convertHrvRecord);
      case 'heartRate':
        return (await readAllPages(RECORD_TYPES[kind], seriesWindow)).flatMap(
          convertHeartRateRecord
        );
      case 'skinTemp':
        return (await readAllPages(RECORD_TYPES[kind], seriesWindow)).flatMap(convertSkinRecord);
    }
  }

  return {
    async getAccess() {
      const status = await healthConnect.getSdkStatus();
      if (status === SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'updateRequired';
      if (status !== SDK_AVAILABLE) return 'unavailable';
      return (await getReadableTypes()).length > 0 ? 'granted' : 'notGranted';
    },
    async requestAccess() {
      await healthConnect.initialize();
      await healthConnect.requestPermission(
        Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType }))
      );
    },
    async openHub() {
      if ((await healthConnect.getSdkStatus()) === SDK_AVAILABLE) {
        healthConnect.openHealthConnectSettings();
      } else {
        await Linking.openURL(STORE_URL);
      }
    },
    async read(kind, from, to) {
      // The pilot grants each type separately, and reading a denied one rejects.
      if (!(await getReadableTypes()).includes(RECORD_TYPES[kind])) return [];
      return selectInWindow(await readKind(kind, { from, to }), { from, to });
    },
  };
}
