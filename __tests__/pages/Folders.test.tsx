import { screen } from '@testing-library/react-native';

import { buildClip, buildFolder, buildPhoto } from '@tests/support/builders';
import { FakeBackend } from '@tests/support/fakeBackend';
import { findCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

const ITEMS_ROUTE = '/libraries/{key}/items';

const trips = buildFolder({ title: 'Trips' });
const lakes = buildFolder({ title: 'Lake District', parentKey: trips.ratingKey });
const boats = buildPhoto({ title: 'Boats', parentKey: lakes.ratingKey });
const items = [
  buildPhoto({ title: 'Beach' }),
  buildClip({ title: 'Waterfall' }),
  trips,
  lakes,
  boats,
];

function getCellLabels() {
  return screen
    .getAllByRole('button', { name: /, (folder|2 July 2023)/ })
    .map(cell => cell.props.accessibilityLabel);
}

async function openLakeDistrict() {
  const app = await renderApp({ items });
  await app.user.press(await findCell('Trips'));
  await app.user.press(await findCell('Lake District'));
  return app;
}

test('the top level shows folders, then loose items labelled with title and date', async () => {
  await renderApp({ items });

  await findCell('Trips');

  expect(getCellLabels()).toEqual([
    'Trips, folder',
    'Beach, 2 July 2023',
    'Waterfall, 2 July 2023, clip, 1:12',
  ]);
});

test('a folder card opens the folder', async () => {
  await openLakeDistrict();

  expect(await findCell('Boats')).toBeOnTheScreen();
});

test.each([
  ['Trips', 'Lake District'],
  ['Family Photos', 'Beach'],
])('the breadcrumb %s returns to the page with %s', async (breadcrumb, expectedTitle) => {
  const { user } = await openLakeDistrict();

  await user.press(screen.getByRole('link', { name: breadcrumb }));

  expect(await findCell(expectedTitle)).toBeOnTheScreen();
});

test('the sort direction is remembered after a restart', async () => {
  const { user, restartApp } = await renderApp({ items });

  await user.press(screen.getByRole('button', { name: 'Sort Z to A' }));
  await restartApp();

  await findCell('Trips');
  expect(getCellLabels()).toEqual([
    'Trips, folder',
    'Waterfall, 2 July 2023, clip, 1:12',
    'Beach, 2 July 2023',
  ]);
});

test('an empty folder says "Nothing here"', async () => {
  const { user } = await renderApp({ items: [trips] });

  await user.press(await findCell('Trips'));

  expect(await screen.findByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen();
});

test('a skeleton shows until the first page arrives', async () => {
  const backend = new FakeBackend({ items });
  backend.holdResponses(ITEMS_ROUTE);

  await renderApp({ backend });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  ['refused', 'No connection'],
  ['upstream_timeout', 'This is taking too long'],
  ['proxy_error', 'Something went wrong'],
  ['forbidden', 'No longer available'],
  ['not_found', 'No longer available'],
] as const)('a first page failing with %s says "%s"', async (fault, expectedTitle) => {
  const backend = new FakeBackend({ items });
  backend.faults.set(ITEMS_ROUTE, fault);

  await renderApp({ backend });

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('"Try again" loads a first page that had failed', async () => {
  const backend = new FakeBackend({ items });
  backend.faults.set(ITEMS_ROUTE, 'upstream_failed');
  const { user } = await renderApp({ backend });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  backend.faults.clear();

  await user.press(retryButton);

  expect(await findCell('Beach')).toBeOnTheScreen();
});

test('a removed library says so in place of its cached page', async () => {
  const { backend, restartApp } = await renderApp({ items });
  await findCell('Beach');
  backend.faults.set(ITEMS_ROUTE, 'not_found');

  await restartApp();

  expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
});
