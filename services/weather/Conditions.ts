import type { CloudQuantity, Descriptive, Intensity, Phenomenon } from 'metar-taf-parser';

export type ReportedWind = {
  /** `null` for a variable wind. */
  fromTrueDeg: number | null;
  speedKt: number;
  gustKt: number | null;
  variation: { fromDeg: number; toDeg: number } | null;
};

export type Visibility = {
  distanceM: number;
  bound: 'above' | 'below' | null;
  /** The direction in which it was observed, if only in one. */
  directionTrueDeg?: number;
};

export type RunwayVisualRange = { runway: string; lowest: Visibility; highest: Visibility | null };

/** A METAR names a runway, or `null` for all of them. A TAF gives the wind above the shear. */
export type WindShear = { runway: string | null } | { heightFt: number; wind: ReportedWind };

export type NoCloudCode = 'CAVOK' | 'NSC' | 'SKC' | 'CLR' | 'NCD';

export type CloudLayer = {
  /** `VV` is an obscured sky, whose `baseFt` is the vertical visibility. `null` is not measured. */
  cover: Exclude<`${CloudQuantity}`, 'SKC' | 'NSC'> | 'VV' | null;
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
  minVisibility: Visibility | null;
  runwayVisualRanges: RunwayVisualRange[] | null;
  clouds: CloudLayer[] | null;
  /** Why `clouds` is empty. Only SKC rules out high cloud. */
  noCloudCode: NoCloudCode | null;
  weather: WeatherGroup[] | null;
  recentWeather: WeatherGroup[] | null;
  windShears: WindShear[] | null;
  temperatureC: number | null;
  dewpointC: number | null;
  qnhHpa: number | null;
};

export const NO_CONDITIONS: Conditions = {
  wind: null,
  visibility: null,
  minVisibility: null,
  runwayVisualRanges: null,
  clouds: null,
  noCloudCode: null,
  weather: null,
  recentWeather: null,
  windShears: null,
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
    windShears: change.windShears,
  };
}
