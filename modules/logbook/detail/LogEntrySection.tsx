import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { LOGBOOK_QUERY_KEY } from '@/hooks/useFlight';
import { useStorage } from '@/providers/ServicesContext';
import { getLatestFuelType } from '@/services/logbook/logbookQueries';
import { type Flight, FUEL_TYPES } from '@/types/flight';

import { joinDetails } from '../flightLabels';
import { FuelDialog } from './FuelDialog';
import { FuelRow } from './FuelRow';

type Props = { flight: Flight; onEdit(): void };

/** What the pilot adds to a flight: fuel, aircraft and notes. */
export function LogEntrySection({ flight, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { userDatabase } = useStorage();
  const [isEditingFuel, setIsEditingFuel] = useState(false);
  const { fuel, registration, aircraftType, role, notes } = flight;
  const { data: latestFuelType } = useQuery({
    queryKey: [LOGBOOK_QUERY_KEY, 'latestFuelType', registration],
    queryFn: () => getLatestFuelType(userDatabase, registration),
  });
  const aircraftText = joinDetails(registration, aircraftType, role && t(`logbook.role.${role}`));
  const addText = t('logbook.detail.add');

  return (
    <>
      <ListSection>
        <FuelRow fuel={fuel} onPress={() => setIsEditingFuel(true)} />
        <ListRow
          icon="airplane"
          title={t('logbook.field.aircraft')}
          {...(aircraftText ? { subtitle: aircraftText } : { value: addText })}
          onPress={onEdit}
          testID="flight-aircraft"
        />
        <ListRow
          icon="document-text"
          title={t('logbook.field.notes')}
          {...(notes ? { subtitle: notes } : { value: addText })}
          onPress={onEdit}
          testID="flight-notes"
        />
      </ListSection>
      {isEditingFuel && (
        <FuelDialog
          flight={flight}
          defaultType={latestFuelType ?? FUEL_TYPES[0]}
          onClose={() => setIsEditingFuel(false)}
        />
      )}
    </>
  );
}
