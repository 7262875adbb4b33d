import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { useServices, useStorage } from '@/providers/ServicesContext';

import { createReportStore, ReportStoreProvider } from './reportStore';
import { createStationListStore, StationListStoreProvider } from './stationListStore';

export function WeatherProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { preferences, userDatabase } = useStorage();
  const [reportStore] = useState(() => createReportStore(services, userDatabase));
  const [listStore] = useState(() => createStationListStore(preferences));
  return (
    <ReportStoreProvider value={reportStore}>
      <StationListStoreProvider value={listStore}>{children}</StationListStoreProvider>
    </ReportStoreProvider>
  );
}
