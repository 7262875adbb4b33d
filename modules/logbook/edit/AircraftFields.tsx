import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import type { RecentAircraft } from '@/services/logbook/logbookQueries';
import { PILOT_ROLES } from '@/types/flight';

import { ChoiceChips } from '../ChoiceChips';
import { FieldGrid } from './FieldGrid';
import type { FlightFormValues } from './flightForm';
import { FormField } from './FormField';

const AIRCRAFT_FIELDS = ['registration', 'aircraftType'] as const;
const MAX_AIRCRAFT_TEXT_LENGTH = 20;

type Props = { recentAircraft: RecentAircraft[] };

export function AircraftFields({ recentAircraft }: Props): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<FlightFormValues>();
  const { field: role } = useController<FlightFormValues, 'role'>({ name: 'role' });
  const typedRegistration = useWatch<FlightFormValues, 'registration'>({ name: 'registration' });

  function selectAircraft(registration: string): void {
    const aircraft = recentAircraft.find((candidate) => candidate.registration === registration);
    setValue('registration', registration, { shouldDirty: true });
    setValue('aircraftType', aircraft?.aircraftType ?? '', { shouldDirty: true });
  }

  return (
    <Card>
      <FieldGrid>
        {AIRCRAFT_FIELDS.map((name) => (
          <FormField
            key={name}
            name={name}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_AIRCRAFT_TEXT_LENGTH}
          />
        ))}
      </FieldGrid>
      {recentAircraft.length > 0 && (
        <ChoiceChips
          label={t('logbook.edit.recentAircraft')}
          options={recentAircraft.map(({ registration }) => ({
            value: registration,
            label: registration,
          }))}
          value={typedRegistration}
          onChange={selectAircraft}
          testID="edit-aircraft"
        />
      )}
      <ChoiceChips
        label={t('logbook.field.role')}
        options={PILOT_ROLES.map((value) => ({ value, label: t(`logbook.role.${value}`) }))}
        value={role.value}
        onChange={role.onChange}
        testID="edit-role"
      />
    </Card>
  );
}
