import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { readdirSync } from 'node:fs';
import { Dimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/layout';
import type { TabName } from '@/types/navigation';
import {
  flushRequests,
  openTab,
  pressButton,
  renderTab,
  selectTile,
} from '@tests/support/browsing';
import { buildClip, buildFolder, buildPhoto } from '@tests/support/builders';
import { setWindow } from '@tests/support/device';
import { FakeBackend } from '@tests/support/fakeBackend';
import { renderApp } from '@tests/support/renderApp';
import { renderSlideshow } from '@tests/support/slideshowPage';

import { listViolations } from './violations';

function createBackend() {
  return new FakeBackend({
    items: [
      buildFolder({ title: 'Trips' }),
      buildPhoto({ title: 'Lake' }),
      buildClip({ title: 'Lake swim' }),
    ],
    collections: times(3, index => ({
      kind: 'tag',
      key: `${index}`,
      title: `lake ${index}`,
      thumbPath: null,
    })),
  });
}

async function pressButtons(names: (string | RegExp)[]) {
  await flushRequests();
  for (const name of names) {
    await pressButton(name);
  }
}

async function visitTab(tabName: TabName, ...buttonNames: (string | RegExp)[]) {
  const app = await renderTab(tabName, {
    backend: createBackend(),
    settings: { recentSearches: ['lake'] },
  });
  await pressButtons(buttonNames);
  return app;
}

async function visitPicker(...buttonNames: RegExp[]) {
  await renderApp({ startAt: 'ServerPicker' });
  await pressButtons(buttonNames);
}

async function visitSelection(...buttonNames: string[]) {
  await visitTab('Folders');
  await selectTile('Lake');
  await pressButtons(buttonNames);
}

/** Each name starts with the page's directory. */
const VISITS: Record<string, () => Promise<unknown>> = {
  Welcome: () => renderApp({ startAt: 'Welcome' }),
  ServerPicker: () => visitPicker(),
  LibraryPicker: () => visitPicker(/^Home NAS/),
  Folders: () => visitTab('Folders'),
  'Folders on a tablet': () => renderApp({ backend: createBackend(), isTablet: true }),
  'Folders in an empty subfolder': () => visitTab('Folders', 'Trips, folder'),
  'Folders with the library sheet': () => visitTab('Folders', /switch library/),
  'Folders with a selection': () => visitSelection(),
  Timeline: async () => {
    jest.setSystemTime(new Date(2025, 6, 2));
    const { services } = await visitTab('Timeline');
    await act(() => services.isScreenReaderEnabled.setState(true));
  },
  Search: () => visitTab('Search'),
  'Search with results': () => visitTab('Search', 'lake'),
  'Search with all collections': () => visitTab('Search', 'lake', 'See all collections'),
  Collection: () => visitTab('Search', 'lake', 'lake 0, tag'),
  Favorites: async () => {
    await visitSelection('Add to favorites');
    await openTab('Favorites');
  },
  'Viewer with the info sheet': () => visitTab('Folders', /^Lake, /, 'Info'),
  'Viewer with a clip': () => visitTab('Folders', /^Lake swim, /),
  Slideshow: () => renderSlideshow(),
  'Slideshow with the options sheet': async () => (await renderSlideshow()).press(/options/i),
  'Slideshow on a TV': async () => {
    const { services, press } = await renderSlideshow({ isPro: true });
    await act(() => services.externalDisplay.attach({ width: 1920, height: 1080 }));
    await press('Show on TV');
  },
  'Settings with the photo size sheet': () => visitTab('Settings', /^Photo size/),
  'Settings with the saves sheet': () => visitTab('Settings', 'Saves'),
  'Settings with the sign-out prompt': () => visitTab('Settings', /^Sign out/),
  Pro: () => visitTab('Settings', /^Safelight Pro/),
};

test('every page has a visit', () => {
  const visitedPages = new Set(Object.keys(VISITS).map(name => name.split(' ')[0]));

  expect(visitedPages).toEqual(new Set(readdirSync('src/pages')));
});

test.each(Object.entries(VISITS))('%s is accessible with text at 200%%', async (_name, visit) => {
  await visit();

  await setWindow({ ...Dimensions.get('window'), fontScale: MAX_FONT_SCALE });
  await flushRequests();

  expect(listViolations()).toEqual([]);
  expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
});
