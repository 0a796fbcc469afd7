import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import union from 'lodash/union';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { MediaItem } from '@/services/api/types';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import {
  getPageIndex,
  getRequiredPageIndexes,
  mergePages,
  type IndexRange,
  type LoadedPage,
} from '@/services/lists/paging';

import { getListQueryKey, getPageQuery, refreshList } from './pageQuery';
import { hasFailedWithoutData, retryFailedQueries, useRetainedError } from './useRetainedError';
import { useLibraryContext } from './useSelectedLibrary';

/** During a Plex scan every reply has a new revision, and outdates the pages before it. */
export const MIN_REFETCH_AGE_MS = 3_000;

const FIRST_PAGE_INDEXES = [0];

export interface MediaList {
  descriptor: ListDescriptor;
  /** The length of the whole list, folders included. Undefined until a page has loaded. */
  total: number | undefined;
  /** The list's first `folderCount` items are folders. */
  folderCount: number;
  /** Changes when the library's content does. */
  revision: string | undefined;
  /** The error of a failed page request, also when a cached copy of that page is shown. */
  error: Error | undefined;
  getItem: (index: number) => MediaItem | undefined;
  /** Returns true when the page of `index` failed and has no cached copy. */
  hasFailed: (index: number) => boolean;
  /** Loads the pages that cover `range` and its margin. Stable while the list and `total` are. */
  loadRange: (range: IndexRange) => void;
  retryFailedPages: () => void;
  /** Refetches this list and the library's other queries on screen. */
  refresh: () => Promise<unknown>;
}

/**
 * Gives random access to a list of any length. `descriptor` must be memoized. The first page stays
 * loaded, so `total` is known wherever the range jumps to.
 */
export function useMediaList(descriptor: ListDescriptor, initialIndex = 0): MediaList {
  const context = useLibraryContext();
  const queryClient = useQueryClient();
  const [required, setRequired] = useState(() => ({
    descriptor,
    pageIndexes: union(FIRST_PAGE_INDEXES, [getPageIndex(initialIndex)]),
  }));
  const pageIndexes =
    required.descriptor === descriptor ? required.pageIndexes : FIRST_PAGE_INDEXES;

  const { merged, failures, currentError } = useQueries({
    queries: pageIndexes.map(pageIndex => getPageQuery(context, descriptor, pageIndex)),
    combine: combineResults,
  });
  const error = useRetainedError(currentError, failures.includes(true));
  const total = merged?.total;

  const loadRange = useCallback(
    (range: IndexRange) => {
      if (total !== undefined) {
        const next = {
          descriptor,
          pageIndexes: union(FIRST_PAGE_INDEXES, getRequiredPageIndexes(range, total)),
        };
        setRequired(current =>
          current.descriptor === descriptor && shallow(current.pageIndexes, next.pageIndexes)
            ? current
            : next,
        );
      }
    },
    [descriptor, total],
  );

  const outdatedPages = merged?.outdatedPages;
  useEffect(() => {
    function refetchPage(pageIndex: number) {
      void queryClient.refetchQueries({
        queryKey: getPageQuery(context, descriptor, pageIndex).queryKey,
        predicate: ({ state }) => state.status === 'success' && state.fetchStatus === 'idle',
      });
    }
    const timers = outdatedPages?.map(({ pageIndex, fetchedAtMs }) => {
      const ageMs = clamp(Date.now() - fetchedAtMs, 0, MIN_REFETCH_AGE_MS);
      return setTimeout(() => refetchPage(pageIndex), MIN_REFETCH_AGE_MS - ageMs);
    });
    return () => timers?.forEach(timer => clearTimeout(timer));
  }, [outdatedPages, queryClient, context, descriptor]);

  return useMemo(() => {
    const queryKey = getListQueryKey(context, descriptor);
    return {
      descriptor,
      total: merged?.total,
      folderCount: merged?.folderCount ?? 0,
      revision: merged?.revision,
      error,
      getItem: index => merged?.itemsByIndex.get(index),
      hasFailed: index => failures[pageIndexes.indexOf(getPageIndex(index))] ?? false,
      loadRange,
      retryFailedPages: () => retryFailedQueries(queryClient, queryKey),
      refresh: () => refreshList(queryClient, context, descriptor),
    };
  }, [context, descriptor, merged, error, failures, pageIndexes, loadRange, queryClient]);
}

function combineResults(results: UseQueryResult<LoadedPage>[]) {
  return {
    merged: mergePages(compact(results.map(result => result.data))),
    failures: results.map(hasFailedWithoutData),
    currentError: results.find(result => result.isError)?.error,
  };
}
