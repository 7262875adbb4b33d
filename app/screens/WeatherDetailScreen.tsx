import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DaylightCard } from '@/modules/weather/detail/DaylightCard';
import { MetarFacts } from '@/modules/weather/detail/MetarFacts';
import { RunwayWindCard } from '@/modules/weather/detail/RunwayWindCard';
import { TafCard } from '@/modules/weather/detail/TafCard';
import { RefreshableContent } from '@/modules/weather/RefreshableContent';
import { MetarBriefing } from '@/modules/weather/StationBriefing';
import { StationHeader } from '@/modules/weather/StationHeader';
import { useAirportWeather } from '@/modules/weather/useStationWeather';

import type { StackScreenProps } from '../navigation/routes';

export function WeatherDetailScreen({
  navigation,
  route,
}: StackScreenProps<'WeatherDetail'>): ReactElement {
  const { t } = useTranslation();
  const { ident } = route.params;
  const { airport, weather } = useAirportWeather(ident);
  const { metar, taf, now } = weather;
  const currentWind = metar?.isStale ? null : metar?.decoded?.conditions.wind;
  return (
    <Screen
      header={<ScreenHeader title={ident} subtitle={airport?.name} onBack={navigation.goBack} />}
      testID="weather-detail">
      <RefreshableContent idents={[ident]}>
        <Card>
          <StationHeader title={t('weather.metar')} weather={weather} />
          <MetarBriefing
            airport={airport}
            weather={weather}
            onSelectNearest={(nearestIdent) =>
              navigation.push('WeatherDetail', { ident: nearestIdent })
            }
          />
          {metar?.decoded && (
            <MetarFacts
              metar={metar.decoded}
              observedAt={metar.issuedAt}
              elevationFt={airport?.elevFt ?? null}
            />
          )}
        </Card>
        {airport && currentWind && <RunwayWindCard runways={airport.runways} wind={currentWind} />}
        {(metar || taf) && <TafCard weather={weather} />}
        {airport && <DaylightCard position={airport} now={now} />}
      </RefreshableContent>
    </Screen>
  );
}
