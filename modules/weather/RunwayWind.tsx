import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWindComponents } from '@/aviation/flight-computer/wind';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import type { ReportedWind } from '@/services/weather/Conditions';
import type { Airport, Runway } from '@/types/airport';

import { isIntoWind, toSteadyWind } from './runwayWinds';
import { useStationWeather } from './useStationWeather';
import { useTextContext } from './useTextContext';
import { formatAge, type TextContext } from './weatherText';

type Props = { airport: Airport; runway: Runway };

function describeComponents(
  { t, formatter }: TextContext,
  wind: ReportedWind,
  headingTrueDeg: number
): string {
  const formatSpeed = (speedKt: number): { speed: string } => ({
    speed: formatter.formatSpeed(Math.abs(speedKt)).text,
  });
  if (wind.speedKt === 0) return t('weather.wind.calm');
  const steadyWind = toSteadyWind(wind);
  if (!steadyWind) return t('weather.runway.variable', formatSpeed(wind.gustKt ?? wind.speedKt));

  const { headwindKt, crosswindKt } = getWindComponents(steadyWind, headingTrueDeg);
  const alongKey = Math.round(headwindKt) < 0 ? 'tailwind' : 'headwind';
  const acrossKey = crosswindKt < 0 ? 'crosswindLeft' : 'crosswindRight';
  const text = `${t(`weather.runway.${alongKey}`, formatSpeed(headwindKt))} · ${t(`weather.runway.${acrossKey}`, formatSpeed(crosswindKt))}`;
  if (wind.gustKt === null) return text;
  const gust = getWindComponents({ ...steadyWind, speedKt: wind.gustKt }, headingTrueDeg);
  return `${text}\n${t('weather.runway.gustCrosswind', formatSpeed(gust.crosswindKt))}`;
}

/** The wind components on one runway end. A stale METAR gives none. */
export function RunwayWind({ airport, runway }: Props): ReactElement | null {
  const context = useTextContext();
  const { t } = context;
  const { metar } = useStationWeather(airport.icaoCode);
  const wind = metar?.decoded?.conditions.wind;
  if (!wind || runway.trueHdg === null) return null;

  if (metar.isStale) {
    return (
      <View style={styles.staleRow}>
        <Icon name="time" size={14} color="cautionText" />
        <AppText variant="caption" color="cautionText" style={styles.staleText}>
          {t('weather.runway.stale', { age: formatAge(t, metar.ageMs) })}
        </AppText>
      </View>
    );
  }
  const steadyWind = toSteadyWind(wind);
  return (
    <View style={styles.container} testID={`runway-wind-${runway.endIdent}`}>
      <AppText variant="caption">{describeComponents(context, wind, runway.trueHdg)}</AppText>
      {steadyWind && isIntoWind(runway, airport.runways, steadyWind) && (
        <Badge label={t('weather.runway.intoWind')} tone="normal" icon="checkmark" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  staleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  staleText: { flexShrink: 1 },
});
