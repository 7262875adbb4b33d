import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { usePositionStore } from '@/modules/position/positionStore';
import { useSettingsStore } from '@/modules/settings/settingsStore';
import { useServices, useStorage } from '@/providers/ServicesContext';
import { createAirspaceRepository } from '@/services/airspace/AirspaceRepository';

import { AirspaceOptionsProvider, createAirspaceOptionsStore } from './airspaceOptionsStore';
import { AIRSPACE_QUERY_KEY, AirspaceRepositoryProvider } from './AirspaceRepositoryContext';
import { AirspaceStatusProvider, createAirspaceStatusStore } from './airspaceStatusStore';
import { createWarningCallout } from './createWarningCallout';

/** Watches the airspace ahead of the aircraft, whichever screen is open. */
export function AirspaceProvider({ children }: PropsWithChildren): ReactElement {
  const { speech } = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();
  const positionStore = usePositionStore();
  const settingsStore = useSettingsStore();
  const [repository] = useState(() => createAirspaceRepository(storage));
  const [optionsStore] = useState(() => createAirspaceOptionsStore(storage.preferences));
  const [statusStore] = useState(() =>
    createAirspaceStatusStore({
      repository,
      onNewWarning(warning) {
        if (settingsStore.getState().calloutsOn) speech.speak(createWarningCallout(warning));
      },
    })
  );

  useEffect(
    () =>
      positionStore.subscribe(({ fix, verticalSpeedFpm }, previous) => {
        if (fix !== previous.fix) statusStore.getState().receiveFix(fix, verticalSpeedFpm);
      }),
    [positionStore, statusStore]
  );

  useEffect(
    () =>
      repository.subscribe(() => {
        statusStore.getState().reload();
        void queryClient.invalidateQueries({ queryKey: [AIRSPACE_QUERY_KEY] });
      }),
    [repository, statusStore, queryClient]
  );

  return (
    <AirspaceRepositoryProvider value={repository}>
      <AirspaceOptionsProvider value={optionsStore}>
        <AirspaceStatusProvider value={statusStore}>{children}</AirspaceStatusProvider>
      </AirspaceOptionsProvider>
    </AirspaceRepositoryProvider>
  );
}
