import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistanceNm } from '@/aviation/geodesy';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/providers/FormatterContext';
import type { Airport } from '@/types/airport';

import { RawReport } from './RawReport';
import { ForecastBriefing, MetarBriefing } from './StationBriefing';
import { StationHeader } from './StationHeader';
import { useAirportWeather } from './useStationWeather';

type Props = { airport: Airport };

/** The reports of an airport, or of the nearest station if the pilot asks for those. */
export function AirportWeather({ airport }: Props): ReactElement {
  return <AirportReports key={airport.ident} airport={airport} />;
}

function AirportReports({ airport }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [shownIdent, setShownIdent] = useState(airport.ident);
  const { airport: station, weather } = useAirportWeather(shownIdent);
  return (
    <View style={styles.container} testID="airport-weather">
      <View>
        <AppText variant="label">{t('weather.title')}</AppText>
        <StationHeader
          title={shownIdent === airport.ident ? t('weather.metar') : shownIdent}
          weather={weather}
        />
        {station && shownIdent !== airport.ident && (
          <AppText variant="caption">
            {`${station.name} · ${formatter.formatDistance(getDistanceNm(airport, station), 0).text}`}
          </AppText>
        )}
      </View>
      <MetarBriefing airport={station} weather={weather} onSelectNearest={setShownIdent} />
      <ForecastBriefing weather={weather} />
      {weather.taf?.decoded && <RawReport report={weather.taf} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12, marginTop: 4 },
});
