import type { Database } from './types';

/** About 60,000 items. A count alone is no bound, because one search can hold 1,500 items. */
export const MAX_CACHE_BYTES = 20_000_000;

/** Bounds the scan that each write makes. */
export const MAX_CACHED_QUERY_COUNT = 1_000;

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
         WHERE rowid IN (
           SELECT rowid FROM (
             SELECT rowid,
                    COUNT(*) OVER newest_first AS row_count,
                    SUM(octet_length(value)) OVER newest_first AS byte_count
             FROM cached_queries WINDOW newest_first AS (ORDER BY rowid DESC)
           )
           WHERE row_count > ? OR byte_count > ?
         )`,
        [MAX_CACHED_QUERY_COUNT, MAX_CACHE_BYTES],
      );
    },
    async removeItem(key) {
      await database.runAsync('DELETE FROM cached_queries WHERE key = ?', [key]);
    },
    clear: () => database.execAsync('DELETE FROM cached_queries'),
  };
}
