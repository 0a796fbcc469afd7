import type { Database } from './types';
import type { MediaItem } from '../api/types';
import type { SaveJob, SaveScope } from '../saves/types';

type SaveJobRow = Omit<SaveJob, 'item' | 'countedFree'> & { itemJson: string };

interface SaveTotals {
  lastJobId: number;
  freeSavesUsed: number;
}

/** Returns every account's jobs that are not `saved`, oldest first. */
export async function selectUnsavedJobs(database: Database): Promise<SaveJob[]> {
  const rows = await database.getAllAsync<SaveJobRow>(
    `SELECT id, account_uuid AS accountUuid, server_id AS serverId, item_json AS itemJson,
            format, state, error, created_at AS createdAt
     FROM save_jobs WHERE state != 'saved' ORDER BY id`,
    [],
  );
  return rows.map(({ itemJson, ...job }) => ({
    ...job,
    item: JSON.parse(itemJson) as MediaItem,
    countedFree: false,
  }));
}

/** The free-save count is derived from the jobs, so one write changes a state and the count. */
export async function selectSaveTotals(database: Database): Promise<SaveTotals> {
  const row = await database.getFirstAsync<Record<keyof SaveTotals, number | null>>(
    'SELECT MAX(id) AS lastJobId, SUM(counted_free) AS freeSavesUsed FROM save_jobs',
    [],
  );
  return { lastJobId: row?.lastJobId ?? 0, freeSavesUsed: row?.freeSavesUsed ?? 0 };
}

/** Returns those of `items` that the account has saved on this device before. */
export async function selectSavedItems(
  database: Database,
  { accountUuid, serverId }: SaveScope,
  items: MediaItem[],
): Promise<MediaItem[]> {
  const rows = await database.getAllAsync<{ rating_key: string }>(
    `SELECT rating_key FROM save_jobs
     WHERE account_uuid = ? AND server_id = ? AND state = 'saved'
       AND rating_key IN (SELECT value FROM json_each(?))`,
    [accountUuid, serverId, JSON.stringify(items.map(item => item.ratingKey))],
  );
  const savedKeys = new Set(rows.map(row => row.rating_key));
  return items.filter(item => savedKeys.has(item.ratingKey));
}

export async function upsertSaveJobs(database: Database, jobs: SaveJob[]): Promise<void> {
  await database.runAsync(
    `REPLACE INTO save_jobs (id, account_uuid, server_id, rating_key, item_json,
                             format, state, error, counted_free, created_at)
     SELECT value ->> 'id', value ->> 'accountUuid', value ->> 'serverId',
            value ->> '$.item.ratingKey', value -> 'item', value ->> 'format', value ->> 'state',
            value ->> 'error', value ->> 'countedFree', value ->> 'createdAt'
     FROM json_each(?)`,
    [JSON.stringify(jobs)],
  );
}

export async function deleteUnsavedJobs(database: Database, jobIds: number[]): Promise<void> {
  await database.runAsync(
    `DELETE FROM save_jobs WHERE state != 'saved' AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(jobIds)],
  );
}
