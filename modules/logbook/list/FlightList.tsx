import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { LoadErrorView, LoadingView, StateView } from '@/components/ui/StateView';
import { PAGE_MARGIN } from '@/constants/theme';
import type { LogbookEntry } from '@/services/logbook/logbookQueries';

import { DeleteFlightDialog } from '../DeleteFlightDialog';
import { useLogbookTotals } from '../useLogbookTotals';
import { MonthHeader } from './MonthHeader';
import { SwipeableFlightCard } from './SwipeableFlightCard';
import { TotalsCard } from './TotalsCard';
import { type ListItem, useListItems } from './useListItems';

type Props = {
  searchQuery: string;
  /** Shown above the totals. */
  notices: ReactNode;
  /** Shown while the logbook has no entry. */
  emptyState: ReactNode;
  onOpenFlight(flightId: string): void;
};

function getItemKey({ kind, entry }: ListItem): string {
  return kind === 'month' ? `month:${entry.month}` : `flight:${entry.id}`;
}

export function FlightList({
  searchQuery,
  notices,
  emptyState,
  onOpenFlight,
}: Props): ReactElement {
  const { t } = useTranslation();
  const totals = useLogbookTotals();
  const items = useListItems(searchQuery);
  const [entryToDelete, setEntryToDelete] = useState<LogbookEntry | null>(null);
  const isSearching = searchQuery !== '';

  if (totals.isError || items.isError) {
    return <LoadErrorView onRetry={() => void Promise.all([totals.refetch(), items.refetch()])} />;
  }
  if (totals.isPending || items.isPending) return <LoadingView />;
  if (totals.data.entryCount === 0) {
    return (
      <ScrollContent>
        {notices}
        {emptyState}
      </ScrollContent>
    );
  }

  function loadNextPage(): void {
    if (items.hasNextPage) void items.fetchNextPage({ cancelRefetch: false });
  }

  const renderItem = ({ item: { kind, entry } }: { item: ListItem }): ReactElement =>
    kind === 'month' ? (
      <MonthHeader firstEntry={entry} hasTotal={!isSearching} />
    ) : (
      <SwipeableFlightCard entry={entry} onOpen={onOpenFlight} onDelete={setEntryToDelete} />
    );

  return (
    <>
      <FlashList
        data={items.data}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={({ kind }) => kind}
        // The default would insert a new flight above the visible rows, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          isSearching ? null : (
            <View style={styles.header}>
              {notices}
              <TotalsCard totals={totals.data} />
            </View>
          )
        }
        ListEmptyComponent={
          isSearching ? (
            <StateView
              icon="search"
              title={t('logbook.search.emptyTitle')}
              message={t('logbook.search.emptyMessage')}
            />
          ) : null
        }
        testID="flight-list"
      />
      {entryToDelete && (
        <DeleteFlightDialog flight={entryToDelete} onClose={() => setEntryToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 14 },
  header: { gap: 10, paddingBottom: 10 },
});
