import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import {
  type CountField,
  type FlightFormValues,
  MAX_COUNT_DIGITS,
  type TextFieldName,
} from './flightForm';
import { formatClockTime, parseClockTime } from './typedTimes';

const CLOCK_TIME_MASK = '--:--';

type Props = Omit<TextFieldProps, 'label'> & { name: TextFieldName };

/** A text field of the flight form, labelled by its name. */
export function FormField({ name, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<FlightFormValues, TextFieldName>({ name });
  return (
    <TextField
      label={t(`logbook.field.${name}`)}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      testID={`edit-${name}`}
      {...fieldProps}
    />
  );
}

/** The number pad has no colon, so the field adds it when it loses focus. */
export function ClockTimeField({ name, ...fieldProps }: Props): ReactElement {
  const { field } = useController<FlightFormValues, TextFieldName>({ name });

  function insertColon(): void {
    const minutes = parseClockTime(field.value);
    if (minutes !== null) field.onChange(formatClockTime(minutes));
  }

  return (
    <FormField
      name={name}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      maxLength={CLOCK_TIME_MASK.length}
      placeholder={CLOCK_TIME_MASK}
      onBlur={insertColon}
      {...fieldProps}
    />
  );
}

export function CountInput({ name }: { name: CountField }): ReactElement {
  return (
    <FormField
      name={name}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      maxLength={MAX_COUNT_DIGITS}
    />
  );
}
