import uniqBy from 'lodash/uniqBy';

/** The backend's limit. */
export const MAX_QUERY_LENGTH = 200;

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

export function quoteQuery(query: string): string {
  return `“${query}”`;
}
