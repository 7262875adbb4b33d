import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { type Control, Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useFormatter } from '@/providers/FormatterContext';
import { useStorage } from '@/providers/ServicesContext';
import { fuelEntrySchema } from '@/services/backup/flightRecordSchema';
import { UNIT_SYMBOLS } from '@/services/formatting/quantity';
import { formatTypedNumber, parseTypedNumber } from '@/services/formatting/typedNumbers';
import {
  type Flight,
  FUEL_AMOUNT_LIMIT,
  FUEL_TYPES,
  type FuelEntry,
  type FuelType,
} from '@/types/flight';
import { UNIT_CHOICES } from '@/types/units';

import { ChoiceChips } from '../ChoiceChips';
import { getFuelTypeLabel } from '../flightLabels';

type FuelFormValues = Omit<FuelEntry, 'amount'> & { amount: string };

function createFuelFormSchema(locale: string): z.ZodType<FuelEntry, FuelFormValues> {
  const typedNumber = z.string().transform((text) => parseTypedNumber(text, locale) ?? NaN);
  return fuelEntrySchema.extend({ amount: typedNumber.pipe(fuelEntrySchema.shape.amount) });
}

const UNIT_OPTIONS = UNIT_CHOICES.fuel.map((unit) => ({ value: unit, label: UNIT_SYMBOLS[unit] }));

type AmountFieldsProps = { control: Control<FuelFormValues, unknown, FuelEntry> };

/** In landscape the unit stands beside the amount, which leaves room for the buttons. */
function AmountFields({ control }: AmountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { isWide, isShort } = useWindowLayout();
  const isInRow = isWide && isShort;
  const amountError = t('logbook.fuel.amountError', { limit: formatNumber(FUEL_AMOUNT_LIMIT) });
  return (
    <View style={[styles.amountFields, isInRow && styles.amountRow]}>
      <Controller
        control={control}
        name="amount"
        render={({ field, fieldState }) => (
          <View style={isInRow && styles.amountInRow}>
            <NumberField
              autoFocus
              label={t('logbook.fuel.amount')}
              value={field.value}
              error={fieldState.error && amountError}
              onChangeText={field.onChange}
              testID="fuel-amount"
            />
          </View>
        )}
      />
      <Controller
        control={control}
        name="unit"
        render={({ field }) => (
          <SegmentedControl
            label={t('logbook.fuel.unit')}
            options={UNIT_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            style={isInRow && styles.unitInRow}
            testID="fuel-unit"
          />
        )}
      />
    </View>
  );
}

type Props = { flight: Flight; defaultType: FuelType; onClose(): void };

export function FuelDialog({ flight: { id, fuel }, defaultType, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale, units } = useFormatter();
  const { logbook } = useStorage();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(createFuelFormSchema(locale)),
    defaultValues: fuel
      ? { ...fuel, amount: formatTypedNumber(fuel.amount, locale) }
      : { amount: '', unit: units.fuel, type: defaultType },
  });
  const saving = useMutation({
    mutationFn: (newFuel: FuelEntry | null) => logbook.updateFlight(id, { fuel: newFuel }),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit((newFuel) => saving.mutate(newFuel));

  // The question reuses the mounted Dialog: iOS cannot dismiss two stacked modals at once.
  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Dialog
        title={t('logbook.discard.title')}
        message={t('logbook.discard.message')}
        onDismiss={resumeEditing}>
        <Button variant="danger" label={t('logbook.discard.confirm')} onPress={onClose} />
        <Button variant="plain" label={t('logbook.discard.cancel')} onPress={resumeEditing} />
      </Dialog>
    );
  }

  const buttons = (
    <View style={styles.buttons}>
      <Button
        variant="tinted"
        label={t('common.cancel')}
        onPress={onClose}
        style={styles.button}
        testID="cancel-fuel"
      />
      <Button
        label={t('common.save')}
        isBusy={saving.isPending}
        onPress={submitForm}
        style={styles.button}
        testID="save-fuel"
      />
    </View>
  );

  return (
    <Dialog
      title={t('logbook.fuel.title')}
      footer={buttons}
      onDismiss={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}>
      {saving.isError && <FieldError message={t('common.saveFailed')} />}
      <AmountFields control={control} />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChoiceChips
            label={t('logbook.fuel.type')}
            options={FUEL_TYPES.map((type) => ({ value: type, label: getFuelTypeLabel(type, t) }))}
            value={field.value}
            onChange={field.onChange}
            testID="fuel-type"
          />
        )}
      />
      {fuel && (
        <Button
          variant="plain"
          label={t('logbook.fuel.remove')}
          onPress={() => saving.mutate(null)}
          testID="remove-fuel"
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  amountFields: { gap: 12 },
  amountRow: { flexDirection: 'row', alignItems: 'flex-start' },
  amountInRow: { flex: 1 },
  // The margin is the height of the amount's label.
  unitInRow: { width: 170, marginTop: 21 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '40%' },
});
