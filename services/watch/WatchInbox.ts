import { Mutex } from 'async-mutex';

import type { EpochMs } from '@/types/time';
import type { TrackPoint } from '@/types/track';

import { MAX_FLIGHT_FILE_BYTES, readFlightFile } from './readFlightFile';
import type { InboxFile, ReplyKind, WatchLink } from './WatchLink';
import type { Unsubscribe } from '../createEmitter';
import { runSteps } from '../longTask';

export type WatchFlight = { id: string; points: TrackPoint[] };

/** Resolves once `payload` is committed. A rejection keeps the transfer pending. */
export type FlightHandler = (payload: WatchFlight) => Promise<void>;

/** Ordered from the most to the least recoverable. */
const TRANSFER_PROBLEMS = ['notSaved', 'newerVersion', 'partial', 'oversized', 'invalid'] as const;
export type TransferProblem = (typeof TRANSFER_PROBLEMS)[number];

export type PendingTransfer = {
  recordingId: string;
  problem: TransferProblem;
  receivedAt: EpochMs;
};

export type WatchInbox = Pick<WatchLink, 'platform' | 'getPairingStatus' | 'onChange'> & {
  /** Sets the one handler that `scan` delivers to. It may receive a flight more than once. */
  onFlight(handler: FlightHandler): Unsubscribe;
  /** Delivers and acknowledges each complete flight, and returns the transfers that remain. */
  scan(): Promise<PendingTransfer[]>;
  requestResend(recordingId: string): Promise<void>;
  /** Deletes a recording from the inbox and from the watch, without delivering it. */
  discard(recordingId: string): Promise<void>;
};

/** One file in the inbox. A recording has several when the watch has sent it again. */
type Attempt = InboxFile & { recordingId: string; receivedAt: EpochMs };

type FailedAttempt = Attempt & { problem: TransferProblem };

const FILE_NAME_PATTERN = /^(.+)-(\d+)\.json$/;

/** Returns each recording's attempts, oldest first. */
function groupAttempts(files: InboxFile[]): Map<string, Attempt[]> {
  const attempts = files.flatMap((file) => {
    const match = FILE_NAME_PATTERN.exec(file.name);
    return match ? [{ ...file, recordingId: match[1], receivedAt: Number(match[2]) }] : [];
  });
  const attemptsById = new Map<string, Attempt[]>();
  for (const attempt of attempts.sort((first, second) => first.receivedAt - second.receivedAt)) {
    const earlierAttempts = attemptsById.get(attempt.recordingId) ?? [];
    attemptsById.set(attempt.recordingId, [...earlierAttempts, attempt]);
  }
  return attemptsById;
}

function compareRecoverability(first: FailedAttempt, second: FailedAttempt): number {
  const rankDifference =
    TRANSFER_PROBLEMS.indexOf(first.problem) - TRANSFER_PROBLEMS.indexOf(second.problem);
  return rankDifference || second.sizeBytes - first.sizeBytes;
}

export function openWatchInbox(link: WatchLink): WatchInbox {
  const mutex = new Mutex();
  let flightHandler: FlightHandler | null = null;

  /** A failed reply needs no retry: the watch resends until an acknowledgement reaches it. */
  async function trySendReply(kind: ReplyKind, recordingId: string): Promise<void> {
    await link.sendReply(kind, recordingId).catch(() => undefined);
  }

  /** A file that cannot be deleted is handled again by the next scan. */
  async function tryDeleteAttempts(attempts: Attempt[]): Promise<void> {
    await Promise.allSettled(attempts.map(({ name }) => link.deleteFile(name)));
  }

  async function deliverAttempt(attempt: Attempt): Promise<TransferProblem | 'delivered'> {
    if (attempt.sizeBytes > MAX_FLIGHT_FILE_BYTES) return 'oversized';
    try {
      const text = await link.readFile(attempt.name);
      const result = await runSteps(readFlightFile(text, attempt.receivedAt));
      if (result.status !== 'complete') return result.status;
      if (result.id !== attempt.recordingId) return 'invalid';
      if (!flightHandler) return 'notSaved';
      await flightHandler({ id: result.id, points: result.points });
      return 'delivered';
    } catch {
      return 'notSaved';
    }
  }

  async function deliverRecording(
    recordingId: string,
    attempts: Attempt[]
  ): Promise<PendingTransfer | null> {
    const failedAttempts: FailedAttempt[] = [];
    for (const attempt of attempts) {
      const outcome = await deliverAttempt(attempt);
      if (outcome === 'delivered') {
        await trySendReply('ack', recordingId);
        await tryDeleteAttempts(attempts);
        return null;
      }
      failedAttempts.push({ ...attempt, problem: outcome });
    }
    // One attempt is kept, so that resends of an unreadable recording do not fill the disk.
    const [keptAttempt, ...otherAttempts] = failedAttempts.sort(compareRecoverability);
    await tryDeleteAttempts(otherAttempts);
    return { recordingId, problem: keptAttempt.problem, receivedAt: keptAttempt.receivedAt };
  }

  async function scanFiles(): Promise<PendingTransfer[]> {
    const pendingTransfers: PendingTransfer[] = [];
    for (const [recordingId, attempts] of groupAttempts(await link.listFiles())) {
      const pendingTransfer = await deliverRecording(recordingId, attempts);
      if (pendingTransfer) pendingTransfers.push(pendingTransfer);
    }
    return pendingTransfers;
  }

  async function discardRecording(recordingId: string): Promise<void> {
    const attempts = groupAttempts(await link.listFiles()).get(recordingId) ?? [];
    await trySendReply('ack', recordingId);
    await Promise.all(attempts.map(({ name }) => link.deleteFile(name)));
  }

  return {
    platform: link.platform,
    getPairingStatus: link.getPairingStatus,
    onChange: link.onChange,
    onFlight(handler) {
      flightHandler = handler;
      return () => {
        if (flightHandler === handler) flightHandler = null;
      };
    },
    scan: () => mutex.runExclusive(scanFiles),
    requestResend: (recordingId) => trySendReply('resend', recordingId),
    discard: (recordingId) => mutex.runExclusive(() => discardRecording(recordingId)),
  };
}
