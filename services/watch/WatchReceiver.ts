import type { EpochMs } from '@/types/time';

import type { PendingTransfer, WatchFlight, WatchInbox } from './WatchInbox';
import { getFirstRow, type SqlDatabase } from '../database/SqlDatabase';
import type { Clock } from '../device/Clock';
import type { Logbook, NewTrack } from '../logbook/Logbook';

/** Written after a recording's commit. The recording's first flight has `recordingId` as its id. */
export type WatchReceipt = { recordingId: string; receivedAt: EpochMs };

export type StoreFlightResult =
  { status: 'added'; flightCount: number } | { status: 'addedWithoutFlight' | 'duplicate' };

export type WatchReceiver = {
  storeFlight(payload: WatchFlight): Promise<StoreFlightResult>;
  /** Scans the inbox, and asks the watch once for each transfer that is partial. */
  checkInbox(): Promise<PendingTransfer[]>;
  /** Makes the next `checkInbox` ask for the partial transfers again. */
  resetResendRequests(): void;
  getLastReceipt(): Promise<WatchReceipt | null>;
};

type Dependencies = { inbox: WatchInbox; logbook: Logbook; database: SqlDatabase; clock: Clock };

export function createWatchReceiver(dependencies: Dependencies): WatchReceiver {
  const { inbox, logbook, database, clock } = dependencies;
  // Without this limit, a file that is truncated every time would be requested in a loop.
  const requestedIds = new Set<string>();

  async function hasReceipt(recordingId: string): Promise<boolean> {
    const sql = 'SELECT 1 FROM watchReceipts WHERE recordingId = ?';
    return (await getFirstRow(database, sql, [recordingId])) !== null;
  }

  async function addToLogbook(track: NewTrack): Promise<StoreFlightResult> {
    const result = await logbook.addTrack(track);
    if (result.status === 'added') return { status: 'added', flightCount: result.flights.length };
    if (result.status === 'duplicate') return result;
    // The acknowledgement deletes the only other copy, so the pilot decides whether this one stays.
    await logbook.addTrackWithoutFlight(track);
    return { status: 'addedWithoutFlight' };
  }

  return {
    async storeFlight({ id, points }) {
      if (await hasReceipt(id)) return { status: 'duplicate' };
      const result = await addToLogbook({ id, source: 'watch', points });
      await database.run('INSERT INTO watchReceipts (recordingId, receivedAt) VALUES (?, ?)', [
        id,
        clock.now(),
      ]);
      return result;
    },
    async checkInbox() {
      const pendingTransfers: PendingTransfer[] = [];
      for (const transfer of await inbox.scan()) {
        const { recordingId, problem } = transfer;
        // A failed attempt can arrive after the complete one.
        if (await hasReceipt(recordingId)) {
          await inbox.discard(recordingId);
          continue;
        }
        pendingTransfers.push(transfer);
        if (problem === 'partial' && !requestedIds.has(recordingId)) {
          requestedIds.add(recordingId);
          await inbox.requestResend(recordingId);
        }
      }
      return pendingTransfers;
    },
    resetResendRequests: () => requestedIds.clear(),
    getLastReceipt: () =>
      getFirstRow(
        database,
        'SELECT recordingId, receivedAt FROM watchReceipts ORDER BY rowid DESC LIMIT 1'
      ),
  };
}
