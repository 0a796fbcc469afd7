import type { Database } from './types';
import type { LibraryScope, MediaItem } from '../api/types';

/** Returns the library's favorites, most recently added first. */
export async function selectFavorites(
  database: Database,
  { accountUuid, serverId, libraryKey }: LibraryScope,
): Promise<MediaItem[]> {
  const rows = await database.getAllAsync<{ item_json: string }>(
    `SELECT item_json FROM favorites
     WHERE account_uuid = ? AND server_id = ? AND library_key = ?
     ORDER BY id DESC`,
    [accountUuid, serverId, libraryKey],
  );
  return rows.map(row => JSON.parse(row.item_json) as MediaItem);
}

export async function insertFavorites(
  database: Database,
  { accountUuid, serverId, libraryKey }: LibraryScope,
  items: MediaItem[],
): Promise<void> {
  await database.runAsync(
    `INSERT OR IGNORE INTO favorites
       (account_uuid, server_id, library_key, added_at, rating_key, item_json)
     SELECT ?, ?, ?, ?, value ->> 'ratingKey', value FROM json_each(?)`,
    [accountUuid, serverId, libraryKey, new Date().toISOString(), JSON.stringify(items)],
  );
}

/** Replaces the stored copies that differ from `items`, and returns their number. Adds nothing. */
export async function updateFavorites(
  database: Database,
  { accountUuid, serverId }: LibraryScope,
  items: MediaItem[],
): Promise<number> {
  // MATERIALIZED and CROSS JOIN fix the loop order: one index lookup for each item.
  const { changes } = await database.runAsync(
    `WITH changed AS MATERIALIZED (
       SELECT stored.id, item.value AS item_json
       FROM json_each(?) AS item CROSS JOIN favorites AS stored
       WHERE stored.account_uuid = ? AND stored.server_id = ?
         AND stored.rating_key = item.value ->> 'ratingKey' AND stored.item_json <> item.value
     )
     UPDATE favorites SET item_json = changed.item_json
     FROM changed WHERE favorites.id = changed.id`,
    [JSON.stringify(items), accountUuid, serverId],
  );
  return changes;
}

export async function deleteFavorites(
  database: Database,
  { accountUuid, serverId }: LibraryScope,
  items: MediaItem[],
): Promise<void> {
  await database.runAsync(
    `DELETE FROM favorites
     WHERE account_uuid = ? AND server_id = ? AND rating_key IN (SELECT value FROM json_each(?))`,
    [accountUuid, serverId, JSON.stringify(items.map(item => item.ratingKey))],
  );
}
