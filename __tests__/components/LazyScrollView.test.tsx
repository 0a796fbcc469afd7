import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { openTab, pressButton, setNetwork } from '@tests/support/browsing';
import { buildPhoto } from '@tests/support/builders';
import { getGridImages } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

const ITEM_SIZE = 150;

/** Six photos, each from today's date in another year. */
async function renderOnNetwork(isMetered: boolean) {
  jest.setSystemTime(new Date(2025, 6, 2));
  const items = times(6, index => buildPhoto({ takenAt: `${2024 - index}-07-02` }));
  const { services } = await renderApp({ items, settings: { recentSearches: ['beach'] } });
  await setNetwork(services, { isMetered });
}

/** Sends the layout events of a scroll view that shows one row, or "Play all" and one cover. */
async function layOutScrollView(testId: string, axis: 'x' | 'y') {
  const scrollView = await screen.findByTestId(testId);
  const layout = { x: 0, y: 0, width: 2 * ITEM_SIZE, height: ITEM_SIZE };
  await fireEvent(scrollView, 'layout', { nativeEvent: { layout } });
  for (const [index, item] of scrollView.queryAll(({ props }) => props.onLayout).entries()) {
    await fireEvent(item, 'layout', {
      nativeEvent: { layout: { ...layout, [axis]: index * ITEM_SIZE } },
    });
  }
  return scrollView;
}

test.each([
  { isMetered: false, expectedCount: 6 },
  { isMetered: true, expectedCount: 1 },
])(
  '"On this day" requests $expectedCount covers (metered: $isMetered)',
  async ({ isMetered, expectedCount }) => {
    await renderOnNetwork(isMetered);

    await openTab('Timeline');

    expect(getGridImages(await layOutScrollView('carousel', 'x'))).toHaveLength(expectedCount);
  },
);

test('on a metered network, a cover is requested once it is scrolled to', async () => {
  await renderOnNetwork(true);
  await openTab('Timeline');
  const carousel = await layOutScrollView('carousel', 'x');

  await fireEvent.scroll(carousel, { nativeEvent: { contentOffset: { x: 1, y: 0 } } });

  expect(getGridImages(carousel)).toHaveLength(2);
});

test('on a metered network, Search requests only the rows on screen', async () => {
  await renderOnNetwork(true);
  await openTab('Search');

  await pressButton('beach');

  expect(getGridImages(await layOutScrollView('search-results', 'y'))).toHaveLength(3);
});
