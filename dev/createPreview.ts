// URL parameters of the preview:
//   onboarded       skips onboarding, with location access granted
//   access=denied   sets the location access (any LocationAccess value)
//   scenario=NAME   a name in simulation/scenarios.ts, or `none` for no fixes
//   start=SECONDS   where in the scenario to begin
//   flights=N       adds the first N flights of the sample logbook
//   hidePanel       hides the simulator panel
import type { LocationAccess } from '@/types/position';

import { createFakeServices, type FakeServices } from './createFakeServices';
import { createBrowserDatabaseFiles } from './fakes/createBrowserDatabaseFiles';
import { createBrowserFileStore } from './fakes/createBrowserFileStore';
import { createFakeClock } from './fakes/createFakeClock';
import { SvgMapRenderer } from './fakes/map/SvgMapRenderer';
import { addSampleFlights } from './samples/addSampleFlights';
import { importDemoAirspace } from './samples/importDemoAirspace';
import { saveSettings } from './saveSettings';
import { createFlightPlayer, type FlightPlayer } from './simulation/createFlightPlayer';
import { isScenarioName } from './simulation/scenarios';
import { loadSimulationState, saveSimulationState } from './simulation/simulationState';

export type Preview = {
  services: FakeServices;
  player: FlightPlayer;
  hasPanel: boolean;
  /** Stores what the app should find at launch. */
  prepare(): Promise<void>;
};

declare global {
  interface Window {
    preview: Preview;
  }
}

export function createPreview(parameters: URLSearchParams): Preview {
  const skipsOnboarding = parameters.has('onboarded');
  const savedState = loadSimulationState();
  const defaultAccess = skipsOnboarding ? 'precise' : (savedState?.access ?? 'undetermined');

  const services = createFakeServices({
    clock: createFakeClock(Math.max(Date.now(), savedState?.time ?? 0)),
    databaseFiles: createBrowserDatabaseFiles(),
    files: createBrowserFileStore(),
    MapRenderer: SvgMapRenderer,
    languageTag: navigator.language,
    locationAccess: (parameters.get('access') as LocationAccess | null) ?? defaultAccess,
  });

  const player = createFlightPlayer(services);
  const scenarioName = parameters.get('scenario') ?? savedState?.scenarioName ?? 'enRoute';
  if (isScenarioName(scenarioName)) {
    const savedSecond =
      savedState?.scenarioName === scenarioName ? savedState.elapsedSeconds : undefined;
    const startSecond = parameters.has('start') ? Number(parameters.get('start')) : savedSecond;
    player.playScenario(scenarioName, startSecond);
  }
  player.store.subscribe(async (state) =>
    saveSimulationState({
      ...state,
      time: services.clock.now(),
      access: await services.location.getAccess(),
    })
  );

  return {
    services,
    player,
    hasPanel: !parameters.has('hidePanel'),
    async prepare() {
      if (skipsOnboarding) await saveSettings(services, { disclaimerAccepted: true });
      await importDemoAirspace(services);
      if (parameters.has('flights'))
        await addSampleFlights(services, Number(parameters.get('flights')) || undefined);
    },
  };
}
