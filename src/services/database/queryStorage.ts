import type { Database } from './types';

/** About 50,000 items, or 15 MB. */
export const MAX_CACHED_QUERY_COUNT = 500;

export interface QueryStorage {
  getItem: (key: string) => Promise<string | undefined>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Stores one row per query and evicts the least recently written. */
export function createQueryStorage(database: Database): QueryStorage {
  return {
    async getItem(key) {
      const row = await database.getFirstAsync<{ value: string }>(
        'SELECT value FROM cached_queries WHERE key = ?',
        [key],
      );
      return row?.value;
    },
    async setItem(key, value) {
      // REPLACE assigns a new rowid, so rowid order is write order.
      await database.runAsync('REPLACE INTO cached_queries (key, value) VALUES (?, ?)', [
        key,
        value,
      ]);
      await database.runAsync(
        `DELETE FROM cached_queries
         WHERE rowid <= (SELECT rowid FROM cached_queries ORDER BY rowid DESC LIMIT 1 OFFSET ?)`,
        [MAX_CACHED_QUERY_COUNT],
      );
    },
    async removeItem(key) {
      await database.runAsync('DELETE FROM cached_queries WHERE key = ?', [key]);
    },
    clear: () => database.execAsync('DELETE FROM cached_queries'),
  };
}
