import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { getStationCode } from '@/services/weather/stationCode';
import type { Airport, Runway } from '@/types/airport';

import { isIntoWind, toSteadyWind } from './runwayWinds';
import { describeRunwayWind } from './runwayWindText';
import { useStationWeather } from './useStationWeather';
import { useTextContext } from './useTextContext';
import { formatAge } from './weatherText';

type Props = { airport: Airport; runway: Runway };

/** The wind components on one runway end. A stale METAR gives none. */
export function RunwayWind({ airport, runway }: Props): ReactElement | null {
  const context = useTextContext();
  const { t } = context;
  const { metar } = useStationWeather(getStationCode(airport));
  const wind = metar?.decoded?.conditions.wind;
  if (!wind || runway.trueHdg === null) return null;

  if (metar.isStale) {
    return (
      <View style={styles.staleRow}>
        <Icon name="time" size={14} color="cautionText" />
        <AppText variant="caption" color="cautionText" style={styles.staleText}>
          {metar.ageMs === null
            ? t('weather.age.unknown')
            : t('weather.runway.stale', { age: formatAge(t, metar.ageMs) })}
        </AppText>
      </View>
    );
  }
  const steadyWind = toSteadyWind(wind);
  const { components, maxCrosswind } = describeRunwayWind(context, wind, runway.trueHdg);
  const meanWind = components.map(({ text }) => text).join(' · ');
  return (
    <View style={styles.container} testID={`runway-wind-${runway.endIdent}`}>
      <AppText variant="caption">
        {maxCrosswind ? `${meanWind}\n${maxCrosswind}` : meanWind}
      </AppText>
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
