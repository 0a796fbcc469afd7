import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPhoto, buildPhotos } from '@tests/support/builders';
import { findCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';
import {
  getImage,
  getImageUrl,
  getPagerText,
  getRequestedPaths,
  openItem,
  performGesture,
  renderViewer,
  settleImage,
  swipeLeft,
} from '@tests/support/viewer';

const items = buildPhotos(60);
const paths = items.map(item => item.partPath);
const gif = buildPhoto({ partPath: '/library/parts/1/1/file.GIF' });

function queryImages(container: ReturnType<typeof getImage>) {
  return container.queryAll(element => 'source' in element.props);
}

test('a photo opens on the thumbnail that its tile has cached', async () => {
  await renderApp({ items: [buildPhoto()] });
  const [tileUrl] = queryImages(await findCell('Beach')).map(getImageUrl);

  await openItem('Beach');

  expect(getImageUrl(getImage('thumbnail')).href).toBe(tileUrl?.href);
});

test('zooming a 30000 by 4000 panorama requests a sharper image within the limit', async () => {
  await renderViewer('Beach', { items: [buildPhoto({ width: 30_000, height: 4000 })] });
  await settleImage('screen', 'load');

  await performGesture('viewer-pinch', { scale: 3, focalX: 195, focalY: 422 });

  expect(getImageUrl(getImage('screen')).searchParams.get('w')).toBe('1440');
  expect(getImageUrl(getImage('zoom')).searchParams.get('w')).toBe('4096');
});

test('a full-size image, which may be a fallback, stays out of the disk cache', async () => {
  await renderViewer('Photo 0', { items });

  expect(getImage('screen')).toHaveProp('cachePolicy', 'memory');
});

test('the neighbours are prefetched once the current photo has loaded', async () => {
  await renderViewer('Photo 1', { items });

  await settleImage('screen', 'load');

  expect(getRequestedPaths()).toEqual(paths.slice(0, 3));
});

test('the neighbours are not prefetched on a metered network', async () => {
  const { services } = await renderViewer('Photo 1', { items });
  await act(() => services.network.setState({ isMetered: true }));

  await settleImage('screen', 'load');

  expect(getRequestedPaths()).toEqual([paths[1]]);
});

test('after 50 fast swipes no other photo or filmstrip image is requested', async () => {
  await renderViewer('Photo 0', { items });

  for (let swipeCount = 0; swipeCount < 50; swipeCount++) {
    await swipeLeft();
  }

  expect(getRequestedPaths()).toEqual([paths[50]]);
  expect(queryImages(screen.getByTestId('filmstrip'))).toHaveLength(0);
});

test('a failed prefetch is retried when its photo becomes current', async () => {
  await renderViewer('Photo 0', { items });
  await settleImage('screen', 'load');
  for (const image of screen.getAllByTestId('screen-image').slice(1)) {
    await fireEvent(image, 'error', { nativeEvent: {} });
  }

  await swipeLeft();

  expect(getRequestedPaths()).toContain(paths[1]);
});

test('a GIF loads its original, and a converted still if that fails', async () => {
  await renderViewer('Beach', { items: [gif] });
  expect(getImageUrl(getImage('screen')).pathname).toBe('/stream');

  await settleImage('screen', 'error');

  expect(getImageUrl(getImage('screen')).pathname).toBe('/image');
});

test('Retry requests a photo that could not be shown again', async () => {
  const { user } = await renderViewer('Photo 0', { items });
  await settleImage('screen', 'error');
  await screen.findByRole('heading', { name: 'Can’t show this photo' });

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(getRequestedPaths()).toEqual([paths[0]]);
});

test.each([
  ['server_unreachable', 'Server unreachable'],
  ['not_found', 'No longer available'],
] as const)('a photo that fails because of %s says "%s"', async (fault, expectedTitle) => {
  const { backend } = await renderViewer('Photo 0', { items });
  backend.faults.set('/items/{ratingKey}', fault);

  await settleImage('screen', 'error');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('offline, the thumbnail shows as a preview until the device reconnects', async () => {
  const { services } = await renderViewer('Photo 0', { items });
  await act(() => services.network.setState({ isOnline: false }));
  await settleImage('thumbnail', 'load');
  await settleImage('screen', 'error');
  await screen.findByText('No connection. This is a preview.');

  await act(() => services.network.setState({ isOnline: true }));

  expect(getRequestedPaths()).toEqual([paths[0]]);
});

test('a placeholder item is never requested, and paging passes it', async () => {
  const placeholder = buildPhoto({ ratingKey: 'placeholder-0', thumbPath: null, partPath: null });
  const { backend } = await renderViewer('Beach', { items: [placeholder, ...buildPhotos(1)] });
  expect(screen.getByRole('heading', { name: 'Can’t show this photo' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Info' })).toBeDisabled();

  await swipeLeft();

  expect(getPagerText()).toMatch(/^Photo 0,/);
  expect(backend.getRequests('/items/{ratingKey}')).toEqual([]);
});
