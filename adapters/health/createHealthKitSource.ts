import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import {
  createReading,
  HEALTH_MEASURES,
  type HealthMeasure,
  type HealthReading,
} from '@/services/health/HealthReading';
import type { HealthSource } from '@/services/health/HealthSource';
import { type ReadingWindow, selectInWindow } from '@/services/health/readingWindow';

type QuantityType = {
  identifier: HealthKit.QuantityTypeIdentifier;
  measure: HealthMeasure;
  /** Without it, HealthKit replies in the unit that the user prefers. */
  unit: string;
  scale?: number;
};

/** Apple's wrist temperature is absent: it is one value per night of sleep. */
const QUANTITY_TYPES: QuantityType[] = [
  // HealthKit's percent is a fraction from 0 to 1.
  {
    identifier: 'HKQuantityTypeIdentifierOxygenSaturation',
    measure: 'spo2',
    unit: '%',
    scale: 100,
  },
  { identifier: 'HKQuantityTypeIdentifierHeartRate', measure: 'heartRate', unit: 'count/min' },
  {
    identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
    measure: 'hrvSdnn',
    unit: 'ms',
  },
  {
    identifier: 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD',
    measure: 'hrvRmssd',
    unit: 'ms',
  },
  { identifier: 'HKQuantityTypeIdentifierBodyTemperature', measure: 'bodyTemp', unit: 'degC' },
];

const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

export function createHealthKitSource(healthKit: typeof HealthKit): HealthSource {
  /** RMSSD exists from iOS 27. */
  function getAvailableTypes(): QuantityType[] {
    return QUANTITY_TYPES.filter(({ identifier }) => healthKit.isObjectTypeAvailable(identifier));
  }

  function getAuthorizationRequest(): { toRead: HealthKit.QuantityTypeIdentifier[] } {
    return { toRead: getAvailableTypes().map(({ identifier }) => identifier) };
  }

  async function readType(type: QuantityType, window: ReadingWindow): Promise<HealthReading[]> {
    const { identifier, measure, unit, scale = 1 } = type;
    const samples = await healthKit.queryQuantitySamples(identifier, {
      limit: NO_LIMIT,
      unit,
      // HealthKit excludes the end date.
      filter: { date: { startDate: new Date(window.from), endDate: new Date(window.to + 1) } },
    });
    const readings = samples.map(({ startDate, quantity, sourceRevision }) =>
      createReading({
        measure,
        t: startDate.getTime(),
        value: quantity * scale,
        sourceApp: sourceRevision.source.name,
      })
    );
    return selectInWindow(readings, window);
  }

  return {
    async getAccess() {
      if (!healthKit.isHealthDataAvailable()) return 'unavailable';
      const status = await healthKit.getRequestStatusForAuthorization(getAuthorizationRequest());
      return status === healthKit.AuthorizationRequestStatus.unnecessary ? 'granted' : 'notGranted';
    },
    async requestAccess() {
      await healthKit.requestAuthorization(getAuthorizationRequest());
    },
    openHub: () => Linking.openURL(HEALTH_APP_URL),
    async read(kind, from, to) {
      const types = getAvailableTypes().filter(
        ({ measure }) => HEALTH_MEASURES[measure].kind === kind
      );
      return (await Promise.all(types.map((type) => readType(type, { from, to })))).flat();
    },
  };
}
