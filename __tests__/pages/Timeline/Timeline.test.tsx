import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import {
  flushRequests,
  getHeadings,
  openTab,
  pressButton,
  renderTab,
  setNetwork,
} from '@tests/support/browsing';
import { buildClip, buildPhoto, buildPhotos } from '@tests/support/builders';
import { advanceTime, setAppState } from '@tests/support/device';
import { FakeBackend } from '@tests/support/fakeBackend';
import { getScrollCommands, getTileTitles, scrollGridToOffset } from '@tests/support/grid';

const MONTHS_ROUTE = '/libraries/{key}/months';
const CAROUSEL_HEIGHT = 146;

const buildItems = () => [
  buildPhoto({ title: 'Scan', takenAt: null }),
  buildClip({ title: 'Waterfall', takenAt: '2021-05-14' }),
  buildPhoto({ title: 'Beach', takenAt: '2023-07-02' }),
  buildPhoto({ title: 'Snow', takenAt: '2023-12-31' }),
];

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 9, 12)));

async function returnToAppLater() {
  await setAppState('background');
  await advanceTime(2 * MINUTE_MS);
  await setAppState('active');
  await flushRequests();
}

test('items are grouped by month, newest first and undated last', async () => {
  await renderTab('Timeline', { items: buildItems() });

  expect(getHeadings()).toEqual(['Timeline', 'December 2023', 'July 2023', 'May 2021', 'Undated']);
  expect(getTileTitles()).toEqual(['Snow', 'Beach', 'Waterfall', 'Scan']);
});

test('an empty library says so', async () => {
  await renderTab('Timeline');

  expect(getHeadings()).toEqual(['Timeline', 'No photos yet']);
});

test('the first page paints before the counts, and nothing moves when they arrive', async () => {
  const items = [...buildItems(), ...buildPhotos(150, { takenAt: '2020-01-01' })];
  const backend = new FakeBackend({ items });
  const releaseCounts = backend.holdResponses(MONTHS_ROUTE);
  await renderTab('Timeline', { backend });
  await scrollGridToOffset(300);
  const expectedHeadings = ['Timeline', 'December 2023', 'July 2023', 'May 2021', 'January 2020'];
  expect(getHeadings()).toEqual(expectedHeadings);

  releaseCounts();

  expect(await screen.findByText('150 items')).toBeOnTheScreen();
  expect(getHeadings()).toEqual(expectedHeadings);
  expect(getScrollCommands()).toEqual([]);
});

test('counts stay cached while the library is unchanged', async () => {
  const { backend } = await renderTab('Timeline', { items: buildItems() });

  await returnToAppLater();

  expect(backend.getRequests(MONTHS_ROUTE)).toHaveLength(1);
});

test('counts are refetched when the library changes', async () => {
  const { backend } = await renderTab('Timeline', { items: buildItems() });
  backend.items.push(buildPhoto({ takenAt: '2022-10-10' }));

  await returnToAppLater();

  expect(getHeadings()).toContain('October 2022');
});

test('an offline cold start keeps the months and the scrubber', async () => {
  const { services, restartApp } = await renderTab('Timeline', { items: buildItems() });
  await setNetwork(services, { isOnline: false });

  await restartApp();
  await openTab('Timeline');

  expect(screen.getAllByText('1 item')).toHaveLength(4);
  expect(screen.getByRole('button', { name: '2021' })).toBeOnTheScreen();
});

test('an "On this day" card opens that day of an earlier year', async () => {
  const items = [...buildItems(), buildPhoto({ title: 'Crocus', takenAt: '2023-03-09' })];
  await renderTab('Timeline', { items });

  await pressButton('3 years ago: 1 item from 9 March 2023');

  expect(screen.getByRole('heading', { name: '9 March 2023' })).toBeOnTheScreen();
  expect(getTileTitles()).toEqual(['Crocus']);
});

test('a late "On this day" does not shift a scrolled grid', async () => {
  const backend = new FakeBackend({ items: buildPhotos(90, { takenAt: '2023-03-09' }) });
  const releaseAnniversaries = backend.holdResponses('/libraries/{key}/on-this-day');
  await renderTab('Timeline', { backend });
  await scrollGridToOffset(1_000);

  releaseAnniversaries();

  await screen.findByRole('heading', { name: 'On this day' });
  expect(getScrollCommands()).toEqual([1_000 + CAROUSEL_HEIGHT]);
});
