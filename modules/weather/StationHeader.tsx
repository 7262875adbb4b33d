import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';

import { CategoryBadge } from './CategoryBadge';
import { HeaderRow } from './HeaderRow';
import { ReportAge } from './ReportAge';
import type { StationWeather } from './useStationWeather';

type Props = { title: string; weather: StationWeather };

export function StationHeader({ title, weather: { metar, status } }: Props): ReactElement {
  const { t } = useTranslation();
  const noReportBadge = status !== 'loading' && (
    <Badge label={t('weather.status.noReport')} tone="neutral" />
  );
  return (
    <HeaderRow trailing={metar ? <ReportAge report={metar} status={status} /> : noReportBadge}>
      <AppText variant="heading">{title}</AppText>
      <CategoryBadge category={metar?.decoded?.category} />
    </HeaderRow>
  );
}
