import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { LoadErrorView, LoadingView, StateView } from '@/components/ui/StateView';
import { selectDirectToTarget, useActiveNav } from '@/modules/guidance/activeNavStore';
import { useLeg } from '@/modules/map/waypoints/useLeg';
import { useNearestCaption } from '@/modules/map/waypoints/useNearestCaption';
import { useFirstKnownValue } from '@/modules/position/useFirstKnownValue';
import { useStorage } from '@/providers/ServicesContext';
import type { LatLon } from '@/types/geo';

const NEAREST_COUNT = 10;
const SEARCH_LIMIT = 25;

type Props = { onSelect(airportIdent: string): void; onBack(): void };

/** Offers the Direct-To target and the nearest airports until the pilot types. */
export function AirportPicker({ onSelect, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { aviation } = useStorage();
  // Rows that reordered on every fix would move under the pilot's finger.
  const [origin] = useFirstKnownValue((state) => state.lastFix);
  const nearestTitle = useNearestCaption() ?? t('approach.setup.nearest');
  const target = useActiveNav(selectDirectToTarget);
  const [text, setText] = useState('');
  const query = text.trim();
  const airports = useQuery({
    queryKey: ['approachAirports', query, origin?.lat, origin?.lon],
    async queryFn() {
      if (query === '') return origin ? aviation.findNearestAirports(origin, NEAREST_COUNT) : [];
      const waypoints = await aviation.searchWaypoints(query, origin, SEARCH_LIMIT);
      return waypoints.flatMap((waypoint) => (waypoint.kind === 'airport' ? waypoint.airport : []));
    },
    placeholderData: keepPreviousData,
  });

  const emptyState = query === '' ? 'noPosition' : 'noResults';
  const header = (
    <>
      <ScreenHeader
        title={t('approach.setup.title')}
        subtitle={t('approach.setup.chooseAirport')}
        onBack={onBack}
      />
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('approach.setup.searchPlaceholder')}
        testID="approach-search"
      />
    </>
  );
  return (
    <Screen header={header} testID="approach-airport-picker">
      <ScrollContent keyboardDismissMode="on-drag">
        {query === '' && target?.kind === 'airport' && target.ident !== null && (
          <ListSection title={t('approach.setup.directToTarget')}>
            <AirportRow
              airport={{ ...target, ident: target.ident }}
              onSelect={onSelect}
              testID="approach-target"
            />
          </ListSection>
        )}
        {airports.isPending && <LoadingView />}
        {airports.isError && <LoadErrorView onRetry={airports.refetch} />}
        {airports.data?.length === 0 && (
          <StateView
            icon="search"
            title={t(`approach.setup.${emptyState}Title`)}
            message={t(`approach.setup.${emptyState}Message`)}
          />
        )}
        {airports.data && airports.data.length > 0 && (
          <ListSection title={query === '' ? nearestTitle : t('approach.setup.results')}>
            {airports.data.map((airport) => (
              <AirportRow
                key={airport.ident}
                airport={airport}
                onSelect={onSelect}
                testID={`approach-airport-${airport.ident}`}
              />
            ))}
          </ListSection>
        )}
      </ScrollContent>
    </Screen>
  );
}

type RowProps = {
  airport: LatLon & { ident: string; name: string | null };
  onSelect(airportIdent: string): void;
  testID: string;
};

function AirportRow({ airport, onSelect, testID }: RowProps): ReactElement {
  const { distance } = useLeg(airport);
  return (
    <ListRow
      icon="airplane"
      title={airport.ident}
      subtitle={airport.name ?? undefined}
      value={distance.text}
      onPress={() => onSelect(airport.ident)}
      testID={testID}
    />
  );
}
