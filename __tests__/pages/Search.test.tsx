import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { DeviceEventEmitter, Platform } from 'react-native';

import { RECOVERY_INTERVAL_MS } from '@/services/api/queryClient';
import {
  flushRequests,
  getHeadings,
  getViewerPager,
  pressButton,
  renderTab,
} from '@tests/support/browsing';
import { buildClip, buildFolder, buildPhoto, buildPhotos } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import { FakeBackend } from '@tests/support/fakeBackend';
import { getTileTitles } from '@tests/support/grid';

const SEARCH_ROUTE = '/libraries/{key}/search';

const trips = buildFolder({ title: 'Trips' });
const lakes = buildFolder({ title: 'Lake District', parentKey: trips.ratingKey });
const boats = buildPhoto({ title: 'Boats', parentKey: lakes.ratingKey });

function renderSearch(recentSearches: string[] = []) {
  const backend = new FakeBackend({
    items: [trips, lakes, boats, buildPhoto({ title: 'Lake' }), buildClip({ title: 'Lake swim' })],
    details: { [lakes.ratingKey]: { ancestors: [trips] } },
    collections: [
      { kind: 'folder', key: lakes.ratingKey, title: lakes.title, thumbPath: null },
      { kind: 'tag', key: '7', title: 'lakeside', thumbPath: null, items: [boats] },
    ],
  });
  return renderTab('Search', { backend, settings: { recentSearches } });
}

async function typeText(text: string, waitMs = 300) {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(waitMs);
}

async function searchText(text: string) {
  await typeText(text);
  await flushRequests();
}

async function renderFailedSearch() {
  const app = await renderSearch();
  app.backend.faults.set(SEARCH_ROUTE, 'upstream_failed');
  await searchText('boats');
  await screen.findByRole('heading', { name: 'Something went wrong' });
  return app;
}

function getSentQueries(backend: FakeBackend) {
  return backend.getRequests(SEARCH_ROUTE).map(request => request.parameters.q);
}

test('results are grouped as collections, photos and clips', async () => {
  await renderSearch();

  await searchText('lake');

  expect(getHeadings()).toEqual(['Search', 'Collections', 'Photos', 'Clips']);
  expect(getTileTitles()).toEqual(['Lake', 'Lake swim']);
});

test('one request is sent, 300 ms after the last keystroke', async () => {
  const { backend } = await renderSearch();

  await typeText('la', 299);
  await typeText(' lake ', 299);
  expect(getSentQueries(backend)).toEqual([]);

  await flushRequests();
  expect(getSentQueries(backend)).toEqual(['lake']);
});

test('a late reply never replaces a newer one', async () => {
  const { backend } = await renderSearch();
  const releaseFirstReply = backend.holdResponses(SEARCH_ROUTE);
  await searchText('lake');
  const releaseSecondReply = backend.holdResponses(SEARCH_ROUTE);
  await searchText('boats');

  releaseSecondReply();
  await flushRequests();
  releaseFirstReply();
  await flushRequests();

  expect(getTileTitles()).toEqual(['Boats']);
});

test('the previous results stay, with a spinner, while the next query loads', async () => {
  const { backend } = await renderSearch();
  await searchText('boats');
  backend.holdResponses(SEARCH_ROUTE);

  await searchText('lake');

  expect(getTileTitles()).toEqual(['Boats']);
  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
});

test('a query without results says "No matches"', async () => {
  await renderSearch();

  await searchText('zebra');

  expect(getHeadings()).toEqual(['Search', 'No matches']);
});

test('a failed search keeps its error during an automatic retry', async () => {
  const { backend } = await renderFailedSearch();
  backend.holdResponses(SEARCH_ROUTE);

  await advanceTime(2 * RECOVERY_INTERVAL_MS);

  expect(getHeadings()).toEqual(['Search', 'Something went wrong']);
});

test('"Try again" shows that the search is loading', async () => {
  const { backend } = await renderFailedSearch();
  backend.holdResponses(SEARCH_ROUTE);

  await pressButton('Try again');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('"Try again" repeats a failed search', async () => {
  const { backend } = await renderFailedSearch();
  backend.faults.clear();

  await pressButton('Try again');

  expect(getTileTitles()).toEqual(['Boats']);
});

test('a truncated result says so', async () => {
  await renderTab('Search', { items: buildPhotos(501) });

  await searchText('photo');

  expect(screen.getByText(/more matches than can be shown/)).toBeOnTheScreen();
  expect(screen.getByText('500+')).toBeOnTheScreen();
});

test('"See all" opens every matching photo', async () => {
  await renderTab('Search', { items: buildPhotos(10) });
  await searchText('photo');
  expect(getTileTitles()).toHaveLength(6);

  await pressButton('See all photos');

  expect(getHeadings()).toEqual(['“photo”', 'Photos']);
  expect(getTileTitles()).toHaveLength(10);
});

test('"See all" opens every matching collection', async () => {
  const { backend } = await renderSearch();
  backend.collections = times(5, index => ({
    kind: 'playlist',
    key: String(index),
    title: `Summer ${index}`,
    thumbPath: null,
  }));
  await searchText('summer');

  await pressButton('See all collections');

  expect(screen.getAllByRole('button', { name: /, album$/ })).toHaveLength(5);
});

test('a photo opens in the Viewer among the matching photos', async () => {
  await renderTab('Search', { items: [boats, ...buildPhotos(10)] });
  await searchText('photo');

  await pressButton('Photo 2, 2 July 2023');

  expect(getViewerPager()).toHaveAccessibilityValue({ text: 'Photo 2, 2 July 2023, 3 of 10' });
});

test('a tag opens its grid', async () => {
  await renderSearch();
  await searchText('lake');

  await pressButton('lakeside, tag');

  expect(getHeadings()).toEqual(['lakeside', 'Photos and clips']);
  expect(getTileTitles()).toEqual(['Boats']);
});

test('a folder opens with breadcrumbs to its ancestors', async () => {
  await renderSearch();
  await searchText('lake');

  await pressButton('Lake District, folder');

  expect(getTileTitles()).toEqual(['Boats']);
  expect(screen.getByRole('link', { name: 'Trips' })).toBeOnTheScreen();
});

test('only a submitted query becomes a recent search', async () => {
  await renderSearch();
  await searchText('la');
  await searchText('lake');

  await fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await pressButton('Clear text');

  expect(screen.getByRole('button', { name: 'lake' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'la' })).toBeNull();
});

test('a recent search runs at once when tapped', async () => {
  await renderSearch(['boats']);

  await pressButton('boats');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('boats');
  expect(getTileTitles()).toEqual(['Boats']);
});

test('recent searches can be cleared', async () => {
  await renderSearch(['boats', 'lake']);

  await pressButton('Clear recent searches');

  expect(getHeadings()).toEqual(['Search', 'Find any photo']);
});

test('the content ends above the keyboard', async () => {
  await renderSearch();
  const content = screen.getByTestId('search-content');
  const layout = { y: 200, height: 644 };
  await fireEvent(content, 'layout', { persist: jest.fn(), nativeEvent: { layout } });

  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(() =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 544, height: 300 } }),
  );

  expect(content).toHaveStyle({ paddingBottom: 300 });
});
