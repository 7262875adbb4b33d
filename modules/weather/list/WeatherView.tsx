import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { StateView } from '@/components/ui/StateView';
import { PAGE_MARGIN } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useStorage } from '@/providers/ServicesContext';
import { searchStations } from '@/services/weather/stationSearch';

import { StationCard } from './StationCard';
import { StationSearchResults } from './StationSearchResults';
import { RefreshableContent } from '../RefreshableContent';
import { useStationList } from '../stationListStore';
import { useListActions } from '../useListActions';

type Props = {
  /** The airport whose card is expanded. */
  selectedIdent: string | null;
  onSelect(ident: string): void;
  onOpen(ident: string): void;
};

export function WeatherView({ selectedIdent, onSelect, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { aviation } = useStorage();
  const idents = useStationList((state) => state.idents);
  const { addAirports } = useListActions();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const isFocused = useIsFocused();
  useBackButton(isFocused && isSearching, () => setQuery(''));

  function addAndShow(addedIdents: string[]): void {
    if (addedIdents.length === 0 || !addAirports(addedIdents)) return;
    onSelect(addedIdents[0]);
    setQuery('');
    Keyboard.dismiss();
  }

  // Searches again, because the results on screen may be those of an earlier keystroke.
  const { mutate: submitQuery } = useMutation({
    mutationFn: () => searchStations(aviation, query),
    onSuccess: (result) => result.unknownWords.length === 0 && addAndShow(result.idents),
  });

  return (
    <>
      <SearchField
        placeholder={t('weather.search.placeholder')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => submitQuery()}
        style={styles.search}
        testID="station-search"
      />
      {isSearching && <StationSearchResults query={query} onAdd={addAndShow} />}
      {!isSearching && idents.length === 0 && (
        <ScrollContent>
          <StateView
            icon="partly-sunny-outline"
            title={t('weather.list.emptyTitle')}
            message={t('weather.list.emptyMessage')}
            testID="weather-empty"
          />
        </ScrollContent>
      )}
      {!isSearching && idents.length > 0 && (
        <RefreshableContent idents={idents}>
          {idents.map((ident) => (
            <StationCard
              key={ident}
              ident={ident}
              isExpanded={ident === selectedIdent}
              onExpand={() => onSelect(ident)}
              onOpen={() => onOpen(ident)}
              onAdd={(nearestIdent) => addAndShow([nearestIdent])}
            />
          ))}
        </RefreshableContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_MARGIN, marginBottom: 10 },
});
