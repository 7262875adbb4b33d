import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MS_PER_DAY, MS_PER_HOUR } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { LOGBOOK_QUERY_KEY } from '@/hooks/useFlight';
import { useStorage } from '@/providers/ServicesContext';
import { getLogbookTotals, type LogbookTotals } from '@/services/logbook/logbookQueries';

export function useLogbookTotals(): UseQueryResult<LogbookTotals> {
  const { userDatabase } = useStorage();
  const startOfToday = Math.floor(useCurrentTime(MS_PER_HOUR) / MS_PER_DAY) * MS_PER_DAY;
  return useQuery({
    queryKey: [LOGBOOK_QUERY_KEY, 'listTotals', startOfToday],
    queryFn: () => getLogbookTotals(userDatabase, startOfToday),
  });
}
