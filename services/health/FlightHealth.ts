import { Mutex } from 'async-mutex';

import { MS_PER_DAY } from '@/constants/time';
import type { Flight } from '@/types/flight';

import { HEALTH_KINDS, type HealthKind, type HealthReading } from './HealthReading';
import type { HealthRepository } from './HealthRepository';
import type { HealthSource } from './HealthSource';
import { getReadingWindow, type ReadingWindow, selectInWindow } from './readingWindow';
import type { SqlExecutor } from '../database/SqlDatabase';
import type { Clock } from '../device/Clock';
import type { Logbook, LogbookChange } from '../logbook/Logbook';

/** Older flights wait until they are opened, so that an import stays within the hub's quota. */
const MAX_AGE_FOR_READING_ON_SAVE_MS = 2 * MS_PER_DAY;

export type FlightReadings = {
  /** In time order. */
  readings: HealthReading[];
  /** The kinds that the hub failed to supply. Their stored readings are included. */
  failedKinds: HealthKind[];
};

/** No method rejects because of the hub or the health database. */
export type FlightHealth = {
  /** Reads the flight's window from the hub again, and stores and returns the result. */
  refreshReadings(flight: Flight): Promise<FlightReadings>;
  /** Call it at launch too: no transaction spans the logbook and the health database. */
  deleteOrphanedReadings(): Promise<void>;
  applyLogbookChange(change: LogbookChange): Promise<void>;
};

type Dependencies = {
  source: HealthSource;
  repository: HealthRepository;
  logbook: Logbook;
  userDatabase: SqlExecutor;
  clock: Clock;
};

async function readHub(source: HealthSource, { from, to }: ReadingWindow): Promise<FlightReadings> {
  const access = await source.getAccess().catch(() => null);
  if (access === null) return { readings: [], failedKinds: [...HEALTH_KINDS] };
  if (access !== 'granted') return { readings: [], failedKinds: [] };
  const replies = await Promise.all(
    HEALTH_KINDS.map((kind) => source.read(kind, from, to).catch(() => null))
  );
  return {
    readings: replies.flatMap((reply) => reply ?? []),
    failedKinds: HEALTH_KINDS.filter((_, index) => replies[index] === null),
  };
}

/**
 * The hub's readings replace the stored ones kind by kind. A kind without any keeps what is stored,
 * because withdrawn access and Health Connect's 30-day limit both look like no data.
 */
function mergeReadings(stored: HealthReading[], fresh: HealthReading[]): HealthReading[] {
  const freshKinds = new Set(fresh.map(({ kind }) => kind));
  const readings = stored.filter(({ kind }) => !freshKinds.has(kind)).concat(fresh);
  // The key omits the source app: sync apps copy each other's readings into the hub.
  const uniqueReadings = new Map(
    readings.map((reading) => [`${reading.measure} ${reading.t} ${reading.value}`, reading])
  );
  return [...uniqueReadings.values()].sort((first, second) => first.t - second.t);
}

export function createFlightHealth(dependencies: Dependencies): FlightHealth {
  const { source, repository, logbook, userDatabase, clock } = dependencies;
  const mutex = new Mutex();

  async function storeReadings(flightId: string, fresh: HealthReading[]): Promise<HealthReading[]> {
    // The flight may have been edited or deleted while the hub was read.
    const flight = await logbook.getFlight(flightId);
    if (!flight) return [];
    const window = getReadingWindow(flight);
    const stored = await repository.getReadings(flightId).catch(() => null);
    const readings = window ? selectInWindow(mergeReadings(stored ?? [], fresh), window) : [];
    // Stored readings that could not be read may be the only copy, so they are not replaced.
    if (stored === null) return readings;
    // The readings are shown even if they cannot be stored, and the next refresh tries again.
    await repository.replaceReadings(flightId, readings).catch(() => undefined);
    return readings;
  }

  async function refreshReadings(flight: Flight): Promise<FlightReadings> {
    const window = getReadingWindow(flight);
    const reply = window ? await readHub(source, window) : { readings: [], failedKinds: [] };
    const readings = await mutex.runExclusive(() => storeReadings(flight.id, reply.readings));
    return { readings, failedKinds: reply.failedKinds };
  }

  async function findOrphanedIds(): Promise<string[]> {
    const rows = await userDatabase.getAll<{ value: string }>(
      'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM flights)',
      [JSON.stringify(await repository.getFlightIds())]
    );
    return rows.map(({ value }) => value);
  }

  /** After a failure, the next launch or deletion tries again. */
  function deleteOrphanedReadings(): Promise<void> {
    return mutex
      .runExclusive(async () => repository.deleteReadings(await findOrphanedIds()))
      .catch(() => undefined);
  }

  return {
    refreshReadings,
    deleteOrphanedReadings,
    async applyLogbookChange({ kind, flightIds }) {
      if (kind === 'deleted') return deleteOrphanedReadings();
      for (const flightId of flightIds) {
        const flight = await logbook.getFlight(flightId);
        if (flight && clock.now() - flight.departedAt <= MAX_AGE_FOR_READING_ON_SAVE_MS) {
          await refreshReadings(flight);
        }
      }
    },
  };
}
