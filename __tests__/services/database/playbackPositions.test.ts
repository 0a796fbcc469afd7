import range from 'lodash/range';

import {
  selectPositionMs,
  selectUnfinishedClips,
  upsertPosition,
} from '@/services/database/playbackPositions';
import type { Database } from '@/services/database/types';
import { buildClip, SCOPE } from '@tests/support/builders';
import { createMigratedDatabase } from '@tests/support/database';

let database: Database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

function storePosition(ratingKey: string, positionMs = 30_000) {
  const clip = buildClip({ ratingKey });
  return upsertPosition(database, SCOPE, { clip, positionMs, durationMs: 72_000 });
}

async function getUnfinishedKeys(scope = SCOPE) {
  return (await selectUnfinishedClips(database, scope)).map(({ clip }) => clip.ratingKey);
}

test('a clip is unfinished from 10 s on', async () => {
  await storePosition('1', 9_999);
  await storePosition('2', 10_000);

  expect(await getUnfinishedKeys()).toEqual(['2']);
});

test('only the last 10 unfinished clips are listed, newest first', async () => {
  for (const ratingKey of range(1, 13).map(String)) {
    await storePosition(ratingKey);
  }

  expect(await getUnfinishedKeys()).toEqual(range(12, 2).map(String));
});

test('playing a clip again moves it to the front', async () => {
  await storePosition('1');
  await storePosition('2');

  await storePosition('1');

  expect(await getUnfinishedKeys()).toEqual(['1', '2']);
});

test('another library does not list the clip', async () => {
  await storePosition('1');

  expect(await getUnfinishedKeys({ ...SCOPE, libraryKey: 'other' })).toEqual([]);
});

test.each(['accountUuid', 'serverId'])('a position is not shared with another %s', async field => {
  await storePosition('1');

  expect(await selectPositionMs(database, { ...SCOPE, [field]: 'other' }, '1')).toBe(0);
});
