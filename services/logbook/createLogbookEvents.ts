import { createEmitter, type Unsubscribe } from '../createEmitter';

export type LogbookChange = { kind: 'saved' | 'deleted'; flightIds: string[] };

type LogbookEvents = {
  emit(change: LogbookChange): void;
  subscribe(listener: (change: LogbookChange) => void): Unsubscribe;
  runBatch<Result>(work: () => Promise<Result>): Promise<Result>;
};

/** Each change makes every logbook query refetch and starts a backup run, so imports batch theirs. */
export function createLogbookEvents(): LogbookEvents {
  const emitter = createEmitter<LogbookChange>();
  const batchedIds = new Set<string>();
  let openBatchCount = 0;

  function emitBatchedIds(): void {
    const flightIds = [...batchedIds];
    batchedIds.clear();
    if (flightIds.length > 0) emitter.emit({ kind: 'saved', flightIds });
  }

  return {
    emit(change) {
      if (openBatchCount === 0 || change.kind === 'deleted') emitter.emit(change);
      else change.flightIds.forEach((id) => batchedIds.add(id));
    },
    subscribe: emitter.subscribe,
    async runBatch(work) {
      openBatchCount++;
      try {
        return await work();
      } finally {
        openBatchCount--;
        emitBatchedIds();
      }
    },
  };
}
