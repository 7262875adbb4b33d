import type { ReactElement } from 'react';

import { getDensityAltitudeFt, getPressureAltitudeFt } from '@/aviation/flight-computer/atmosphere';
import { DividedList } from '@/components/ui/DividedList';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';
import type { Conditions } from '@/services/weather/Conditions';
import type { DecodedMetar } from '@/services/weather/decodeMetar';
import { isCeiling } from '@/services/weather/flightCategory';
import type { EpochMs } from '@/types/time';

import { ChangeRow } from './ChangeRow';
import { FactRow } from './FactRow';
import { useTextContext } from '../useTextContext';
import { describeClouds, type TextContext } from '../weatherText';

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
  const ceiling = clouds.find(isCeiling);
  return ceiling ? formatter.formatAltitude(ceiling.baseFt, 10).text : t('weather.label.none');
}

/** What the summary above it leaves out. */
export function MetarFacts({ metar, observedAt, elevationFt }: Props): ReactElement {
  const context = useTextContext();
  const { t, formatter } = context;
  const { conditions, trends } = metar;
  const variation = conditions.wind?.variation;
  const densityAltitudeFt = getFieldDensityAltitudeFt(conditions, elevationFt);
  return (
    <DividedList>
      <FactRow
        label={t('weather.label.observed')}
        value={`${formatter.formatDate(observedAt, 'day')} · ${formatter.formatTime(observedAt).text}`}
      />
      {variation && (
        <FactRow
          label={t('weather.label.variation')}
          value={[variation.fromDeg, variation.toDeg]
            .map((bearingDeg) => formatter.formatBearing(bearingDeg, 'true').text)
            .join(' – ')}
        />
      )}
      <FactRow
        label={t('weather.label.cloud')}
        value={describeClouds(context, conditions.clouds).join('\n')}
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
      {trends.map(({ type, change, category }, index) => (
        <ChangeRow
          key={index}
          title={t(`weather.forecast.${type}`)}
          change={change}
          category={category}
        />
      ))}
    </DividedList>
  );
}
