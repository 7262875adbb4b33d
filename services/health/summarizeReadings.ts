import { HEALTH_MEASURES, type HealthMeasure, type HealthReading } from './HealthReading';

export type MeasureSummary = {
  measure: HealthMeasure;
  /** At least one. */
  readings: HealthReading[];
  minimum: number;
  /** The mean of the readings, not weighted by time. */
  average: number;
  maximum: number;
  sourceApps: string[];
};

function summarizeMeasure(readings: HealthReading[]): MeasureSummary {
  const values = readings.map(({ value }) => value);
  return {
    measure: readings[0].measure,
    readings,
    minimum: values.reduce((a, b) => Math.min(a, b)),
    average: values.reduce((a, b) => a + b) / values.length,
    maximum: values.reduce((a, b) => Math.max(a, b)),
    sourceApps: [...new Set(readings.flatMap(({ sourceApp }) => sourceApp ?? []))],
  };
}

/** Returns one summary for each measure that has readings, in display order. */
export function summarizeReadings(readings: HealthReading[]): MeasureSummary[] {
  return Object.keys(HEALTH_MEASURES)
    .map((measure) => readings.filter((reading) => reading.measure === measure))
    .filter((group) => group.length > 0)
    .map(summarizeMeasure);
}
