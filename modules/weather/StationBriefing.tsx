import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { listRemainingConditions } from '@/services/weather/forecastTimeline';
import type { Airport } from '@/types/airport';

import { ForecastAge } from './ForecastAge';
import { ForecastBar } from './ForecastBar';
import { listHazards } from './hazards';
import { HeaderRow } from './HeaderRow';
import { MetarSummary } from './MetarSummary';
import { NearestStation } from './NearestStation';
import { NoReport } from './NoReport';
import { RawReport } from './RawReport';
import type { StationWeather } from './useStationWeather';
import { useTextContext } from './useTextContext';
import { WeatherBadges } from './WeatherBadges';

type Props = {
  airport: Airport | null;
  weather: StationWeather;
  onSelectNearest(ident: string): void;
};

/** The METAR at a glance, or why there is none. */
export function MetarBriefing({ airport, weather, onSelectNearest }: Props): ReactElement {
  const { metar, status } = weather;
  if (!metar) {
    return (
      <>
        <NoReport kind="METAR" status={status} />
        {airport && status === 'updated' && (
          <NearestStation airport={airport} onSelect={onSelectNearest} />
        )}
      </>
    );
  }
  return (
    <>
      {metar.decoded && (
        <MetarSummary
          conditions={metar.decoded.conditions}
          runways={airport?.runways ?? []}
          isStale={metar.isStale}
        />
      )}
      <RawReport report={metar} />
    </>
  );
}

/** The TAF at a glance. */
export function ForecastBriefing({ weather }: Pick<Props, 'weather'>): ReactElement | null {
  const context = useTextContext();
  const { taf, now } = weather;
  if (!taf) return null;
  return (
    <View style={styles.forecast}>
      <HeaderRow trailing={taf.isStale && <ForecastAge weather={weather} />}>
        <AppText variant="label">{context.t('weather.label.forecast')}</AppText>
      </HeaderRow>
      {taf.decoded ? <ForecastBar taf={taf.decoded} now={now} /> : <RawReport report={taf} />}
      {taf.decoded && (
        <WeatherBadges
          hazards={listHazards(context, listRemainingConditions(taf.decoded, now))}
          testID="forecast-hazards"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: { gap: 6 },
});
