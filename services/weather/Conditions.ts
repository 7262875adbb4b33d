import type { CloudQuantity, Descriptive, Intensity, Phenomenon } from 'metar-taf-parser';

export type ReportedWind = {
  /** `null` for a variable wind. */
  fromTrueDeg: number | null;
  speedKt: number;
  gustKt: number | null;
  variation: { fromDeg: number; toDeg: number } | null;
};

export type Visibility = { distanceM: number; bound: 'above' | 'below' | null };

export type CloudLayer = {
  /** `VV` is an obscured sky, whose `baseFt` is the vertical visibility. */
  cover: Exclude<`${CloudQuantity}`, 'SKC' | 'NSC'> | 'VV';
  /** Above the aerodrome; `null` when the station could not measure it. */
  baseFt: number | null;
  convectiveType: 'CB' | 'TCU' | null;
};

export type WeatherGroup = {
  code: string;
  intensity: `${Intensity}` | null;
  descriptor: `${Descriptive}` | null;
  phenomena: `${Phenomenon}`[];
};

/** `null` means not reported. An empty list means reported as none. */
export type Conditions = {
  wind: ReportedWind | null;
  visibility: Visibility | null;
  clouds: CloudLayer[] | null;
  weather: WeatherGroup[] | null;
  temperatureC: number | null;
  dewpointC: number | null;
  qnhHpa: number | null;
};

export const NO_CONDITIONS: Conditions = {
  wind: null,
  visibility: null,
  clouds: null,
  weather: null,
  temperatureC: null,
  dewpointC: null,
  qnhHpa: null,
};

/** A change group states only what changes. */
export function applyChange(previous: Conditions, change: Conditions): Conditions {
  return {
    ...previous,
    wind: change.wind ?? previous.wind,
    visibility: change.visibility ?? previous.visibility,
    clouds: change.clouds ?? previous.clouds,
    weather: change.weather ?? previous.weather,
  };
}
