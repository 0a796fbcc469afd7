import range from 'lodash/range';

import { ApiError } from '@/services/api/errors';
import { PAGE_SIZE } from '@/services/lists/paging';
import { createShuffledOrdering, loadOldestFirstOrdering } from '@/services/slideshow/ordering';
import { SequenceLoader } from '@/services/slideshow/sequence';
import { createListSource } from '@/services/slideshow/sources/listSource';
import { createTreeSource } from '@/services/slideshow/sources/treeSource';
import type { LoadPage } from '@/services/slideshow/sources/types';
import { buildFolder, buildPhoto } from '@tests/support/builders';

const LIBRARY = { kind: 'folder', order: 'asc' } as const;
const COUNT_REQUEST = { signal: new AbortController().signal, onProgress: () => undefined };

/** Generates the pages of a list of `total` photos, of which the first `datedCount` have a date. */
function createPageLoader(total: number, datedCount = total) {
  return jest.fn<ReturnType<LoadPage>, Parameters<LoadPage>>(async (_list, pageIndex) => {
    const indexes = range(pageIndex * PAGE_SIZE, Math.min(total, (pageIndex + 1) * PAGE_SIZE));
    const items = indexes.map(index => buildPhoto(index < datedCount ? {} : { takenAt: null }));
    return { total, folderCount: 0, revision: '1', items };
  });
}

test('none of 50,000 shuffled items repeats in a cycle', () => {
  const indexes = range(50_000).map(createShuffledOrdering(50_000));

  expect(indexes.toSorted((left, right) => left - right)).toEqual(range(50_000));
});

test('the first 100 of 50,000 shuffled items come from every quarter of the library', () => {
  const indexes = range(100).map(createShuffledOrdering(50_000));

  expect(new Set(indexes.map(index => Math.floor(index / 12_500)))).toEqual(new Set([0, 1, 2, 3]));
});

test('a permutation with a firstIndex holds it once, at position 0', () => {
  const indexes = range(10).map(createShuffledOrdering(10, 7));

  expect(indexes[0]).toBe(7);
  expect(indexes.toSorted()).toEqual(range(10));
});

test.each([1_000, 250_000])(
  'the first item of a shuffled library of %i takes two pages',
  async total => {
    const loadPage = createPageLoader(total);

    const sequence = await new SequenceLoader(loadPage, LIBRARY).loadSequence(
      'shuffled',
      COUNT_REQUEST,
    );
    await sequence.loadItem(0);

    expect(loadPage).toHaveBeenCalledTimes(2);
  },
);

test.each([0, 1, 99, 100, 101, 249, 250])(
  'oldest first reverses the %i dated items of 250',
  async datedCount => {
    const source = createListSource(createPageLoader(250, datedCount), { kind: 'timeline' });

    const getIndex = await loadOldestFirstOrdering(source, 250);

    expect(range(250).map(getIndex)).toEqual([
      ...range(datedCount).reverse(),
      ...range(datedCount, 250),
    ]);
  },
);

test('a subfolder that was removed counts as empty', async () => {
  const photo = buildPhoto();
  const loadPage: LoadPage = async list => {
    if (list !== LIBRARY) {
      throw new ApiError('not_found', 'parent does not exist');
    }
    return { total: 2, folderCount: 1, revision: '1', items: [buildFolder(), photo] };
  };

  expect(await createTreeSource(loadPage, [LIBRARY]).loadItem(0)).toBe(photo);
});
