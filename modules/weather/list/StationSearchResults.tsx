import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { LoadErrorView, LoadingView, StateView } from '@/components/ui/StateView';
import { useStorage } from '@/providers/ServicesContext';
import { searchStations } from '@/services/weather/stationSearch';

type Props = { query: string; onAdd(idents: string[]): void };

export function StationSearchResults({ query, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const { aviation } = useStorage();
  const { data, isError, refetch } = useQuery({
    queryKey: ['stationSearch', query],
    queryFn: () => searchStations(aviation, query),
    placeholderData: keepPreviousData,
  });
  if (isError) return <LoadErrorView onRetry={refetch} />;
  if (!data) return <LoadingView />;

  const { idents, airports, unknownWords } = data;
  return (
    <ScrollContent>
      {idents.length === 0 && (
        <StateView
          icon="search"
          title={t('weather.search.emptyTitle')}
          message={t('weather.search.emptyMessage')}
          testID="station-search-empty"
        />
      )}
      {idents.length > 0 && unknownWords.length > 0 && (
        <Notice
          tone="caution"
          icon="warning"
          title={t('weather.search.notFound', { words: unknownWords.join(', ') })}
        />
      )}
      {(idents.length > 1 || idents.length > airports.length) && (
        <Button
          label={t('weather.search.add', { idents: idents.join(', ') })}
          icon="add"
          onPress={() => onAdd(idents)}
          testID="add-stations"
        />
      )}
      {airports.length > 0 && (
        <ListSection>
          {airports.map(({ ident, name, municipality, countryCode }) => (
            <ListRow
              key={ident}
              title={name}
              subtitle={[ident, municipality, countryCode].filter(Boolean).join(' · ')}
              trailing={<Icon name="add-circle-outline" size={24} />}
              onPress={() => onAdd([ident])}
              testID={`add-station-${ident}`}
            />
          ))}
        </ListSection>
      )}
    </ScrollContent>
  );
}
