import { noop, QueryClient, QueryObserver } from '@tanstack/react-query';

import { getPageQuery, refreshList } from '@/hooks/pageQuery';
import { getFavoritesQuery } from '@/hooks/useFavorites';
import { createApiClient } from '@/services/api/client';
import { buildPhotos, SCOPE } from '@tests/support/builders';
import { createEmptyDatabase } from '@tests/support/database';
import { FakeBackend } from '@tests/support/fakeBackend';

const FAVORITES = { kind: 'favorites' } as const;
const photos = buildPhotos(150);
const context = {
  api: createApiClient('https://backend.test', new FakeBackend().fetch),
  database: createEmptyDatabase(),
  scope: SCOPE,
};

async function observePage(client: QueryClient, pageIndex: number) {
  const query = getPageQuery(context, FAVORITES, pageIndex);
  new QueryObserver(client, query).subscribe(noop);
  return client.query(query);
}

async function removeFavoriteAfterFirstPage() {
  const client = new QueryClient();
  client.setQueryData(getFavoritesQuery(context).queryKey, photos);
  await observePage(client, 0);
  client.setQueryData(getFavoritesQuery(context).queryKey, photos.slice(1));
  return client;
}

test('a later page of favorites keeps the offsets of the first page', async () => {
  const client = await removeFavoriteAfterFirstPage();

  const page = await observePage(client, 1);

  expect(page.items).toEqual(photos.slice(100));
});

test('a refresh cuts every page from the current favorites', async () => {
  const client = await removeFavoriteAfterFirstPage();
  await observePage(client, 1);

  await refreshList(client, context, FAVORITES);

  expect((await observePage(client, 1)).items).toEqual(photos.slice(101));
});
