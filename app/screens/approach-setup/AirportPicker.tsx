import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { LoadErrorView, LoadingView, StateView } from '@/components/ui/StateView';
import { Touchable } from '@/components/ui/Touchable';
import { useAirport } from '@/hooks/useAirport';
import { selectDirectToTarget, useActiveNav } from '@/modules/guidance/activeNavStore';
import { AirportDetails } from '@/modules/map/waypoints/AirportDetails';
import { useNearestCaption } from '@/modules/map/waypoints/useNearestCaption';
import { WaypointSummary } from '@/modules/map/waypoints/WaypointSummary';
import { useFirstKnownValue } from '@/modules/position/useFirstKnownValue';
import { useStorage } from '@/providers/ServicesContext';
import type { AviationRepository } from '@/services/aviation-data/AviationRepository';
import type { Airport, AirportSummary } from '@/types/airport';
import type { LatLon } from '@/types/geo';

const NEAREST_COUNT = 10;
const SEARCH_LIMIT = 25;

type Props = { onSelect(airportIdent: string): void; onBack(): void };

async function findAirports(
  aviation: AviationRepository,
  query: string,
  origin: LatLon | null
): Promise<AirportSummary[]> {
  if (query === '') return origin ? aviation.findNearestAirports(origin, NEAREST_COUNT) : [];
  const waypoints = await aviation.searchWaypoints(query, origin, SEARCH_LIMIT);
  return waypoints.flatMap((waypoint) => (waypoint.kind === 'airport' ? waypoint.airport : []));
}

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
      const summaries = await findAirports(aviation, query, origin);
      return aviation.getAirports(summaries.map(({ ident }) => ident));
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
          <TargetSection ident={target.ident} onSelect={onSelect} />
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

type TargetProps = Pick<Props, 'onSelect'> & { ident: string };

function TargetSection({ ident, onSelect }: TargetProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: airport } = useAirport(ident);
  if (!airport) return null;
  return (
    <ListSection title={t('approach.setup.directToTarget')}>
      <AirportRow airport={airport} onSelect={onSelect} testID="approach-target" />
    </ListSection>
  );
}

type RowProps = Pick<Props, 'onSelect'> & { airport: Airport; testID: string };

function AirportRow({ airport, onSelect, testID }: RowProps): ReactElement {
  return (
    <Touchable onPress={() => onSelect(airport.ident)} style={styles.row} testID={testID}>
      <WaypointSummary station={airport}>
        <AirportDetails airport={airport} />
      </WaypointSummary>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
