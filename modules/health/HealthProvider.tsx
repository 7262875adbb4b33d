import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useServices, useStorage } from '@/providers/ServicesContext';
import { createFlightHealth } from '@/services/health/FlightHealth';
import { createHealthRepository } from '@/services/health/HealthRepository';

import { FlightHealthProvider, HEALTH_QUERY_KEY } from './healthQueries';

/** Keeps the stored readings in step with the logbook, and the shown ones with the hub. */
export function HealthProvider({ children }: PropsWithChildren): ReactElement {
  const { health, databaseFiles, device, clock } = useServices();
  const { logbook, userDatabase } = useStorage();
  const queryClient = useQueryClient();
  const [flightHealth] = useState(() => {
    const repository = createHealthRepository(databaseFiles);
    return createFlightHealth({ source: health, repository, logbook, userDatabase, clock });
  });

  useEffect(() => void flightHealth.deleteOrphanedReadings(), [flightHealth]);
  useEffect(() => logbook.subscribe(flightHealth.applyLogbookChange), [logbook, flightHealth]);
  useEffect(
    () =>
      device.onForeground(() => queryClient.invalidateQueries({ queryKey: [HEALTH_QUERY_KEY] })),
    [device, queryClient]
  );

  return <FlightHealthProvider value={flightHealth}>{children}</FlightHealthProvider>;
}
