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
