import type { Flight, FlightSource } from '@/types/flight';
import type { TrackPoint } from '@/types/track';

import type { AviationRepository } from '../aviation-data/AviationRepository';
import type { Unsubscribe } from '../createEmitter';
import type { Preferences } from '../database/Preferences';
import type { SqlDatabase } from '../database/SqlDatabase';
import type { Clock } from '../device/Clock';
import type { FileStore } from '../files/FileStore';

export type NewTrack = { id: string; source: FlightSource; points: TrackPoint[] };

export type AddTrackResult =
  | { status: 'added'; flights: Flight[] }
  /** The id is in the logbook already, or was deleted from it. */
  | { status: 'duplicate' }
  | { status: 'noFlight' };

export type LogbookChange = { kind: 'saved' | 'deleted'; flightIds: string[] };

export type Logbook = {
  /** Analyses the track and commits all its flights in one transaction. */
  addTrack(track: NewTrack): Promise<AddTrackResult>;
  /** Stores a track that holds no flight as an entry without takeoffs or landings. */
  addTrackWithoutFlight(track: NewTrack): Promise<AddTrackResult>;
  getFlight(id: string): Promise<Flight | null>;
  getTrack(flightId: string): Promise<TrackPoint[]>;
  subscribe(listener: (change: LogbookChange) => void): Unsubscribe;
};

export type LogbookDependencies = {
  database: SqlDatabase;
  preferences: Preferences;
  aviation: AviationRepository;
  files: FileStore;
  clock: Clock;
};

export function createLogbook(_dependencies: LogbookDependencies): Logbook {
  return {
    addTrack: async () => ({ status: 'noFlight' }),
    addTrackWithoutFlight: async () => ({ status: 'noFlight' }),
    getFlight: async () => null,
    getTrack: async () => [],
    subscribe: () => () => undefined,
  };
}
