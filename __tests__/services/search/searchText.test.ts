import times from 'lodash/times';

import {
  addRecentSearch,
  MAX_RECENT_SEARCH_COUNT,
  normalizeQuery,
} from '@/services/search/searchText';

test.each([
  [' beach ', 'beach'],
  ['beach \t walk', 'beach walk'],
  ['cafe\u0301', 'caf\u00e9'],
  ['   ', ''],
  ['a&b, 50% #1 "🌊"', 'a&b, 50% #1 "🌊"'],
])('%j is normalized to %j', (text, expectedQuery) => {
  expect(normalizeQuery(text)).toBe(expectedQuery);
});

test('a repeated search moves to the front, whatever its case', () => {
  expect(addRecentSearch(['lake', 'beach'], 'BEACH')).toEqual(['BEACH', 'lake']);
});

test('a full list of recent searches drops its oldest', () => {
  const recentSearches = times(MAX_RECENT_SEARCH_COUNT, String);

  expect(addRecentSearch(recentSearches, 'lake')).toEqual(['lake', ...recentSearches.slice(0, -1)]);
});
