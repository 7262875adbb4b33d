import { createFakeServices, type FakeServices } from './createFakeServices';
import { createBrowserDatabaseFiles } from './fakes/createBrowserDatabaseFiles';
import { createBrowserFileStore } from './fakes/createBrowserFileStore';
import { createFakeClock } from './fakes/createFakeClock';
import { SvgMapRenderer } from './fakes/map/SvgMapRenderer';
import { importDemoAirspace } from './samples/importDemoAirspace';
import { saveSettings } from './saveSettings';

export type Preview = {
  services: FakeServices;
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
  const services = createFakeServices({
    clock: createFakeClock(Date.now()),
    databaseFiles: createBrowserDatabaseFiles(),
    files: createBrowserFileStore(),
    MapRenderer: SvgMapRenderer,
    languageTag: navigator.language,
    locationAccess: skipsOnboarding ? 'precise' : 'undetermined',
  });
  return {
    services,
    hasPanel: !parameters.has('hidePanel'),
    async prepare() {
      if (skipsOnboarding) await saveSettings(services, { disclaimerAccepted: true });
      await importDemoAirspace(services);
    },
  };
}
