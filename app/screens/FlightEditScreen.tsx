import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightEditor } from '@/modules/logbook/edit/FlightEditor';
import { FlightPlaceholder } from '@/modules/logbook/FlightPlaceholder';
import { useServices, useStorage } from '@/providers/ServicesContext';
import { createManualRecord } from '@/services/logbook/createFlightRecord';
import { getRecentAircraft } from '@/services/logbook/logbookQueries';

import type { StackScreenProps } from '../navigation/routes';

const RECENT_AIRCRAFT_COUNT = 4;

export function FlightEditScreen({
  navigation,
  route,
}: StackScreenProps<'FlightEdit'>): ReactElement {
  const { t } = useTranslation();
  const { device, clock } = useServices();
  const { logbook, userDatabase } = useStorage();
  const isNew = route.params.flightId === undefined;
  const [flightId] = useState(() => route.params.flightId ?? device.createUuid());

  // Read once: a change to the logbook must not replace what the pilot is editing.
  const { data, status, refetch } = useQuery({
    queryKey: ['flightEditor', flightId],
    async queryFn() {
      const recentAircraft = await getRecentAircraft(userDatabase, RECENT_AIRCRAFT_COUNT);
      const flight = isNew
        ? { ...createManualRecord(flightId, clock.now()), ...recentAircraft[0] }
        : await logbook.getFlight(flightId);
      return { flight, recentAircraft };
    },
  });

  const leaveEditor = useCallback(
    () => (isNew ? navigation.replace('FlightDetail', { flightId }) : navigation.goBack()),
    [isNew, navigation, flightId]
  );

  if (!data?.flight)
    return <FlightPlaceholder status={status} onRetry={refetch} onBack={navigation.goBack} />;
  return (
    <FlightEditor
      title={isNew ? t('logbook.add.title') : t('logbook.edit.title')}
      flight={data.flight}
      recentAircraft={data.recentAircraft}
      saveFlight={(edited) =>
        isNew ? logbook.putFlight(edited, []) : logbook.updateFlight(flightId, edited)
      }
      onSaved={leaveEditor}
    />
  );
}
