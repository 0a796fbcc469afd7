import { getRequiredPageIndexes, mergePages, type LoadedPage } from '@/services/lists/paging';
import { buildPhoto, buildPhotos } from '@tests/support/builders';

const photos = buildPhotos(300);

/** A page fetched after `addedCount` items were added at the start of `photos`. */
function buildPage(pageIndex: number, addedCount: number): LoadedPage {
  const items = [...buildPhotos(addedCount), ...photos];
  return {
    pageIndex,
    items: items.slice(pageIndex * 100, (pageIndex + 1) * 100),
    total: items.length,
    folderCount: 0,
    revision: String(addedCount),
    fetchedAtMs: addedCount,
  };
}

test.each([
  [0, 69, [0]],
  [0, 70, [0, 1]],
  [129, 150, [0, 1]],
  [130, 150, [1]],
  [985, 999, [9]],
  [2_000, 2_020, []],
])('items %i to %i of 1,000 require pages %j', (firstIndex, lastIndex, expectedIndexes) => {
  expect(getRequiredPageIndexes({ firstIndex, lastIndex }, 1_000)).toEqual(expectedIndexes);
});

test('a merged item has the index of its offset in the list', () => {
  expect(mergePages([buildPage(0, 0), buildPage(2, 0)])?.itemsByIndex.get(250)).toBe(photos[250]);
});

test('the newest page sets the total and outdates pages of another revision', () => {
  expect(mergePages([buildPage(0, 0), buildPage(1, 5)])).toMatchObject({
    total: 305,
    outdatedPages: [{ pageIndex: 0 }],
  });
});

test('pages of three revisions hold no item twice', () => {
  const merged = mergePages([buildPage(0, 0), buildPage(1, 5), buildPage(2, 9)]);

  const items = [...(merged?.itemsByIndex.values() ?? [])];
  expect(items).toHaveLength(291);
  expect(new Set(items).size).toBe(291);
});

test('an album that holds a photo twice keeps both', () => {
  const photo = buildPhoto();

  const merged = mergePages([{ ...buildPage(0, 0), items: [photo, photo], total: 2 }]);

  expect(merged?.itemsByIndex.size).toBe(2);
});
