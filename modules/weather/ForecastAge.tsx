import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

import { ReportAge } from './ReportAge';
import type { StationWeather } from './useStationWeather';

type Props = { weather: StationWeather };

export function ForecastAge({ weather: { taf, status, now } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (taf?.decoded && now >= taf.decoded.endAt) {
    return <Badge label={t('weather.age.expired')} tone="caution" icon="time" />;
  }
  return taf && <ReportAge report={taf} status={status} />;
}
