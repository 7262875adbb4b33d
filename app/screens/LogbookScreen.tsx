import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useBackButton } from '@/hooks/useBackButton';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { BackupFailureNotice } from '@/modules/logbook/backup/BackupFailureNotice';
import { TrackImportDialog } from '@/modules/logbook/import/TrackImportDialog';
import { useTrackImport } from '@/modules/logbook/import/useTrackImport';
import { AddFlightMenu } from '@/modules/logbook/list/AddFlightMenu';
import { EmptyLogbook } from '@/modules/logbook/list/EmptyLogbook';
import { FlightList } from '@/modules/logbook/list/FlightList';
import { useLogbookTotals } from '@/modules/logbook/useLogbookTotals';
import { StatisticsView } from '@/modules/statistics/StatisticsView';
import { PendingTransfers } from '@/modules/watch/PendingTransfers';

import type { TabScreenProps } from '../navigation/routes';

const VIEWS = ['flights', 'statistics'] as const;
type LogbookView = (typeof VIEWS)[number];

export function LogbookScreen({ navigation }: TabScreenProps<'Logbook'>): ReactElement {
  const { t } = useTranslation();
  const { isWide, isShort } = useWindowLayout();
  const hasSingleRowHeader = isWide && isShort;
  const trackImport = useTrackImport();
  const hasFlights = Boolean(useLogbookTotals().data?.entryCount);
  const [view, setView] = useState<LogbookView>('flights');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  /** `null` while the search field is closed. */
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  useBackButton(useIsFocused() && searchQuery !== null, () => setSearchQuery(null));

  const openFlight = useCallback(
    (flightId: string) => navigation.navigate('FlightDetail', { flightId }),
    [navigation]
  );
  const openBackupSettings = (): void => navigation.navigate('BackupSettings');

  function openSearch(): void {
    setIsMenuOpen(false);
    setView('flights');
    setSearchQuery('');
  }

  const viewControl = (
    <SegmentedControl<LogbookView>
      options={VIEWS.map((value) => ({ value, label: t(`logbook.view.${value}`) }))}
      value={view}
      onChange={setView}
      style={hasSingleRowHeader && styles.inlineViewControl}
      testID="logbook-view"
    />
  );

  const actions = (
    <View style={styles.row}>
      {hasSingleRowHeader && viewControl}
      {hasFlights && (
        <RoundButton
          icon="search"
          label={t('logbook.search.open')}
          onPress={openSearch}
          testID="open-logbook-search"
        />
      )}
      <RoundButton
        icon={isMenuOpen ? 'close' : 'add'}
        variant="tinted"
        label={isMenuOpen ? t('common.close') : t('logbook.add.title')}
        onPress={() => setIsMenuOpen(!isMenuOpen)}
        testID="add-flight"
      />
    </View>
  );

  const header =
    searchQuery === null ? (
      <>
        <ScreenHeader title={t('common.tabs.logbook')} action={actions} />
        {!hasSingleRowHeader && viewControl}
      </>
    ) : (
      <View style={styles.row}>
        <RoundButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => setSearchQuery(null)}
          testID="close-logbook-search"
        />
        <SearchField
          autoFocus
          placeholder={t('logbook.search.placeholder')}
          value={searchQuery}
          onChangeText={setSearchQuery}
          style={styles.searchField}
          testID="logbook-search"
        />
      </View>
    );

  return (
    <Screen header={header} testID="logbook">
      {view === 'statistics' ? (
        <StatisticsView onOpenFlight={openFlight} />
      ) : (
        <FlightList
          searchQuery={searchQuery?.trim() ?? ''}
          notices={
            <>
              <BackupFailureNotice onOpenSettings={openBackupSettings} />
              <PendingTransfers />
            </>
          }
          emptyState={
            <EmptyLogbook
              onRecord={() => navigation.navigate('Map')}
              onPairWatch={() => navigation.navigate('WatchSettings')}
              onRestore={openBackupSettings}
            />
          }
          onOpenFlight={openFlight}
        />
      )}
      {isMenuOpen && (
        <AddFlightMenu
          onAddByHand={() => navigation.navigate('FlightEdit', {})}
          onImport={trackImport.pickAndImport}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <TrackImportDialog trackImport={trackImport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  inlineViewControl: { width: 240 },
  searchField: { flex: 1 },
});
