import { useWatch } from 'react-hook-form';

import type { FlightFormValues } from './flightForm';

/** Re-renders the caller on every change. Every field has a default value, so none is missing. */
export function useFormValues(): FlightFormValues {
  return useWatch<FlightFormValues>() as FlightFormValues;
}
