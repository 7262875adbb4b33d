import { zodResolver } from '@hookform/resolvers/zod';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices, useStorage } from '@/providers/ServicesContext';
import type { RecentAircraft } from '@/services/logbook/logbookQueries';
import type { FlightRecord } from '@/types/flight';

import { applyFormValues } from './applyFormValues';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { FlightFields } from './FlightFields';
import { createFlightFormSchema, createFormValues, type FlightFormValues } from './flightForm';

type Props = {
  title: string;
  flight: FlightRecord;
  recentAircraft: RecentAircraft[];
  saveFlight(edited: FlightRecord): Promise<unknown>;
  onSaved(): void;
};

export function FlightEditor({
  title,
  flight,
  recentAircraft,
  saveFlight,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { aviation } = useStorage();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const form = useForm({
    resolver: zodResolver(createFlightFormSchema(flight, clock, t)),
    defaultValues: createFormValues(flight),
  });
  const { isDirty, isValid, isSubmitted } = form.formState;
  const saving = useMutation({
    mutationFn: async (values: FlightFormValues) =>
      saveFlight(await applyFormValues(flight, values, aviation)),
  });

  usePreventRemove(isDirty && !saving.isSuccess, ({ data }) => setBlockedAction(data.action));

  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (saving.isSuccess) onSaved();
  }, [saving.isSuccess, onSaved]);

  // One field's error can depend on another field, so every change validates them all.
  useEffect(() => {
    if (!isSubmitted) return;
    return form.subscribe({ formState: { values: true }, callback: () => void form.trigger() });
  }, [form, isSubmitted]);

  const saveButton = (
    <Button
      label={t('common.save')}
      isBusy={saving.isPending}
      onPress={form.handleSubmit((values) => saving.mutate(values))}
      testID="save-flight"
    />
  );
  const header = (
    <>
      <ScreenHeader title={title} onBack={navigation.goBack} action={saveButton} />
      {isSubmitted && !isValid && <FieldError message={t('logbook.edit.error.summary')} />}
      {saving.isError && <FieldError message={t('common.saveFailed')} />}
    </>
  );

  return (
    <Screen header={header} testID="flight-edit">
      <FormProvider {...form}>
        {/* iOS scrolls a multi-line field clear of the keyboard only with this property. */}
        <ScrollContent automaticallyAdjustKeyboardInsets>
          <FlightFields flight={flight} recentAircraft={recentAircraft} />
        </ScrollContent>
      </FormProvider>
      {blockedAction && (
        <DiscardChangesDialog
          onDiscard={() => navigation.dispatch(blockedAction)}
          onKeepEditing={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
