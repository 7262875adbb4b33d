import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { useStorage } from '@/providers/ServicesContext';
import type { FlightRecord } from '@/types/flight';

import { applyFormValues } from './applyFormValues';
import type { FlightFormValues } from './flightForm';

/** Returns `flight` as the form would save it now, to show durations and night values live. */
export function useDraftFlight(flight: FlightRecord): FlightRecord {
  const { aviation } = useStorage();
  // Notes affect nothing that is derived, so typing them does not recompute the draft.
  const values = { ...(useWatch<FlightFormValues>() as FlightFormValues), notes: '' };
  const { data: draft } = useQuery({
    queryKey: ['flightDraft', flight.id, values],
    queryFn: () => applyFormValues(flight, values, aviation),
    placeholderData: keepPreviousData,
  });
  return draft ?? flight;
}
