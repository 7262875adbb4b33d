import type { RecordResult } from 'react-native-health-connect';

import {
  createReading,
  type HealthMeasure,
  type HealthReading,
} from '@/services/health/HealthReading';

/** Health Connect names a source by its package. Any other package is shown as it is. */
const APP_NAMES: Record<string, string> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'fi.polar.polarflow': 'Polar Flow',
};

function toReading(
  { metadata }: { metadata?: { dataOrigin?: string } },
  measure: HealthMeasure,
  time: string,
  value: number
): HealthReading {
  const packageName = metadata?.dataOrigin;
  const sourceApp = packageName ? (APP_NAMES[packageName] ?? packageName) : null;
  return createReading({ measure, t: Date.parse(time), value, sourceApp });
}

export function convertOxygenRecord(record: RecordResult<'OxygenSaturation'>): HealthReading {
  return toReading(record, 'spo2', record.time, record.percentage);
}

export function convertHeartRateRecord(record: RecordResult<'HeartRate'>): HealthReading[] {
  return record.samples.map(({ time, beatsPerMinute }) =>
    toReading(record, 'heartRate', time, beatsPerMinute)
  );
}

export function convertHrvRecord(record: RecordResult<'HeartRateVariabilityRmssd'>): HealthReading {
  return toReading(record, 'hrvRmssd', record.time, record.heartRateVariabilityMillis);
}

/** A delta is a temperature only together with its record's baseline. */
export function convertSkinRecord(record: RecordResult<'SkinTemperature'>): HealthReading[] {
  const { baseline, deltas } = record;
  return deltas.map(({ time, delta }) =>
    baseline
      ? toReading(record, 'skinTemp', time, baseline.inCelsius + delta.inCelsius)
      : toReading(record, 'skinTempChange', time, delta.inCelsius)
  );
}
