import uniqBy from 'lodash/uniqBy';

/** The backend's limits. */
export const MAX_QUERY_LENGTH = 200;
const MAX_GROUP_SIZE = 500;

export const MAX_RECENT_SEARCH_COUNT = 10;

export const SEARCH_GROUP_TITLES = { photos: 'Photos', clips: 'Clips', all: 'Photos and clips' };

/** Keeps the case, which the backend ignores, so recent searches read as they were typed. */
export function normalizeQuery(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Puts `query` first, in place of any entry that differs from it only in case. */
export function addRecentSearch(recentSearches: string[], query: string): string[] {
  const uniqueSearches = uniqBy([query, ...recentSearches], search => search.toLowerCase());
  return uniqueSearches.slice(0, MAX_RECENT_SEARCH_COUNT);
}

/** Returns "41", or "500+" for a group that the backend may have cut off. */
export function formatMatchCount(count: number): string {
  return count < MAX_GROUP_SIZE ? String(count) : `${count}+`;
}

export function quoteQuery(query: string): string {
  return `“${query}”`;
}
