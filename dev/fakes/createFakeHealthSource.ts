import { MS_PER_MINUTE } from '@/constants/time';
import {
  createReading,
  type HealthKind,
  type HealthMeasure,
  type HealthReading,
} from '@/services/health/HealthReading';
import type { HealthAccess, HealthSource } from '@/services/health/HealthSource';
import { type ReadingWindow, selectInWindow } from '@/services/health/readingWindow';

export type FakeHubState = {
  access: HealthAccess;
  /** The access that the pilot's answer to the prompt leads to. */
  accessAfterRequest: HealthAccess;
  /** The name of a set of fixed readings that cover all times, or the hub's whole content. */
  readings: keyof typeof FIXED_SERIES | HealthReading[];
  failingKinds: HealthKind[];
};

export type FakeHealthSource = HealthSource & {
  setState(changes: Partial<FakeHubState>): void;
  getHubOpenCount(): number;
};

type Series = { measure: HealthMeasure; intervalMin: number; mean: number; amplitude: number };

const FIXED_SERIES = {
  allKinds: [
    { measure: 'spo2', intervalMin: 5, mean: 96, amplitude: 2 },
    { measure: 'heartRate', intervalMin: 0.5, mean: 88, amplitude: 14 },
    { measure: 'hrvRmssd', intervalMin: 10, mean: 41, amplitude: 9 },
    { measure: 'skinTemp', intervalMin: 3, mean: 33.4, amplitude: 0.5 },
  ],
  temperatureChange: [
    { measure: 'heartRate', intervalMin: 1, mean: 88, amplitude: 14 },
    { measure: 'skinTempChange', intervalMin: 3, mean: 0.2, amplitude: 0.6 },
  ],
  none: [],
} satisfies Record<string, Series[]>;

/** A value depends only on its time, so every read of a window returns the same readings. */
function generateReadings(series: Series, { from, to }: ReadingWindow): HealthReading[] {
  const { measure, intervalMin, mean, amplitude } = series;
  const intervalMs = intervalMin * MS_PER_MINUTE;
  const readings: HealthReading[] = [];
  for (let t = Math.ceil(from / intervalMs) * intervalMs; t <= to; t += intervalMs) {
    const minutes = t / MS_PER_MINUTE;
    const wave = 0.8 * Math.sin(minutes / 9 + mean) + 0.2 * Math.sin(minutes * 1.1);
    const value = Number((mean + amplitude * wave).toFixed(amplitude < 1 ? 1 : 0));
    readings.push(createReading({ measure, t, value, sourceApp: 'Garmin Connect' }));
  }
  return readings;
}

export function createFakeHealthSource(): FakeHealthSource {
  const state: FakeHubState = {
    access: 'notGranted',
    accessAfterRequest: 'granted',
    readings: 'allKinds',
    failingKinds: [],
  };
  let hubOpenCount = 0;

  function getReadings(window: ReadingWindow): HealthReading[] {
    if (Array.isArray(state.readings)) return selectInWindow(state.readings, window);
    return FIXED_SERIES[state.readings].flatMap((series) => generateReadings(series, window));
  }

  return {
    getAccess: async () => state.access,
    requestAccess: async () => void (state.access = state.accessAfterRequest),
    openHub: async () => void (hubOpenCount += 1),
    async read(kind, from, to) {
      if (state.access !== 'granted') throw new Error(`Read ${kind} with access ${state.access}`);
      if (state.failingKinds.includes(kind)) throw new Error(`The hub failed to read ${kind}`);
      return getReadings({ from, to }).filter((reading) => reading.kind === kind);
    },
    setState: (changes) => void Object.assign(state, changes),
    getHubOpenCount: () => hubOpenCount,
  };
}
