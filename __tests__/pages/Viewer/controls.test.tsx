import { screen } from '@testing-library/react-native';

import { buildFolder, buildPhoto, buildPhotos } from '@tests/support/builders';
import { FakeBackend } from '@tests/support/fakeBackend';
import { findCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';
import {
  closeViewer,
  openItem,
  performGesture,
  renderViewer,
  swipeLeft,
} from '@tests/support/viewer';

const trips = buildFolder({ title: 'Trips' });
const beach = buildPhoto({ title: 'Beach' });
const boats = buildPhoto({ title: 'Boats', parentKey: trips.ratingKey });
const tag = { key: '7', title: 'summer' };

function createBackend() {
  return new FakeBackend({
    items: [trips, beach, boats],
    details: { [beach.ratingKey]: { tags: [tag], ancestors: [trips], cameraModel: 'EOS R6' } },
    collections: [{ kind: 'tag', ...tag, thumbPath: null, items: [boats] }],
  });
}

async function openInfo(backend = createBackend()) {
  const app = await renderViewer('Beach', { backend });
  await app.user.press(screen.getByRole('button', { name: 'Info' }));
  return app;
}

test('a tap hides the controls and a second tap shows them', async () => {
  await renderViewer('Beach', { items: [beach] });

  await performGesture('viewer-tap');
  expect(screen.queryByRole('button', { name: 'Info' })).toBeNull();
  await performGesture('viewer-tap');

  expect(screen.getByRole('button', { name: 'Info' })).toBeOnTheScreen();
});

test('Favorite marks the photo in the grid', async () => {
  const { user } = await renderViewer('Beach', { items: [beach] });

  await user.press(screen.getByRole('button', { name: 'Favorite' }));
  await screen.findByRole('button', { name: 'Favorite', selected: true });
  await closeViewer();

  expect(await findCell('Beach')).toHaveAccessibleName(/, favorite$/);
});

test('Save adds the current photo to the gallery and counts it', async () => {
  const { user, services } = await renderViewer('Photo 0', { items: buildPhotos(2) });
  await swipeLeft();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('24 free saves left')).toBeOnTheScreen();
  expect(services.gallery.files).toMatchObject([{ name: 'Photo 1.jpg' }]);
});

test('Slideshow starts at the current photo, under the title of its folder', async () => {
  const items = [trips, ...buildPhotos(3, { parentKey: trips.ratingKey })];
  const { user } = await renderApp({ items });
  await user.press(await findCell('Trips'));
  await openItem('Photo 1');

  await user.press(screen.getByRole('button', { name: 'Slideshow' }));

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});

test('Info shows the date and the details', async () => {
  await openInfo();

  expect(screen.getByText('Sunday, 2 July 2023')).toBeOnTheScreen();
  expect(await screen.findByText('EOS R6')).toBeOnTheScreen();
});

test.each([
  ['summer, tag', 'summer'],
  ['Folder, Trips', 'Trips'],
])('"%s" in Info closes the Viewer and opens the grid "%s"', async (label, expectedHeading) => {
  const { user } = await openInfo();

  await user.press(await screen.findByLabelText(label));

  expect(await findCell('Boats')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.queryByTestId('current-page')).toBeNull();
});

test('Back from a folder opened in Info returns to the tab that opened the Viewer', async () => {
  const { user } = await renderApp({ backend: createBackend() });
  await user.press(screen.getByRole('tab', { name: 'Timeline' }));
  await openItem('Beach');
  await user.press(screen.getByRole('button', { name: 'Info' }));
  await user.press(await screen.findByRole('link', { name: 'Folder, Trips' }));

  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
});

test('"Try again" in Info loads details that had failed', async () => {
  const backend = createBackend();
  backend.faults.set('/items/{ratingKey}', 'refused');
  const { user } = await openInfo(backend);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  backend.faults.clear();

  await user.press(retryButton);

  expect(await screen.findByText('EOS R6')).toBeOnTheScreen();
});
