import { migrateDatabase } from '@/services/database/migrate';
import { createEmptyDatabase } from '@tests/support/database';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1';

test('an upgrade runs only the new migrations and keeps stored rows', async () => {
  const database = createEmptyDatabase();
  await migrateDatabase(database, [CREATE_NOTES]);

  await migrateDatabase(database, [CREATE_NOTES, ADD_COLUMN]);

  expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([
    { text: 'kept', rank: 1 },
  ]);
});

test('a failed migration is rolled back whole', async () => {
  const database = createEmptyDatabase();

  await expect(
    migrateDatabase(database, [CREATE_NOTES, `${ADD_COLUMN}; INVALID`]),
  ).rejects.toMatchObject({ code: 'ERR_SQLITE_ERROR' });

  expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'kept' }]);
  expect(await database.getFirstAsync('PRAGMA user_version', [])).toEqual({ user_version: 1 });
});
