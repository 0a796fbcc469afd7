import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { CELL_STRIDE } from '@/services/viewer/filmstripLayout';
import { buildFolder, buildPhoto, buildPhotos } from '@tests/support/builders';
import { advanceTime, setAppState } from '@tests/support/device';
import { findCell } from '@tests/support/grid';
import {
  closeViewer,
  getPager,
  getPagerText,
  performGesture,
  renderViewer,
  swipeLeft,
  swipeRight,
} from '@tests/support/viewer';

const ITEMS_ROUTE = '/libraries/{key}/items';

async function scrubForward(cellCount: number) {
  const translationX = -cellCount * CELL_STRIDE;
  await performGesture('filmstrip-pan', { translationX, velocityX: 0 });
  await advanceTime(500);
}

async function refetchList() {
  await setAppState('background');
  await advanceTime(2 * MINUTE_MS);
  await setAppState('active');
  await advanceTime(100);
}

test('the pager neither counts nor reaches the folders before the first photo', async () => {
  await renderViewer('Photo 0', { items: [buildFolder(), ...buildPhotos(3)] });

  await swipeRight();

  expect(getPagerText()).toBe('Photo 0, 2 July 2023, 1 of 3');
});

test('a swipe crosses a page boundary', async () => {
  await renderViewer('Photo 0', { items: buildPhotos(1000) });
  await scrubForward(499);

  await swipeLeft();

  expect(getPagerText()).toBe('Photo 500, 2 July 2023, 501 of 1,000');
});

test.each([30, 25_000])(
  'a list of %i photos mounts 3 pages and 15 filmstrip cells',
  async count => {
    await renderViewer('Photo 10', { items: buildPhotos(count) });

    expect(screen.getAllByTestId(/^(current|adjacent)-page$/)).toHaveLength(3);
    expect(screen.getAllByRole('button', { name: /^Show Photo/ })).toHaveLength(15);
  },
);

test('a screen reader pages with the increment action', async () => {
  await renderViewer('Photo 0', { items: buildPhotos(3) });

  await fireEvent(getPager(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(getPagerText()).toBe('Photo 1, 2 July 2023, 2 of 3');
});

test('dragging down closes the Viewer', async () => {
  await renderViewer('Photo 0', { items: buildPhotos(3) });

  await closeViewer();

  expect(screen.queryByTestId('current-page')).toBeNull();
  expect(await findCell('Photo 0')).toBeOnTheScreen();
});

test('Retry loads a page of the list that had failed', async () => {
  const { backend, user } = await renderViewer('Photo 0', { items: buildPhotos(300) });
  backend.faults.set(ITEMS_ROUTE, 'refused');
  await scrubForward(250);
  await screen.findByRole('heading', { name: 'No connection' });
  backend.faults.clear();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Photo 250')).toBeOnTheScreen();
});

test('the photo stays on screen when a refetch moves it to another index', async () => {
  const { backend } = await renderViewer('Photo 1', { items: buildPhotos(3) });
  backend.items.unshift(buildPhoto());

  await refetchList();

  expect(getPagerText()).toBe('Photo 1, 2 July 2023, 3 of 4');
});

test('the last remaining photo shows when the list shrinks below the index', async () => {
  const { backend } = await renderViewer('Photo 4', { items: buildPhotos(5) });
  backend.items.splice(2);

  await refetchList();

  expect(getPagerText()).toBe('Photo 1, 2 July 2023, 2 of 2');
});

test('a list that has become empty says so', async () => {
  const { backend } = await renderViewer('Photo 0', { items: buildPhotos(1) });
  backend.items = [];

  await refetchList();

  expect(screen.getByText(/moved or removed in Plex/)).toBeOnTheScreen();
});
