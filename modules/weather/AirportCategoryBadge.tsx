import type { ReactElement } from 'react';

import { getStationCode } from '@/services/weather/stationCode';
import type { Airport } from '@/types/airport';

import { CategoryBadge } from './CategoryBadge';
import { ReportAge } from './ReportAge';
import { useStationWeather } from './useStationWeather';

type Props = { airport: Airport };

/** Shows the age in place of a stale category, which would pass as current here. */
export function AirportCategoryBadge({ airport }: Props): ReactElement {
  const { metar } = useStationWeather(getStationCode(airport));
  if (metar?.isStale) return <ReportAge report={metar} status="updated" />;
  return <CategoryBadge category={metar?.decoded?.category} />;
}
