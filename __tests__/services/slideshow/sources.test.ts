import times from 'lodash/times';

import { MINUTE_MS } from '@/constants/time';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import { buildFolder, buildPhoto, buildPhotos } from '@tests/support/builders';
import {
  advanceTimers,
  createPlayerFixture,
  getTitles,
  INTERVAL_MS,
  startPlayer,
} from '@tests/support/slideshowPlayer';

const ITEMS_ROUTE = '/libraries/{key}/items';

const trips = buildFolder({ title: 'Trips' });
const lakes = buildFolder({ title: 'Lakes', parentKey: trips.ratingKey });
const hills = buildFolder({ title: 'Hills', parentKey: trips.ratingKey });
const home = buildFolder({ title: 'Home' });
const library = [
  buildPhoto({ title: 'Beach', takenAt: '2023-07-02' }),
  buildPhoto({ title: 'Scan', takenAt: null }),
  trips,
  lakes,
  buildFolder({ title: 'Empty', parentKey: trips.ratingKey }),
  hills,
  home,
  buildPhoto({ title: 'Boats', takenAt: '2021-05-01', parentKey: lakes.ratingKey }),
  buildPhoto({ title: 'Summit', takenAt: '2023-09-09', parentKey: hills.ratingKey }),
  buildPhoto({ title: 'Garden', takenAt: '2019-04-04', parentKey: home.ratingKey }),
];

function describeFolder(parentKey?: string): ListDescriptor {
  return { kind: 'folder', parentKey, order: 'asc' };
}

function buildAlbums(folderCount: number, parentKey: string | null = null) {
  const folders = times(folderCount, () => buildFolder({ parentKey }));
  const photos = folders.map(({ ratingKey }, index) =>
    buildPhoto({ title: `Photo ${index}`, parentKey: ratingKey }),
  );
  return { photos, items: [...folders, ...photos] };
}

test.each<[string, ListDescriptor, string[]]>([
  ['the library', describeFolder(), ['Boats', 'Summit', 'Garden', 'Beach', 'Scan']],
  [
    'the library from Z to A',
    { kind: 'folder', order: 'desc' },
    ['Garden', 'Summit', 'Boats', 'Scan', 'Beach'],
  ],
  ['a folder holding only subfolders', describeFolder(trips.ratingKey), ['Boats', 'Summit']],
  ['the timeline', { kind: 'timeline' }, ['Summit', 'Beach', 'Boats', 'Garden', 'Scan']],
  ['a year', { kind: 'timeline', year: 2023 }, ['Summit', 'Beach']],
  ['a day', { kind: 'day', date: '2021-05-01' }, ['Boats']],
  ['several days', { kind: 'days', dates: ['2023-09-09', '2019-04-04'] }, ['Summit', 'Garden']],
  ['a search', { kind: 'search', query: 'b', group: 'all' }, ['Beach', 'Boats']],
])('%s plays in display order', async (_name, list, expectedTitles) => {
  const { shownTitles } = await startPlayer(library, { list });

  await advanceTimers(MINUTE_MS);

  expect(shownTitles).toEqual(expectedTitles);
});

test('a folder of 1,500 photos plays each once, in order', async () => {
  const photos = buildPhotos(1_500, { parentKey: trips.ratingKey });
  const { shownTitles } = await startPlayer(photos, { list: describeFolder(trips.ratingKey) });

  await advanceTimers(1_510 * INTERVAL_MS);

  expect(shownTitles).toEqual(getTitles(photos));
});

test('subfolders past the first page are played', async () => {
  const { photos, items } = buildAlbums(120);
  const { shownTitles } = await startPlayer(items);

  await advanceTimers(130 * INTERVAL_MS);

  expect(shownTitles).toEqual(getTitles(photos));
});

test('only the folders of the current and preloaded slides are read', async () => {
  const { backend } = await startPlayer(buildAlbums(50).items);

  expect(
    backend.getRequests(ITEMS_ROUTE).filter(request => request.parameters.parent),
  ).toHaveLength(3);
});

test('the total is unknown until the last folder has been read', async () => {
  const { getState } = await startPlayer(buildAlbums(4).items);
  expect(getState().total).toBeUndefined();

  await advanceTimers(INTERVAL_MS);

  expect(getState().total).toBe(4);
});

test('startIndex counts the folders that precede the item', async () => {
  const { shownTitles, getState } = await startPlayer(library, { startIndex: 3 });

  expect(shownTitles).toEqual(['Scan']);
  expect(getState()).toMatchObject({ slideNumber: 2, total: 2 });
});

test('oldest first leaves undated items last', async () => {
  const { shownTitles } = await startPlayer(library, {
    list: { kind: 'timeline' },
    order: 'oldestFirst',
  });

  await advanceTimers(MINUTE_MS);

  expect(shownTitles).toEqual(['Garden', 'Boats', 'Beach', 'Summit', 'Scan']);
});

test('a shuffled folder tree reports the items found while it is counted', async () => {
  const { player, start } = await createPlayerFixture(buildAlbums(15, trips.ratingKey).items, {
    list: describeFolder(trips.ratingKey),
    order: 'shuffled',
  });
  const foundItemCounts = new Set<number | undefined>();
  player.store.subscribe(state => foundItemCounts.add(state.foundItemCount));

  await start();

  expect([...foundItemCounts]).toEqual([0, 6, 12, undefined]);
});

test('a shuffled folder tree plays each of its items once', async () => {
  const { photos, items } = buildAlbums(15, trips.ratingKey);
  const { shownTitles } = await startPlayer([...items, buildPhoto({ title: 'Outside' })], {
    list: describeFolder(trips.ratingKey),
    order: 'shuffled',
  });

  await advanceTimers(MINUTE_MS);

  expect(shownTitles.toSorted()).toEqual(getTitles(photos).toSorted());
});

test('a photo added since the folder was cached is played', async () => {
  const { backend, dependencies, shownTitles, start } = await createPlayerFixture(buildPhotos(1));
  await dependencies.loadPage(describeFolder(), 0);
  await advanceTimers(10 * MINUTE_MS);
  backend.items.push(buildPhoto({ title: 'Added' }));

  await start();
  await advanceTimers(MINUTE_MS);

  expect(shownTitles).toEqual(['Photo 0', 'Added']);
});

test('a page request that another screen cancels is sent again', async () => {
  const { backend, queryClient, shownTitles, start } = await createPlayerFixture(buildPhotos(1));
  const releaseResponses = backend.holdResponses(ITEMS_ROUTE);
  await start();

  await queryClient.cancelQueries();
  releaseResponses();
  await advanceTimers(0);

  expect(shownTitles).toEqual(['Photo 0']);
});

test.each(['tag', 'playlist'] as const)('a %s plays its own items', async kind => {
  const { backend, shownTitles, start } = await createPlayerFixture(library, {
    list: { kind, key: 'summer' },
  });
  backend.collections = [
    { kind, key: 'summer', title: 'Summer', thumbPath: null, items: library.slice(-2) },
  ];

  await start();
  await advanceTimers(MINUTE_MS);

  expect(shownTitles).toEqual(['Summit', 'Garden']);
});
