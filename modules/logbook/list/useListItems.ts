import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { LOGBOOK_QUERY_KEY } from '@/hooks/useFlight';
import { useStorage } from '@/providers/ServicesContext';
import {
  getEntryPage,
  type LogbookEntry,
  PAGE_SIZE,
  type PageCursor,
} from '@/services/logbook/logbookQueries';

/** A `month` item is the header above its `entry`. */
export type ListItem = { kind: 'month' | 'flight'; entry: LogbookEntry };

function createListItems({ pages }: InfiniteData<LogbookEntry[]>): ListItem[] {
  return pages.flat().flatMap((entry, index, entries): ListItem[] => {
    const flightItem: ListItem = { kind: 'flight', entry };
    return entry.month === entries[index - 1]?.month
      ? [flightItem]
      : [{ kind: 'month', entry }, flightItem];
  });
}

export function useListItems(searchQuery: string): UseInfiniteQueryResult<ListItem[]> {
  const { userDatabase } = useStorage();
  return useInfiniteQuery({
    queryKey: [LOGBOOK_QUERY_KEY, 'entries', searchQuery],
    queryFn: ({ pageParam }) => getEntryPage(userDatabase, searchQuery, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page): PageCursor | null =>
      page.length === PAGE_SIZE ? page[PAGE_SIZE - 1] : null,
    select: createListItems,
    placeholderData: keepPreviousData,
  });
}
