import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useStorage } from '@/providers/ServicesContext';
import type { Airport } from '@/types/airport';

export function useAirport(ident: string | null): UseQueryResult<Airport | null> {
  const { aviation } = useStorage();
  return useQuery({
    queryKey: ['airport', ident],
    queryFn: () => (ident === null ? null : aviation.getAirport(ident)),
  });
}
