import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ConfirmedThreshold,
  listRunwayEnds,
  type RunwayEnd,
} from '@/aviation/approach/runwayEnds';
import { useStorage } from '@/providers/ServicesContext';
import {
  deleteConfirmedThreshold,
  listConfirmedThresholds,
  saveConfirmedThreshold,
} from '@/services/approach/confirmedThresholds';
import type { Airport } from '@/types/airport';

const QUERY_KEY = 'runwayEnds';

export type Field = { airport: Airport; ends: RunwayEnd[] };

/** The data is `null` for an airport that is not on file. */
export function useField(airportIdent: string): UseQueryResult<Field | null> {
  const { aviation, userDatabase } = useStorage();
  return useQuery({
    queryKey: [QUERY_KEY, airportIdent],
    async queryFn() {
      const airport = await aviation.getAirport(airportIdent);
      if (airport === null) return null;
      const confirmed = await listConfirmedThresholds(userDatabase, airport.ident);
      return { airport, ends: listRunwayEnds(airport, confirmed) };
    },
  });
}

type ThresholdMutations = {
  save: UseMutationResult<void, Error, ConfirmedThreshold>;
  forget: UseMutationResult<void, Error, string>;
};

/** A mutation succeeds only after `useField` has read the change. */
export function useThresholdMutations(airportIdent: string): ThresholdMutations {
  const { userDatabase } = useStorage();
  const queryClient = useQueryClient();
  const onSuccess = (): Promise<void> => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
  return {
    save: useMutation({
      mutationFn: (data: ConfirmedThreshold) =>
        saveConfirmedThreshold(userDatabase, airportIdent, data),
      onSuccess,
    }),
    forget: useMutation({
      mutationFn: (runwayEnd: string) =>
        deleteConfirmedThreshold(userDatabase, airportIdent, runwayEnd),
      onSuccess,
    }),
  };
}
