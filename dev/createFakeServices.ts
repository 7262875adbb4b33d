import type { DatabaseFiles } from '@/services/database/DatabaseFiles';
import type { FileStore } from '@/services/files/FileStore';
import type { MapRenderer } from '@/services/map/MapRenderer';
import { runRecordingTask } from '@/services/recording/runRecordingTask';
import type { Services } from '@/services/Services';
import { createStorageOpener } from '@/services/Storage';
import type { LocationAccess } from '@/types/position';

import type { FakeClock } from './fakes/createFakeClock';
import { createFakeDevice, type FakeDevice } from './fakes/createFakeDevice';
import { createFakeHealthSource } from './fakes/createFakeHealthSource';
import {
  createFakeLocationSource,
  type FakeLocationSource,
} from './fakes/createFakeLocationSource';
import { createFakeNetworkStatus, type FakeNetworkStatus } from './fakes/createFakeNetworkStatus';
import { createFakeSpeechOutput, type FakeSpeechOutput } from './fakes/createFakeSpeechOutput';
import { createFakeTileSource } from './fakes/createFakeTileSource';
import { createFakeWatchInbox } from './fakes/createFakeWatchInbox';
import { createFakeWeatherSource } from './fakes/createFakeWeatherSource';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';

/** The services, with the controls that each fake adds to its interface. */
export type FakeServices = Services & {
  clock: FakeClock;
  device: FakeDevice;
  network: FakeNetworkStatus;
  location: FakeLocationSource;
  speech: FakeSpeechOutput;
  tiles: ReturnType<typeof createFakeTileSource>;
  weather: ReturnType<typeof createFakeWeatherSource>;
  watch: ReturnType<typeof createFakeWatchInbox>;
  health: ReturnType<typeof createFakeHealthSource>;
};

/** What differs between the browser preview and the tests. */
type Options = {
  clock: FakeClock;
  databaseFiles: DatabaseFiles;
  files: FileStore;
  MapRenderer: MapRenderer;
  languageTag: string;
  locationAccess: LocationAccess;
};

export function createFakeServices(options: Options): FakeServices {
  const { clock, databaseFiles, files, MapRenderer, languageTag, locationAccess } = options;
  const network = createFakeNetworkStatus();
  const openStorage = createStorageOpener({ databaseFiles, clock });
  const location: FakeLocationSource = createFakeLocationSource(locationAccess, (fixes) =>
    runRecordingTask({ openStorage, location }, fixes)
  );
  const environment = { clock, network };
  return {
    openStorage,
    databaseFiles,
    clock,
    network,
    files,
    device: createFakeDevice(languageTag),
    location,
    speech: createFakeSpeechOutput(),
    tiles: createFakeTileSource(environment),
    weather: createFakeWeatherSource(environment),
    watch: createFakeWatchInbox(environment),
    health: createFakeHealthSource(),
    MapRenderer,
    DateTimePicker: FakeDateTimePicker,
  };
}
