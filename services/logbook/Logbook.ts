import { summarizeTrackWithoutFlight } from '@/aviation/flight-analysis/summarizeTrackWithoutFlight';
import type { Flight, FlightRecord, FlightSource } from '@/types/flight';
import type { AnalyzedFlight, TrackPoint } from '@/types/track';

import type { AviationRepository } from '../aviation-data/AviationRepository';
import type { Unsubscribe } from '../createEmitter';
import { createFlightRecord } from './createFlightRecord';
import { createLogbookEvents, type LogbookChange } from './createLogbookEvents';
import { findDuplicateIds } from './duplicateFlights';
import {
  insertDeletedIds,
  insertFlight,
  isFlightDeleted,
  type PreparedTrack,
  prepareTrack,
  removeFlight,
  replaceFlight,
  selectFlight,
  selectTrack,
} from './flightTables';
import { getEditTime } from './flightTimes';
import { getRecentAircraft } from './logbookQueries';
import { addSearchText } from './searchText';
import type { SqlDatabase, SqlExecutor } from '../database/SqlDatabase';
import type { Clock } from '../device/Clock';
import { getStageOptions, runSteps, type TaskOptions } from '../longTask';
import { analyzeTrack } from '../tracks/analyzeTrack';

/** The share of the time of `addTrack` that the analysis takes. Storing takes the rest. */
const ANALYSIS_SHARE = 0.85;

export type { LogbookChange };

export type NewTrack = { id: string; source: FlightSource; points: TrackPoint[] };

export type AddTrackResult =
  | { status: 'added'; flights: Flight[] }
  /** The id is in the logbook already, or was deleted from it. */
  | { status: 'duplicate' }
  | { status: 'noFlight' };

export type FlightChanges = Partial<
  Omit<FlightRecord, 'id' | 'source' | 'createdAt' | 'updatedAt'>
>;

/** `outdated`: the logbook holds later edits of the flight, and keeps them. */
export type PutFlightResult = 'added' | 'updated' | 'unchanged' | 'outdated';

export type Logbook = {
  /**
   * Analyses the track and commits all its flights in one transaction. The first has the track's
   * id, and later ones `<id>-2`, `<id>-3`. Only the source `import` brings a deleted flight back.
   */
  addTrack(track: NewTrack, options?: TaskOptions): Promise<AddTrackResult>;
  /** Stores a track that holds no flight as an entry without takeoffs or landings. */
  addTrackWithoutFlight(track: NewTrack): Promise<AddTrackResult>;
  /** Stores a complete record, from a backup or entered by hand, even if it was deleted before. */
  putFlight(record: FlightRecord, points: TrackPoint[]): Promise<PutFlightResult>;
  updateFlight(id: string, changes: FlightChanges): Promise<void>;
  /** Makes this recording the one that counts, in place of its duplicates. */
  chooseFlight(id: string): Promise<void>;
  deleteFlight(id: string): Promise<void>;
  /** Takes over another phone's deletions, so that the watch cannot bring those flights back. */
  rememberDeletedIds(ids: string[]): Promise<void>;
  /** Reports the flights that are saved during `work` as one change, when it ends or fails. */
  runBatch<Result>(work: () => Promise<Result>): Promise<Result>;
  getFlight(id: string): Promise<Flight | null>;
  /** Returns the other recordings of the same flight. */
  getDuplicates(flight: Flight): Promise<Flight[]>;
  getTrack(flightId: string): Promise<TrackPoint[]>;
  subscribe(listener: (change: LogbookChange) => void): Unsubscribe;
};

export type LogbookDependencies = {
  database: SqlDatabase;
  aviation: AviationRepository;
  clock: Clock;
};

async function selectFlights(executor: SqlExecutor, ids: string[]): Promise<Flight[]> {
  const flights = await Promise.all(ids.map((id) => selectFlight(executor, id)));
  return flights.filter((flight) => flight !== null);
}

