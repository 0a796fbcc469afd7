import { screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';

import { MIN_REFETCH_AGE_MS } from '@/hooks/useMediaList';
import { RECOVERY_INTERVAL_MS } from '@/services/api/queryClient';
import { flushRequests, pressButton } from '@tests/support/browsing';
import { buildPhoto, buildPhotos } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import { FakeBackend } from '@tests/support/fakeBackend';
import {
  findCell,
  getPageStarts,
  getTileTitles,
  ITEMS_ROUTE,
  scrollGridToItem,
} from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

async function renderLongGrid(backend = new FakeBackend({ items: buildPhotos(1_000) })) {
  const app = await renderApp({ backend });
  await findCell('Photo 0');
  return app;
}

async function renderRetryCell() {
  const app = await renderLongGrid();
  app.backend.faults.set(ITEMS_ROUTE, 'upstream_timeout');
  await scrollGridToItem(96);
  await screen.findByText('Couldn’t load more');
  app.backend.faults.clear();
  return app;
}

test.each([
  [68, [0]],
  [71, [0, 100]],
])('with item %i last on screen, the pages at %j are requested', async (lastIndex, expected) => {
  const { backend } = await renderLongGrid();
  const visibleItemCount = 15;

  await scrollGridToItem(lastIndex + 1 - visibleItemCount);

  expect(getPageStarts(backend)).toEqual(expected);
});

test('a failed page shows a retry cell after the loaded tiles, and "Retry" loads it', async () => {
  await renderRetryCell();
  expect(getTileTitles().at(-1)).toBe('Photo 99');

  await pressButton('Retry');

  expect(getTileTitles()).toContain('Photo 103');
});

test('a failed page is retried without any action', async () => {
  await renderRetryCell();

  await advanceTime(RECOVERY_INTERVAL_MS);

  expect(await findCell('Photo 103')).toBeOnTheScreen();
});

test.each([
  ['upstream_timeout', 3],
  ['invalid_request', 1],
] as const)(
  'a page that fails with %s is requested %i times before its retry cell',
  async (fault, expectedCount) => {
    const { backend } = await renderLongGrid();
    backend.faults.set(ITEMS_ROUTE, fault);

    await scrollGridToItem(96);
    await screen.findByText('Couldn’t load more');

    expect(getPageStarts(backend).filter(start => start === 100)).toHaveLength(expectedCount);
  },
);

test('a list that grows during a scroll shows no duplicate and catches up', async () => {
  const { backend } = await renderLongGrid();
  backend.items.unshift(buildPhoto({ title: 'Added' }));

  await scrollGridToItem(93);
  await findCell('Photo 100');
  expect(getTileTitles()).toEqual(uniq(getTileTitles()));

  await advanceTime(MIN_REFETCH_AGE_MS);
  expect(await findCell('Added')).toBeOnTheScreen();
});

test('a list that changes with every reply is refetched at a bounded rate', async () => {
  const backend = new FakeBackend({ items: buildPhotos(1_000) });
  const { fetch } = backend;
  jest.spyOn(backend, 'fetch').mockImplementation((...request) => {
    backend.items.push(buildPhoto());
    return fetch(...request);
  });
  await renderLongGrid(backend);

  await scrollGridToItem(93);
  await flushRequests();
  await flushRequests();

  expect(getPageStarts(backend)).toEqual([0, 100]);
});

test('a new sort order requests only its first page', async () => {
  const { backend } = await renderLongGrid();
  await scrollGridToItem(540);

  await pressButton('Sort Z to A');

  expect(getPageStarts(backend)).toEqual([0, 500, 0]);
});
