import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Airport } from '@/types/airport';

import { ForecastAge } from './ForecastAge';
import { ForecastBar } from './ForecastBar';
import { HeaderRow } from './HeaderRow';
import { MetarSummary } from './MetarSummary';
import { NearestStation } from './NearestStation';
import { NoReport } from './NoReport';
import { RawReport } from './RawReport';
import type { StationWeather } from './useStationWeather';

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
        <NoReport status={status} />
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
  const { t } = useTranslation();
  const { taf, now } = weather;
  if (!taf) return null;
  return (
    <View style={styles.forecast}>
      <HeaderRow trailing={taf.isStale && <ForecastAge weather={weather} />}>
        <AppText variant="label">{t('weather.label.forecast')}</AppText>
      </HeaderRow>
      {taf.decoded ? <ForecastBar taf={taf.decoded} now={now} /> : <RawReport report={taf} />}
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: { gap: 6 },
});
