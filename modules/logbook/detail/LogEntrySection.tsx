import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { LOGBOOK_QUERY_KEY } from '@/hooks/useFlight';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useStorage } from '@/providers/ServicesContext';
import { getLatestFuelType } from '@/services/logbook/logbookQueries';
import { type Flight, FUEL_TYPES } from '@/types/flight';

import { getFuelTypeLabel, joinDetails } from '../flightLabels';
import { FuelDialog } from './FuelDialog';

type Props = { flight: Flight; onEdit(): void };

/** What the pilot adds to a flight: fuel, aircraft and notes. */
export function LogEntrySection({ flight, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  const { isNarrow } = useWindowLayout();
  const { userDatabase } = useStorage();
  const [isEditingFuel, setIsEditingFuel] = useState(false);
  const { fuel, registration, aircraftType, role, notes } = flight;
  const { data: latestFuelType } = useQuery({
    queryKey: [LOGBOOK_QUERY_KEY, 'latestFuelType', registration],
    queryFn: () => getLatestFuelType(userDatabase, registration),
  });
  const aircraftText = joinDetails(registration, aircraftType, role && t(`logbook.role.${role}`));
  const addText = t('logbook.detail.add');

  const fuelSummary = fuel && (
    <View style={styles.fuelSummary}>
      <AppText variant="bodyStrong">{formatFuel(fuel.amount, fuel.unit).text}</AppText>
      {!isNarrow && <Badge label={getFuelTypeLabel(fuel.type, t)} />}
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </View>
  );

  return (
    <>
      <ListSection>
        <ListRow
          icon="water"
          title={t('logbook.fuel.title')}
          subtitle={fuel && isNarrow ? getFuelTypeLabel(fuel.type, t) : undefined}
          value={fuel ? undefined : addText}
          trailing={fuelSummary}
          onPress={() => setIsEditingFuel(true)}
          testID="flight-fuel"
        />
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

const styles = StyleSheet.create({
  fuelSummary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
