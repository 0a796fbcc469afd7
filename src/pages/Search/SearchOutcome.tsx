import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { GridSkeleton } from '@/components/MediaGrid/GridSkeleton';
import type { Search } from '@/hooks/useSearch';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { useUnreachableRedirect } from '@/hooks/useUnreachableRedirect';
import { isGoneError } from '@/services/api/errors';
import { quoteQuery } from '@/services/search/searchText';

import { countMatches, ResultGroups } from './ResultGroups';

interface SearchOutcomeProps {
  search: Search;
  /** Must be memoized. */
  onOpenResult: (query: string) => void;
  onClear: () => void;
}

/** The results of a search, or its loading, error or empty state. */
export function SearchOutcome({ search, onOpenResult, onClear }: SearchOutcomeProps) {
  const { results, error, retry, refresh } = search;
  const { server, library } = useSelectedLibrary();
  useUnreachableRedirect(error);

  if (error && (!results || isGoneError(error))) {
    return <ErrorState error={error} server={server} onRetry={retry} />;
  }
  if (!results) {
    return <GridSkeleton cellKind="tile" />;
  }
  if (countMatches(results) === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message={`Nothing in ${library.title} matches ${quoteQuery(results.query)}. Check the spelling or try fewer words.`}
      >
        <Button label="Clear search" variant="secondary" onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <ResultGroups
      key={results.query}
      results={results}
      onOpenResult={onOpenResult}
      onRefresh={refresh}
    />
  );
}
