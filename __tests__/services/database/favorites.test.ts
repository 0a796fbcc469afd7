import {
  deleteFavorites,
  insertFavorites,
  selectFavorites,
  updateFavorites,
} from '@/services/database/favorites';
import type { Database } from '@/services/database/types';
import { buildClip, buildPhoto, SCOPE } from '@tests/support/builders';
import { createMigratedDatabase } from '@tests/support/database';

const photo = buildPhoto({ title: `Maya & Theo's "café" 🌊'); DROP TABLE favorites; --` });
const clip = buildClip();
let database: Database;

beforeEach(async () => {
  database = await createMigratedDatabase();
  await insertFavorites(database, SCOPE, [photo, clip]);
});

test('favorites are returned whole, most recently added first', async () => {
  expect(await selectFavorites(database, SCOPE)).toEqual([clip, photo]);
});

test('adding a favorite again changes nothing', async () => {
  await insertFavorites(database, SCOPE, [photo]);

  expect(await selectFavorites(database, SCOPE)).toEqual([clip, photo]);
});

test('deleting removes only the given items', async () => {
  await deleteFavorites(database, SCOPE, [photo]);

  expect(await selectFavorites(database, SCOPE)).toEqual([clip]);
});

test.each(['accountUuid', 'serverId', 'libraryKey'])('another %s has its own list', async field => {
  expect(await selectFavorites(database, { ...SCOPE, [field]: 'other' })).toEqual([]);
});

test('the same rating key on two servers is two items', async () => {
  const otherScope = { ...SCOPE, serverId: 'cottage' };
  const otherPhoto = buildPhoto({ ratingKey: photo.ratingKey, title: 'Cabin' });
  await insertFavorites(database, otherScope, [otherPhoto]);

  await updateFavorites(database, SCOPE, [{ ...photo, title: 'Renamed' }]);
  await deleteFavorites(database, SCOPE, [photo]);

  expect(await selectFavorites(database, otherScope)).toEqual([otherPhoto]);
});

test('updating replaces changed favorites in place and adds none', async () => {
  const renamedPhoto = { ...photo, title: 'Renamed' };

  const updatedCount = await updateFavorites(database, SCOPE, [renamedPhoto, clip, buildPhoto()]);

  expect(updatedCount).toBe(1);
  expect(await selectFavorites(database, SCOPE)).toEqual([clip, renamedPhoto]);
});

test('updating finds each favorite by its rating key, with no scan of the table', async () => {
  const runAsync = jest.spyOn(database, 'runAsync');

  await updateFavorites(database, SCOPE, [photo]);

  const [sql, values] = runAsync.mock.lastCall;
  const plan = JSON.stringify(await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values));
  expect(plan).toContain('rating_key=?');
  expect(plan).not.toContain('SCAN favorites');
});
