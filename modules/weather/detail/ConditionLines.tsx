import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Conditions, WeatherGroup } from '@/services/weather/Conditions';

import { IconLine } from './IconLine';
import { isHazardous } from '../hazards';
import { useTextContext } from '../useTextContext';
import {
  describeClouds,
  describeVisibility,
  describeWeather,
  describeWind,
  describeWindShear,
  type TextContext,
} from '../weatherText';

const PRECIPITATION_ICONS: [RegExp, IconName][] = [
  [/SN|SG|IC/, 'snow-outline'],
  [/RA|DZ|SH|UP/, 'rainy-outline'],
];

type Line = ComponentProps<typeof IconLine>;
type Props = { conditions: Conditions };

function getWeatherIcon(group: WeatherGroup): IconName {
  if (isHazardous(group)) return 'warning';
  const match = PRECIPITATION_ICONS.find(([pattern]) => pattern.test(group.code));
  return match?.[1] ?? 'reorder-three-outline';
}

function listWeatherLines(context: TextContext, weather: WeatherGroup[]): Line[] {
  return describeWeather(context, weather).map((text, index) => {
    const group = weather.at(index);
    return group
      ? { icon: getWeatherIcon(group), text, isCaution: isHazardous(group) }
      : { icon: 'checkmark', text };
  });
}

function listLines(context: TextContext, conditions: Conditions): Line[] {
  const { t, formatter } = context;
  const { wind, windShears, visibility, weather, clouds, qnhHpa } = conditions;
  const lines: Line[] = [];
  if (wind) lines.push({ icon: 'flag-outline', text: describeWind(context, wind) });
  for (const shear of windShears ?? []) {
    lines.push({ icon: 'warning', text: describeWindShear(context, shear), isCaution: true });
  }
  if (visibility)
    lines.push({ icon: 'eye-outline', text: describeVisibility(formatter, visibility) });
  if (weather) lines.push(...listWeatherLines(context, weather));
  if (clouds) {
    lines.push({ icon: 'cloud-outline', text: describeClouds(context, conditions).join('\n') });
  }
  if (qnhHpa !== null) {
    const text = `${t('weather.label.qnh')} ${formatter.formatPressure(qnhHpa).text}`;
    lines.push({ icon: 'speedometer-outline', text });
  }
  return lines;
}

/** One line for each element that `conditions` state. */
export function ConditionLines({ conditions }: Props): ReactElement {
  const lines = listLines(useTextContext(), conditions);
  const { isWide } = useWindowLayout();
  return (
    <View style={[styles.lines, isWide && styles.wideLines]}>
      {lines.map((line, index) => (
        <IconLine key={index} {...line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 3 },
  wideLines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18 },
});
