import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { WindDial } from '@/components/WindDial';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Formatter } from '@/services/formatting/Formatter';
import { createQuantity, type Quantity, UNKNOWN_QUANTITY } from '@/services/formatting/quantity';
import type { Conditions } from '@/services/weather/Conditions';
import type { Runway } from '@/types/airport';

import { isHazardous, listHazards } from './hazards';
import { listRunwayHeadings, toSteadyWind } from './runwayWinds';
import { useTextContext } from './useTextContext';
import { WeatherBadges } from './WeatherBadges';
import { describeWeather, findMainLayer, formatVisibility, formatWind } from './weatherText';

type Props = { conditions: Conditions; runways: Runway[]; isStale: boolean };

function formatCloud(formatter: Formatter, { clouds, noCloudCode }: Conditions): Quantity {
  const layer = clouds && findMainLayer(clouds);
  if (!layer) return noCloudCode ? createQuantity(noCloudCode) : UNKNOWN_QUANTITY;
  const base = formatter.formatAltitude(layer.baseFt, 10);
  return layer.cover ? createQuantity(`${layer.cover} ${base.value}`, base.unit) : base;
}

export function MetarSummary({ conditions, runways, isStale }: Props): ReactElement {
  const context = useTextContext();
  const { t, formatter } = context;
  const { isNarrow } = useWindowLayout();
  const { wind, visibility, weather, qnhHpa } = conditions;
  const currentWind = isStale ? null : toSteadyWind(wind);
  const readoutProps = {
    fontSize: isNarrow ? 16 : 19,
    color: isStale ? 'secondaryText' : 'text',
  } as const;
  const otherWeather = (weather ?? [])
    .filter((group) => !isHazardous(group))
    .flatMap((group) => describeWeather(context, [group]));
  return (
    <>
      <View style={styles.row}>
        <WindDial
          size={isNarrow ? 68 : 98}
          runwayHeadingsDeg={listRunwayHeadings(runways, currentWind)}
          windFromDeg={currentWind?.fromDeg ?? null}
        />
        <View style={styles.column}>
          <Readout
            label={t('weather.label.wind')}
            quantity={formatWind(context, wind, 'VRB')}
            {...readoutProps}
          />
          <Readout
            label={t('weather.label.cloud')}
            quantity={formatCloud(formatter, conditions)}
            {...readoutProps}
          />
        </View>
        <View style={styles.column}>
          <Readout
            label={t('weather.label.visibility')}
            quantity={formatVisibility(formatter, visibility)}
            {...readoutProps}
          />
          <Readout
            label={t('weather.label.qnh')}
            quantity={formatter.formatPressure(qnhHpa)}
            {...readoutProps}
          />
        </View>
      </View>
      <WeatherBadges
        hazards={listHazards(context, [conditions])}
        otherWeather={otherWeather}
        testID="observed-weather"
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 10 },
  column: { flexGrow: 1, gap: 8 },
});