export function createLogbook({ database, aviation, clock }: LogbookDependencies): Logbook {
  const changeEvents = createLogbookEvents();

  async function addFlights(
    track: NewTrack,
    analyzedFlights: AnalyzedFlight[],
    options: TaskOptions = {}
  ): Promise<AddTrackResult> {
    const preparedTracks: PreparedTrack[] = [];
    for (const { points } of analyzedFlights) {
      preparedTracks.push(await prepareTrack(points, options));
      options.onProgress?.(preparedTracks.length / analyzedFlights.length);
    }
    const isImport = track.source === 'import';
    const flights = await database.runTransaction(async (transaction) => {
      // An imported track may be years old, so the current aircraft says nothing about it.
      const [aircraft] = isImport ? [] : await getRecentAircraft(transaction, 1);
      const addedIds: string[] = [];
      for (const [index, { summary }] of analyzedFlights.entries()) {
        const id = index === 0 ? track.id : `${track.id}-${index + 1}`;
        if (await selectFlight(transaction, id)) continue;
        if (!isImport && (await isFlightDeleted(transaction, id))) continue;
        const record = createFlightRecord(summary, {
          id,
          source: track.source,
          createdAt: clock.now(),
        });
        const searchableRecord = await addSearchText({ ...record, ...aircraft }, aviation);
        await insertFlight(transaction, searchableRecord, preparedTracks[index]);
        addedIds.push(id);
      }
      return selectFlights(transaction, addedIds);
    });
    if (flights.length === 0) return { status: 'duplicate' };
    changeEvents.emit({ kind: 'saved', flightIds: flights.map(({ id }) => id) });
    return { status: 'added', flights };
  }

  async function updateFlight(id: string, changes: FlightChanges): Promise<void> {
    await database.runTransaction(async (transaction) => {
      const stored = await selectFlight(transaction, id);
      if (!stored) throw new Error(`Flight ${id} does not exist`);
      // An edit is later than the previous one even after the clock was set back.
      const updatedAt = Math.max(clock.now(), stored.updatedAt + 1);
      const record = await addSearchText({ ...stored, ...changes, updatedAt }, aviation);
      await replaceFlight(transaction, stored, record);
    });
    changeEvents.emit({ kind: 'saved', flightIds: [id] });
  }

  async function getDuplicates(flight: Flight): Promise<Flight[]> {
    return selectFlights(database, await findDuplicateIds(database, flight));
  }

  return {
    async addTrack(track, options = {}) {
      const analysisOptions = getStageOptions(options, 0, ANALYSIS_SHARE);
      const analyzedFlights = await analyzeTrack(track.points, aviation, analysisOptions);
      if (analyzedFlights.length > 0) {
        return addFlights(track, analyzedFlights, getStageOptions(options, ANALYSIS_SHARE, 1));
      }
      const isKnown =
        (await selectFlight(database, track.id)) || (await isFlightDeleted(database, track.id));
      return { status: isKnown ? 'duplicate' : 'noFlight' };
    },
    async addTrackWithoutFlight(track) {
      const entry = await runSteps(summarizeTrackWithoutFlight(track.points));
      return entry ? addFlights(track, [entry]) : { status: 'noFlight' };
    },
    async putFlight(record, points) {
      const track = await prepareTrack(points);
      const result = await database.runTransaction<PutFlightResult>(async (transaction) => {
        const stored = await selectFlight(transaction, record.id);
        if (!stored) {
          await insertFlight(transaction, await addSearchText(record, aviation), track);
          return 'added';
        }
        if (getEditTime(record) === getEditTime(stored)) return 'unchanged';
        if (getEditTime(record) < getEditTime(stored)) return 'outdated';
        await replaceFlight(transaction, stored, await addSearchText(record, aviation));
        return 'updated';
      });
      if (result === 'added' || result === 'updated') {
        changeEvents.emit({ kind: 'saved', flightIds: [record.id] });
      }
      return result;
    },
    updateFlight,
    async chooseFlight(id) {
      const flight = await selectFlight(database, id);
      const duplicates = flight ? await getDuplicates(flight) : [];
      const earliestTimes = duplicates.map(({ chosenAt }) => (chosenAt ?? 0) + 1);
      await updateFlight(id, { chosenAt: Math.max(clock.now(), ...earliestTimes) });
    },
    async deleteFlight(id) {
      await database.runTransaction(async (transaction) => {
        const stored = await selectFlight(transaction, id);
        if (stored) await removeFlight(transaction, stored);
      });
      changeEvents.emit({ kind: 'deleted', flightIds: [id] });
    },
    rememberDeletedIds: (ids) => insertDeletedIds(database, ids),
    runBatch: changeEvents.runBatch,
    getFlight: (id) => selectFlight(database, id),
    getDuplicates,
    getTrack: (flightId) => selectTrack(database, flightId),
    subscribe: changeEvents.subscribe,
  };
}
