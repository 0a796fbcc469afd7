import type { Database } from './types';
import type { LibraryScope, MediaItem } from '../api/types';

const MAX_UNFINISHED_CLIP_COUNT = 10;
const MIN_UNFINISHED_POSITION_MS = 10_000;

export interface PlaybackPosition {
  clip: MediaItem;
  positionMs: number;
  durationMs: number;
}

/** Returns 0 for a clip without a stored position. */
export async function selectPositionMs(
  database: Database,
  { accountUuid, serverId }: LibraryScope,
  ratingKey: string,
): Promise<number> {
  const row = await database.getFirstAsync<{ position_ms: number }>(
    `SELECT position_ms FROM playback_positions
     WHERE account_uuid = ? AND server_id = ? AND rating_key = ?`,
    [accountUuid, serverId, ratingKey],
  );
  return row?.position_ms ?? 0;
}

/** Returns the library's clips that were left part-way, most recently played first. */
export async function selectUnfinishedClips(
  database: Database,
  { accountUuid, serverId, libraryKey }: LibraryScope,
): Promise<PlaybackPosition[]> {
  const rows = await database.getAllAsync<{
    item_json: string;
    position_ms: number;
    duration_ms: number;
  }>(
    `SELECT item_json, position_ms, duration_ms FROM playback_positions
     WHERE account_uuid = ? AND server_id = ? AND library_key = ? AND position_ms >= ?
     ORDER BY id DESC LIMIT ?`,
    [accountUuid, serverId, libraryKey, MIN_UNFINISHED_POSITION_MS, MAX_UNFINISHED_CLIP_COUNT],
  );
  return rows.map(row => ({
    clip: JSON.parse(row.item_json) as MediaItem,
    positionMs: row.position_ms,
    durationMs: row.duration_ms,
  }));
}

export async function upsertPosition(
  database: Database,
  { accountUuid, serverId, libraryKey }: LibraryScope,
  { clip, positionMs, durationMs }: PlaybackPosition,
): Promise<void> {
  // REPLACE assigns a new id, so id order is write order even if the clock changes.
  await database.runAsync(
    `REPLACE INTO playback_positions
       (account_uuid, server_id, library_key, rating_key, item_json, position_ms, duration_ms,
        updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      accountUuid,
      serverId,
      libraryKey,
      clip.ratingKey,
      JSON.stringify(clip),
      Math.round(positionMs),
      Math.round(durationMs),
      new Date().toISOString(),
    ],
  );
}

export async function deletePosition(
  database: Database,
  { accountUuid, serverId }: LibraryScope,
  ratingKey: string,
): Promise<void> {
  await database.runAsync(
    'DELETE FROM playback_positions WHERE account_uuid = ? AND server_id = ? AND rating_key = ?',
    [accountUuid, serverId, ratingKey],
  );
}
