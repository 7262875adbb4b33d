import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Readout } from '@/components/Readout';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/providers/FormatterContext';
import { useStorage } from '@/providers/ServicesContext';
import type { NightValues } from '@/services/logbook/estimateNight';
import type { FlightRecord } from '@/types/flight';

import { applyFormValues } from './applyFormValues';
import { FieldGrid } from './FieldGrid';
import { createNightFormValues, type FlightFormValues, NIGHT_COUNT_FIELDS } from './flightForm';
import { ClockTimeField, CountInput } from './FormField';
import { useFormValues } from './useFormValues';

/** Returns the night values that the form would save now. */
function useDraftNight(flight: FlightRecord): NightValues {
  const { aviation } = useStorage();
  // Notes do not affect the night, so typing them does not compute it again.
  const values = { ...useFormValues(), notes: '' };
  const { data: draft } = useQuery({
    queryKey: ['flightDraft', flight.id, values],
    queryFn: () => applyFormValues(flight, values, aviation),
    placeholderData: keepPreviousData,
  });
  return draft ?? flight;
}

type Props = { flight: FlightRecord };

export function NightFields({ flight }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatHoursMinutes, formatNumber } = useFormatter();
  const night = useDraftNight(flight);
  const { setValues } = useFormContext<FlightFormValues>();
  const { field: isCorrected } = useController<FlightFormValues, 'isNightCorrected'>({
    name: 'isNightCorrected',
  });

  function setIsComputed(isComputed: boolean): void {
    if (!isComputed) setValues(createNightFormValues(night));
    isCorrected.onChange(!isComputed);
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        icon="moon-outline"
        title={t('logbook.edit.computeNight')}
        subtitle={t('logbook.edit.computeNightHint')}
        isOn={!isCorrected.value}
        onChange={setIsComputed}
        testID="edit-compute-night"
      />
      {isCorrected.value ? (
        <FieldGrid>
          <ClockTimeField name="nightTime" />
          {NIGHT_COUNT_FIELDS.map((name) => (
            <CountInput key={name} name={name} />
          ))}
        </FieldGrid>
      ) : (
        <FieldGrid>
          <Readout
            fontSize={20}
            label={t('logbook.field.nightTime')}
            quantity={formatHoursMinutes(night.nightMin)}
            testID="computed-nightTime"
          />
          <Readout
            fontSize={20}
            label={t('logbook.field.nightLandings')}
            quantity={formatNumber(night.nightMin === null ? null : night.nightLandings)}
            testID="computed-nightLandings"
          />
        </FieldGrid>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
});
