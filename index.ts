import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createDevice } from '@/adapters/createDevice';
import { createNetworkStatus } from '@/adapters/createNetworkStatus';
import { createDeviceDatabaseFiles } from '@/adapters/database/createDeviceDatabaseFiles';
import { createFileStore } from '@/adapters/files/createFileStore';
import { createHealthSource } from '@/adapters/health/createHealthSource';
import { createLocationSource } from '@/adapters/location/createLocationSource';
import { defineLocationTask } from '@/adapters/location/locationTask';
import { NativeMapRenderer } from '@/adapters/map/NativeMapRenderer';
import { NativeDateTimePicker } from '@/adapters/NativeDateTimePicker';
import { createSpeechOutput } from '@/adapters/speech/createSpeechOutput';
import { createTileSource } from '@/adapters/tiles/createTileSource';
import { createWatchInbox } from '@/adapters/watch/createWatchInbox';
import { createWeatherSource } from '@/adapters/weather/createWeatherSource';
import { withReloadOnNewActivity } from '@/adapters/withReloadOnNewActivity';
import { AppRoot } from '@/app/AppRoot';
import { runRecordingTask } from '@/services/recording/runRecordingTask';
import type { Services } from '@/services/Services';
import { createStorageOpener } from '@/services/Storage';

const clock = { now: () => Date.now() };
const databaseFiles = createDeviceDatabaseFiles();

const services: Services = {
  openStorage: createStorageOpener({ databaseFiles, clock }),
  databaseFiles,
  clock,
  files: createFileStore(),
  device: createDevice(),
  network: createNetworkStatus(),
  location: createLocationSource(),
  speech: createSpeechOutput(),
  tiles: createTileSource(),
  weather: createWeatherSource(),
  watch: createWatchInbox(),
  health: createHealthSource(),
  MapRenderer: NativeMapRenderer,
  DateTimePicker: NativeDateTimePicker,
};

defineLocationTask((fixes) => runRecordingTask(services, fixes));

void preventAutoHideAsync();
registerRootComponent(withReloadOnNewActivity(() => createElement(AppRoot, { services })));
