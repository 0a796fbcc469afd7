import {
  createQueryStorage,
  MAX_CACHE_BYTES,
  MAX_CACHED_QUERY_COUNT,
  type QueryStorage,
} from '@/services/database/queryStorage';
import { createMigratedDatabase } from '@tests/support/database';

const HALF_SIZE_VALUE = 'x'.repeat(MAX_CACHE_BYTES / 2);
let storage: QueryStorage;

beforeEach(async () => {
  storage = createQueryStorage(await createMigratedDatabase());
});

async function writeValues(keys: string[], value: string) {
  for (const key of keys) {
    await storage.setItem(key, value);
  }
}

async function filterStoredKeys(keys: string[]) {
  const values = await Promise.all(keys.map(storage.getItem));
  return keys.filter((_key, index) => values[index] !== undefined);
}

test('a key returns its latest value', async () => {
  await storage.setItem('page', 'first');
  await storage.setItem('page', 'second');

  expect(await storage.getItem('page')).toBe('second');
});

test('exceeding the size limit evicts the least recently written query', async () => {
  await writeValues(['a', 'b', 'a', 'c'], HALF_SIZE_VALUE);

  expect(await filterStoredKeys(['a', 'b', 'c'])).toEqual(['a', 'c']);
});

test('exceeding the count limit evicts the oldest query', async () => {
  const keys = Array.from({ length: MAX_CACHED_QUERY_COUNT + 1 }, (_value, index) => `${index}`);

  await writeValues(keys, 'value');

  expect(await filterStoredKeys(keys)).toEqual(keys.slice(1));
});
