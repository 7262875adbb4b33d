import type { ReactElement } from 'react';

import { getDensityAltitudeFt, getPressureAltitudeFt } from '@/aviation/flight-computer/atmosphere';
import { DividedList } from '@/components/ui/DividedList';
import { MS_PER_MINUTE } from '@/constants/time';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';
import type { Conditions } from '@/services/weather/Conditions';
import type { DecodedMetar } from '@/services/weather/decodeMetar';
import { isCeiling, listMeasuredLayers } from '@/services/weather/flightCategory';
import type { EpochMs } from '@/types/time';

import { ChangeRow } from './ChangeRow';
import { FactRow } from './FactRow';
import { useTextContext } from '../useTextContext';
import {
  describeClouds,
  describeVisibility,
  describeVisualRange,
  describeWeather,
  formatPeriod,
  type TextContext,
} from '../weatherText';

type Props = { metar: DecodedMetar; observedAt: EpochMs; elevationFt: number | null };

function getFieldDensityAltitudeFt(
  { qnhHpa, temperatureC }: Conditions,
  elevationFt: number | null
): number | null {
  if (elevationFt === null || qnhHpa === null || temperatureC === null) return null;
  return getDensityAltitudeFt(getPressureAltitudeFt(elevationFt, qnhHpa), temperatureC);
}

function describeCeiling({ t, formatter }: TextContext, { clouds }: Conditions): string {
  if (!clouds) return UNKNOWN_TEXT;
  const ceiling = listMeasuredLayers(clouds).find(
    (layer) => isCeiling(layer) || layer.cover === null
  );
  if (ceiling?.cover === null) return UNKNOWN_TEXT;
  return ceiling ? formatter.formatAltitude(ceiling.baseFt, 10).text : t('weather.label.none');
}

/** What the summary above it leaves out. */
export function MetarFacts({ metar, observedAt, elevationFt }: Props): ReactElement {
  const context = useTextContext();
  const { t, formatter } = context;
  const { conditions, trends, isAutomatic, isSteady } = metar;
  const { minVisibility, runwayVisualRanges, recentWeather } = conditions;
  const variation = conditions.wind?.variation;
  const densityAltitudeFt = getFieldDensityAltitudeFt(conditions, elevationFt);
  return (
    <DividedList>
      <FactRow
        label={t(isAutomatic ? 'weather.label.observedAutomatically' : 'weather.label.observed')}
        value={formatPeriod(formatter, observedAt, null)}
      />
      {variation && (
        <FactRow
          label={t('weather.label.variation')}
          value={[variation.fromDeg, variation.toDeg]
            .map((bearingDeg) => formatter.formatBearing(bearingDeg, 'true').text)
            .join(' – ')}
        />
      )}
      {minVisibility && (
        <FactRow
          label={t('weather.label.minVisibility')}
          value={describeVisibility(formatter, minVisibility)}
        />
      )}
      {runwayVisualRanges && (
        <FactRow
          label={t('weather.label.runwayVisualRange')}
          value={runwayVisualRanges
            .map((range) => describeVisualRange(formatter, range))
            .join('\n')}
        />
      )}
      {recentWeather && (
        <FactRow
          label={t('weather.label.recentWeather')}
          value={describeWeather(context, recentWeather).join('\n')}
        />
      )}
      <FactRow
        label={t('weather.label.cloud')}
        value={describeClouds(context, conditions).join('\n')}
      />
      <FactRow label={t('weather.label.ceiling')} value={describeCeiling(context, conditions)} />
      <FactRow
        label={t('weather.label.temperature')}
        value={formatter.formatTemperature(conditions.temperatureC).text}
      />
      <FactRow
        label={t('weather.label.dewpoint')}
        value={formatter.formatTemperature(conditions.dewpointC).text}
      />
      <FactRow
        label={t('weather.label.densityAltitude')}
        value={formatter.formatAltitude(densityAltitudeFt, 10).text}
      />
      {isSteady && <FactRow label={t('weather.label.trend')} value={t('weather.forecast.NOSIG')} />}
      {trends.map(({ type, startOffsetMin, endOffsetMin, change, category }, index) => (
        <ChangeRow
          key={index}
          title={t(`weather.forecast.${type}`)}
          period={formatPeriod(
            formatter,
            observedAt + startOffsetMin * MS_PER_MINUTE,
            observedAt + endOffsetMin * MS_PER_MINUTE
          )}
          change={change}
          category={category}
        />
      ))}
    </DividedList>
  );
}
