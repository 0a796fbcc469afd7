import { act, fireEvent, screen, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { COLLAPSE_TIMEOUT_MS } from '@/pages/Timeline/Scrubber/CollapsibleRail';
import { LABEL_HEIGHT } from '@/pages/Timeline/Scrubber/RailLabels';
import { SCRUB_IDLE_TIMEOUT_MS } from '@/pages/Timeline/Scrubber/useScrubGesture';
import { flushRequests, getHeadings, pressButton, renderTab } from '@tests/support/browsing';
import { buildClip, buildPhoto, buildPhotos } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import {
  applyScrollCommand,
  getGridImages,
  getPageStarts,
  getTileTitles,
  scrollGridToItem,
} from '@tests/support/grid';

const items = [
  ...buildPhotos(45, { takenAt: '2023-07-02' }),
  ...buildPhotos(495, { takenAt: '2022-11-20' }),
  ...buildPhotos(200, { takenAt: '2021-08-15' }),
  ...buildPhotos(30, { takenAt: '2021-02-10' }),
  buildClip({ title: 'Waterfall', takenAt: '2019-05-14' }),
];

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 9, 12)));

function getRailLabels() {
  const buttons = within(screen.getByTestId('scrubber')).getAllByRole('button');
  return buttons.map(button => button.props.accessibilityLabel);
}

async function startDrag() {
  const pan = createGestureController('scrubber-pan');
  await act(() => {
    pan.begin({ y: 0 });
    pan.activate({ y: 0 });
  });
  return pan;
}

/** Drags over `labelPositions`, where 0 is the top of "All", and returns the release action. */
async function dragScrubber(...labelPositions: number[]) {
  const pan = await startDrag();
  for (const position of labelPositions) {
    await act(() => pan.update({ y: position * LABEL_HEIGHT }));
    await advanceTime(10);
    await applyScrollCommand();
  }
  return async () => {
    await act(() => pan.end());
    await flushRequests();
  };
}

async function stepAdjustable(name: string, actionName: 'increment' | 'decrement') {
  const adjustable = screen.getByRole('adjustable', { name });
  await fireEvent(adjustable, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushRequests();
}

test('tapping a year, also one with only clips, filters to it', async () => {
  await renderTab('Timeline', { items });

  await pressButton('2019');

  expect(getHeadings()).toEqual(['2019', 'May 2019']);
  expect(getTileTitles()).toEqual(['Waterfall']);
  expect(screen.getByRole('button', { name: '2019' })).toBeSelected();
});

test('"All years" clears the filter', async () => {
  await renderTab('Timeline', { items });
  await pressButton('2019');

  await pressButton('All years');

  expect(getHeadings()).toEqual(['Timeline', 'July 2023']);
});

test('on a phone the rail collapses when idle and widens on a scroll', async () => {
  await renderTab('Timeline', { items });
  await advanceTime(COLLAPSE_TIMEOUT_MS);
  expect(getRailLabels()).toEqual(['Show years']);

  await scrollGridToItem(9);

  expect(getRailLabels()).toEqual(['All', '2023', '2022', '2021', '2019']);
});

test('on a tablet the rail never collapses', async () => {
  await renderTab('Timeline', { items, isTablet: true });

  await advanceTime(COLLAPSE_TIMEOUT_MS);

  expect(getRailLabels()).toEqual(['All', '2023', '2022', '2021', '2019']);
});

test('a year without room for its label is reached by tapping the label before it again', async () => {
  const yearlyItems = range(2020, 2012).map(year => buildPhoto({ takenAt: `${year}-06-01` }));
  await renderTab('Timeline', { items: yearlyItems });
  const layout = { width: 390, height: 5 * LABEL_HEIGHT };
  await fireEvent(screen.getByTestId('scrubber-area'), 'layout', { nativeEvent: { layout } });
  expect(getRailLabels()).toEqual(['All', '2020', '2018', '2016', '2014']);

  await pressButton('2018');
  await pressButton('2018');

  expect(getHeadings()).toEqual(['2017', 'June 2017']);
});

test('a drag jumps to the month under the finger and names it', async () => {
  await renderTab('Timeline', { items });

  await dragScrubber(3.75);

  expect(screen.getByTestId('scrubber-tooltip')).toHaveTextContent('February 2021');
  expect(getHeadings()).toContain('February 2021');
});

test('a drag that continues after a rest requests no page for the month it passes', async () => {
  const { backend } = await renderTab('Timeline', { items });
  const pan = await startDrag();
  await advanceTime(SCRUB_IDLE_TIMEOUT_MS);
  const expectedStarts = getPageStarts(backend);

  await act(() => pan.update({ y: 3.75 * LABEL_HEIGHT }));
  await flushRequests();

  expect(getPageStarts(backend)).toEqual(expectedStarts);
});

test('a drag in a single year spreads its months over the rail', async () => {
  await renderTab('Timeline', { items });
  await pressButton('2021');

  await dragScrubber(4.5);

  expect(screen.getByTestId('scrubber-tooltip')).toHaveTextContent('February 2021');
});

test('no image is requested while scrubbing', async () => {
  await renderTab('Timeline', { items });

  await dragScrubber(2.5);

  expect(screen.getByLabelText('Photo 0, 20 November 2022')).toBeOnTheScreen();
  expect(getGridImages()).toEqual([]);
});

test('only the page where a drag ends is requested', async () => {
  const { backend } = await renderTab('Timeline', { items });
  backend.requests.length = 0;

  const releaseDrag = await dragScrubber(4.5, 3.75, 3.25);
  await releaseDrag();

  expect(getPageStarts(backend)).toEqual([500]);
});

test('a finger that rests on a month loads its photos', async () => {
  await renderTab('Timeline', { items });
  await dragScrubber(3.25);

  await advanceTime(SCRUB_IDLE_TIMEOUT_MS);

  const firstTile = await screen.findByLabelText('Photo 0, 15 August 2021');
  expect(getGridImages(firstTile)).toHaveLength(1);
});

describe('with a screen reader', () => {
  beforeEach(async () => {
    const { services } = await renderTab('Timeline', { items });
    await act(() => services.isScreenReaderEnabled.setState(true));
  });

  test('the month control steps through the months without a drag', async () => {
    await stepAdjustable('Month', 'decrement');
    await stepAdjustable('Month', 'decrement');
    await stepAdjustable('Month', 'increment');
    await applyScrollCommand();

    const monthControl = screen.getByRole('adjustable', { name: 'Month' });
    expect(monthControl).toHaveAccessibilityValue({ text: 'November 2022' });
    expect(getHeadings()).toContain('November 2022');
  });

  test('the year control steps through the year filters', async () => {
    await stepAdjustable('Year', 'decrement');
    await stepAdjustable('Year', 'decrement');

    expect(getHeadings()).toEqual(['2022', 'November 2022']);
  });
});
