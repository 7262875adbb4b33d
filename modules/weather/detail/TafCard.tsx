import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import type { DecodedTaf, ForecastGroup } from '@/services/weather/decodeTaf';
import { getGroupCategory } from '@/services/weather/forecastTimeline';

import { ChangeRow } from './ChangeRow';
import { FactRow } from './FactRow';
import { ForecastAge } from '../ForecastAge';
import { ForecastBar } from '../ForecastBar';
import { HeaderRow } from '../HeaderRow';
import { NoReport } from '../NoReport';
import { RawReport } from '../RawReport';
import type { StationWeather } from '../useStationWeather';
import { useTextContext } from '../useTextContext';
import { formatPeriod, type TextContext } from '../weatherText';

type Props = { weather: StationWeather };

function formatGroupTitle(
  { t }: TextContext,
  { type, probabilityPercent: percent }: ForecastGroup
): string {
  if (type === 'TEMPO' && percent !== null) return t('weather.forecast.probableTempo', { percent });
  return t(`weather.forecast.${type}`, { percent });
}

function ForecastGroups({ taf }: { taf: DecodedTaf }): ReactElement {
  const context = useTextContext();
  const { t, formatter } = context;
  return (
    <DividedList>
      {taf.groups.map((group, index) => (
        <ChangeRow
          key={index}
          title={formatGroupTitle(context, group)}
          period={formatPeriod(formatter, group.startAt, group.endAt)}
          change={group.conditions}
          category={getGroupCategory(taf, group)}
        />
      ))}
      {taf.maxTemperatureC !== null && (
        <FactRow
          label={t('weather.label.maxTemperature')}
          value={formatter.formatTemperature(taf.maxTemperatureC).text}
        />
      )}
      {taf.minTemperatureC !== null && (
        <FactRow
          label={t('weather.label.minTemperature')}
          value={formatter.formatTemperature(taf.minTemperatureC).text}
        />
      )}
      <FactRow
        label={t('weather.forecast.validUntil')}
        value={formatPeriod(formatter, taf.endAt, null)}
      />
    </DividedList>
  );
}

export function TafCard({ weather }: Props): ReactElement {
  const { t } = useTextContext();
  const { taf, status, now } = weather;
  return (
    <Card testID="taf-card">
      <HeaderRow trailing={<ForecastAge weather={weather} />}>
        <AppText variant="heading" role="heading">
          {t('weather.taf')}
        </AppText>
      </HeaderRow>
      {!taf && <NoReport kind="TAF" status={status} />}
      {taf?.decoded && <ForecastBar taf={taf.decoded} now={now} />}
      {taf && <RawReport report={taf} />}
      {taf?.decoded && <ForecastGroups taf={taf.decoded} />}
    </Card>
  );
}
