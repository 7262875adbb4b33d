import type { Conditions, WeatherGroup } from '@/services/weather/Conditions';

import { describeWeather, describeWindShear, type TextContext } from './weatherText';

/** Thunder, freezing, hail, ice pellets, squalls, funnel clouds, ash, dust and sand storms. */
const HAZARDOUS_CODES = ['TS', 'FZ', 'GR', 'GS', 'PL', 'SQ', 'FC', 'VA', 'DS', 'SS'];

export function isHazardous({ intensity, descriptor, phenomena }: WeatherGroup): boolean {
  const codes = [descriptor ?? '', ...phenomena];
  return intensity === '+' || codes.some((code) => HAZARDOUS_CODES.includes(code));
}

/** What a flight category does not show, each once: weather, cloud types, shear and gusts. */
export function listHazards(context: TextContext, conditionsList: Conditions[]): string[] {
  const { t, formatter } = context;
  const weather = conditionsList.flatMap((conditions) => conditions.weather ?? []);
  const hasThunderstorm = weather.some(({ descriptor }) => descriptor === 'TS');
  const cloudTypes = conditionsList
    .flatMap(({ clouds }) => clouds ?? [])
    .flatMap(({ convectiveType }) => (hasThunderstorm ? [] : (convectiveType ?? [])));
  const shears = conditionsList.flatMap(({ windShears }) => windShears ?? []);
  const gustKt = Math.max(0, ...conditionsList.map(({ wind }) => wind?.gustKt ?? 0));
  const labels = [
    ...weather.filter(isHazardous).flatMap((group) => describeWeather(context, [group])),
    ...cloudTypes.map((type) => t(`weather.convectiveCloud.${type}`)),
    ...shears.map((shear) =>
      'wind' in shear ? t('weather.wind.shear') : describeWindShear(context, shear)
    ),
    ...(gustKt > 0 ? [t('weather.wind.gusts', { speed: formatter.formatSpeed(gustKt).text })] : []),
  ];
  return [...new Set(labels)];
}
