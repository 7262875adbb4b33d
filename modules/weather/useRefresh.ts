import { useMutation } from '@tanstack/react-query';

import { useStorage } from '@/providers/ServicesContext';
import { getStationCode } from '@/services/weather/stationCode';

import { useReports } from './reportStore';

export type Refresh = { isRefreshing: boolean; startRefresh(): void };

/** A refresh that the pilot asks for. `idents` are as for `useAirportWeather`. */
export function useRefresh(idents: string[]): Refresh {
  const { aviation } = useStorage();
  const refreshStation = useReports((state) => state.refreshStation);

  async function refreshAirport(ident: string): Promise<void> {
    const airport = await aviation.getAirport(ident);
    const stationCode = airport ? getStationCode(airport) : ident;
    if (stationCode !== null) await refreshStation(stationCode);
  }

  const { isPending, mutate } = useMutation({
    mutationFn: () => Promise.all(idents.map(refreshAirport)),
  });
  return { isRefreshing: isPending, startRefresh: () => mutate() };
}
