import type { DatabaseFiles } from './database/DatabaseFiles';
import type { Clock } from './device/Clock';
import type { DateTimePicker } from './device/DateTimePicker';
import type { Device } from './device/Device';
import type { NetworkStatus } from './device/NetworkStatus';
import type { FileStore } from './files/FileStore';
import type { HealthSource } from './health/HealthSource';
import type { LocationSource } from './location/LocationSource';
import type { MapRenderer } from './map/MapRenderer';
import type { SpeechOutput } from './speech/SpeechOutput';
import type { Storage } from './Storage';
import type { TileSource } from './tiles/TileSource';
import type { WatchInbox } from './watch/WatchInbox';
import type { WeatherSource } from './weather/WeatherSource';

/** Everything outside the app. The entry point creates it and passes it to `AppRoot`. */
export type Services = {
  openStorage(): Promise<Storage>;
  databaseFiles: DatabaseFiles;
  clock: Clock;
  device: Device;
  network: NetworkStatus;
  location: LocationSource;
  speech: SpeechOutput;
  files: FileStore;
  tiles: TileSource;
  weather: WeatherSource;
  watch: WatchInbox;
  health: HealthSource;
  MapRenderer: MapRenderer;
  DateTimePicker: DateTimePicker;
};
