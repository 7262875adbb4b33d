import {
  type AviationRepository,
  createAviationRepository,
} from './aviation-data/AviationRepository';
import { openAviationDatabase } from './aviation-data/openAviationDatabase';
import type { DatabaseFiles } from './database/DatabaseFiles';
import { openUserDatabase } from './database/openUserDatabase';
import { loadPreferences, type Preferences } from './database/Preferences';
import type { SqlDatabase } from './database/SqlDatabase';
import type { Clock } from './device/Clock';
import { createLogbook, type Logbook } from './logbook/Logbook';
import { createRecorder, type Recorder } from './recording/Recorder';

/** The open databases, and the repositories that several features share. */
export type Storage = {
  userDatabase: SqlDatabase;
  aviationDatabase: SqlDatabase;
  preferences: Preferences;
  aviation: AviationRepository;
  logbook: Logbook;
  recorder: Recorder;
};

type Dependencies = { databaseFiles: DatabaseFiles; clock: Clock };

async function openStorage({ databaseFiles, clock }: Dependencies): Promise<Storage> {
  const aviationDatabase = await openAviationDatabase(databaseFiles);
  const userDatabase = await openUserDatabase(databaseFiles);
  const preferences = await loadPreferences(userDatabase);
  const aviation = createAviationRepository(aviationDatabase);
  const logbook = createLogbook({ database: userDatabase, aviation, clock });
  const recorder = createRecorder({ database: userDatabase, logbook, clock });
  return { userDatabase, aviationDatabase, preferences, aviation, logbook, recorder };
}

/**
 * Returns a function that opens the storage once, so that the screens and the background task
 * share one connection. After a failure, the next call tries again.
 */
export function createStorageOpener(dependencies: Dependencies): () => Promise<Storage> {
  let opening: Promise<Storage> | null = null;
  return () => {
    opening ??= openStorage(dependencies).catch((error: unknown) => {
      opening = null;
      throw error;
    });
    return opening;
  };
}
