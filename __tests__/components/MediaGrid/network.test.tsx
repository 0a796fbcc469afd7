import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { RECOVERY_INTERVAL_MS } from '@/services/api/queryClient';
import { flushRequests, openTab, pressButton, setNetwork } from '@tests/support/browsing';
import { buildPhoto, buildPhotos } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import {
  findCell,
  getGridImages,
  getTileTitles,
  ITEMS_ROUTE,
  scrollGridToItem,
} from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

const OFFLINE_MESSAGE = 'You’re offline. Showing what’s on this device.';
const UNREACHABLE_MESSAGE = 'Home NAS is unreachable. Showing what’s on this device.';

async function renderVisitedGrid() {
  const app = await renderApp({ items: [buildPhoto({ title: 'Beach' })] });
  await findCell('Beach');
  return app;
}

async function renderUnreachableServer() {
  const app = await renderVisitedGrid();
  app.backend.faults.set(ITEMS_ROUTE, 'server_unreachable');
  await app.restartApp();
  await screen.findByText('Server unreachable');
  return app;
}

test('an offline cold start shows the banner over the visited page', async () => {
  const { services, restartApp } = await renderVisitedGrid();
  await setNetwork(services, { isOnline: false });

  await restartApp();

  expect(await findCell('Beach')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('reconnecting refreshes the page and removes the banner', async () => {
  const { backend, services } = await renderVisitedGrid();
  await setNetwork(services, { isOnline: false });
  backend.items.push(buildPhoto({ title: 'Added' }));

  await setNetwork(services, { isOnline: true });

  expect(getTileTitles()).toEqual(['Beach', 'Added']);
  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test('pulling down refreshes the page, with a spinner until the reply', async () => {
  const { backend } = await renderVisitedGrid();
  backend.items.push(buildPhoto({ title: 'Added' }));
  const releasePages = backend.holdResponses(ITEMS_ROUTE);

  await act(() => void RefreshControl.latestRef.props.onRefresh());
  expect(RefreshControl.latestRef.props.refreshing).toBe(true);
  releasePages();
  await flushRequests();

  expect(RefreshControl.latestRef.props.refreshing).toBe(false);
  expect(getTileTitles()).toEqual(['Beach', 'Added']);
});

test('a page first opened offline says "No connection" and loads on reconnect', async () => {
  const { services } = await renderVisitedGrid();
  await setNetwork(services, { isOnline: false });
  await openTab('Timeline');
  expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();

  await setNetwork(services, { isOnline: true });

  expect(getTileTitles()).toEqual(['Beach']);
});

test('a thumbnail that failed offline loads on reconnect', async () => {
  const { services } = await renderVisitedGrid();
  await setNetwork(services, { isOnline: false });
  for (const image of getGridImages()) {
    await fireEvent(image, 'error', { nativeEvent: { error: 'offline' } });
  }
  expect(getGridImages()).toHaveLength(0);

  await setNetwork(services, { isOnline: true });

  expect(getGridImages()).toHaveLength(1);
});

test('an unreachable server opens the Server Picker once, with cached photos a tap away', async () => {
  await renderUnreachableServer();

  await pressButton('Show what’s on this device');
  await advanceTime(RECOVERY_INTERVAL_MS);
  await flushRequests();

  expect(getTileTitles()).toEqual(['Beach']);
  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

test('the unreachable banner goes when the server answers again', async () => {
  const { backend } = await renderUnreachableServer();
  await pressButton('Show what’s on this device');
  backend.faults.clear();

  await advanceTime(RECOVERY_INTERVAL_MS);

  expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
});

test.each([
  [{ isMetered: false }, false, true],
  [{ isMetered: true }, false, false],
  [{ isLowDataMode: true }, false, false],
  [{ isMetered: true }, true, true],
])(
  'on network %j with prefetchOnCellular %s, prefetching rows below the screen is %s',
  async (network, prefetchOnCellular, isPrefetchExpected) => {
    const { services } = await renderApp({
      items: buildPhotos(90),
      settings: { prefetchOnCellular },
    });
    await setNetwork(services, network);

    await scrollGridToItem(30);
    await advanceTime(100);

    expect(getGridImages(await findCell('Photo 44'))).toHaveLength(1);
    expect(getGridImages(await findCell('Photo 45'))).toHaveLength(isPrefetchExpected ? 1 : 0);
  },
);
