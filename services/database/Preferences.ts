import { createEmitter, type Unsubscribe } from '../createEmitter';
import type { SqlDatabase } from './SqlDatabase';

/** Small values by key, in the shape that zustand's `createJSONStorage` takes. */
export type Preferences = {
  getItem(key: string): string | null;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  onWriteError(listener: (error: unknown) => void): Unsubscribe;
};

/** Reads every value once, so that stores start with their saved state in the first render. */
export async function loadPreferences(database: SqlDatabase): Promise<Preferences> {
  const rows = await database.getAll<{ key: string; value: string }>(
    'SELECT key, value FROM preferences'
  );
  const values = new Map(rows.map(({ key, value }) => [key, value]));
  const writeErrors = createEmitter<unknown>();

  return {
    getItem: (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
      await database
        .run('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [key, value])
        .catch(writeErrors.emit);
    },
    async removeItem(key) {
      values.delete(key);
      await database.run('DELETE FROM preferences WHERE key = ?', [key]).catch(writeErrors.emit);
    },
    onWriteError: writeErrors.subscribe,
  };
}
