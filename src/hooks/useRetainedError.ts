import type { QueryClient, QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/** Unlike `isLoadingError`, this stays true while the query is retried automatically. */
export function hasFailedWithoutData(result: UseQueryResult): boolean {
  return result.errorUpdateCount > 0 && (result.data === undefined || result.isPlaceholderData);
}

/**
 * Returns `error`, or the previous one while `hasFailed`. A query without data clears its error at
 * the start of each automatic retry, which would replace the error state with a skeleton.
 */
export function useRetainedError(error: Error | undefined, hasFailed: boolean): Error | undefined {
  const [previousError, setPreviousError] = useState(error);
  if (error && error !== previousError) {
    setPreviousError(error);
  }
  return error ?? (hasFailed ? previousError : undefined);
}

/** The user's retry. It resets the queries without data, so they show their loading state. */
export function retryFailedQueries(client: QueryClient, queryKey: QueryKey): void {
  const filters = { queryKey, type: 'active' } as const;
  void client.resetQueries({ ...filters, predicate: ({ state }) => state.data === undefined });
  void client.refetchQueries({ ...filters, predicate: ({ state }) => state.status === 'error' });
}
