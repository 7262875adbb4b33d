import type { EpochMs } from '@/types/time';

export const HEALTH_KINDS = ['spo2', 'heartRate', 'hrv', 'skinTemp'] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

/** In display order. Measures of one kind are not comparable, so they are never combined. */
export const HEALTH_MEASURES = {
  spo2: { kind: 'spo2', unit: '%' },
  heartRate: { kind: 'heartRate', unit: 'bpm' },
  hrvSdnn: { kind: 'hrv', unit: 'ms' },
  hrvRmssd: { kind: 'hrv', unit: 'ms' },
  skinTemp: { kind: 'skinTemp', unit: '°C' },
  /** The difference from a baseline that the source app does not state. */
  skinTempChange: { kind: 'skinTemp', unit: 'Δ°C' },
  bodyTemp: { kind: 'skinTemp', unit: '°C' },
} as const satisfies Record<string, { kind: HealthKind; unit: string }>;

export type HealthMeasure = keyof typeof HEALTH_MEASURES;

export type HealthReading = {
  kind: HealthKind;
  measure: HealthMeasure;
  t: EpochMs;
  value: number;
  unit: string;
  sourceApp: string | null;
};

export function createReading(fields: Omit<HealthReading, 'kind' | 'unit'>): HealthReading {
  return { ...fields, ...HEALTH_MEASURES[fields.measure] };
}
