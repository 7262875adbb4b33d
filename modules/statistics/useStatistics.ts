import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MS_PER_HOUR } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { LOGBOOK_QUERY_KEY } from '@/hooks/useFlight';
import { useStorage } from '@/providers/ServicesContext';
import { getStatistics, type Statistics } from '@/services/statistics/getStatistics';
import type { Period } from '@/services/statistics/periods';

export function useStatistics(period: Period): UseQueryResult<Statistics> {
  const storage = useStorage();
  const now = useCurrentTime(MS_PER_HOUR);
  return useQuery({
    queryKey: [LOGBOOK_QUERY_KEY, 'statistics', period, now],
    queryFn: () => getStatistics(storage, period, now),
    placeholderData: keepPreviousData,
  });
}
