import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Readout } from '@/components/Readout';
import { Badge } from '@/components/ui/Badge';
import { WindDial } from '@/components/WindDial';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createQuantity, type Quantity, UNKNOWN_QUANTITY } from '@/services/formatting/quantity';
import type { CloudLayer, Conditions } from '@/services/weather/Conditions';
import type { Runway } from '@/types/airport';

import { listRunwayHeadings, toSteadyWind } from './runwayWinds';
import { useTextContext } from './useTextContext';
import {
  describeWeather,
  findMainLayer,
  formatVisibility,
  formatWind,
  type TextContext,
} from './weatherText';

/** Anything heavy or freezing, thunderstorms, hail, squalls, funnel clouds and volcanic ash. */
const HAZARDOUS_WEATHER = /\+|FZ|TS|GR|SQ|FC|VA/;

type WeatherBadge = { label: string; isHazard: boolean };
type Props = { conditions: Conditions; runways: Runway[]; isStale: boolean };

function formatCloud({ t, formatter }: TextContext, clouds: CloudLayer[] | null): Quantity {
  if (!clouds) return UNKNOWN_QUANTITY;
  const layer = findMainLayer(clouds);
  if (!layer) return createQuantity(t('weather.label.none'));
  const base = formatter.formatAltitude(layer.baseFt, 10);
  return createQuantity(`${layer.cover} ${base.value}`, base.unit);
}

function listBadges(context: TextContext, { wind, weather }: Conditions): WeatherBadge[] {
  const badges = (weather ?? []).map((group) => ({
    label: describeWeather(context, [group])[0],
    isHazard: HAZARDOUS_WEATHER.test(group.code),
  }));
  if (!wind?.gustKt) return badges;
  const speed = context.formatter.formatSpeed(wind.gustKt).text;
  return [{ label: context.t('weather.wind.gusts', { speed }), isHazard: true }, ...badges];
}

export function MetarSummary({ conditions, runways, isStale }: Props): ReactElement {
  const context = useTextContext();
  const { t, formatter } = context;
  const { isNarrow } = useWindowLayout();
  const { wind, visibility, clouds, qnhHpa } = conditions;
  const currentWind = isStale ? null : toSteadyWind(wind);
  const readoutProps = {
    fontSize: isNarrow ? 16 : 19,
    color: isStale ? 'secondaryText' : 'text',
  } as const;
  const badges = listBadges(context, conditions);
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
            quantity={formatWind(context, wind)}
            {...readoutProps}
          />
          <Readout
            label={t('weather.label.cloud')}
            quantity={formatCloud(context, clouds)}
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
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map(({ label, isHazard }, index) => (
            <Badge
              key={index}
              label={label}
              tone={isHazard ? 'caution' : 'neutral'}
              icon={isHazard ? 'warning' : undefined}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 10 },
  column: { flexGrow: 1, gap: 8 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
