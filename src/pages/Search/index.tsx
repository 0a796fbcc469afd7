import { GridPage } from '@/components/GridPage';
import { SlideshowButton } from '@/components/SlideshowButton';
import { TabHeader } from '@/components/TabHeader';
import { useSearch, type SearchResults } from '@/hooks/useSearch';
import { quoteQuery } from '@/services/search/searchText';

import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { SearchOutcome } from './SearchOutcome';
import { useSearchInput } from './useSearchInput';

export function SearchPage() {
  const { text, query, changeText, submitText, confirmQuery } = useSearchInput();
  const search = useSearch(query);

  return (
    <GridPage
      header={
        <TabHeader title="Search">
          {search.data && <ResultsSlideshowButton results={search.data} />}
        </TabHeader>
      }
      subheader={
        <SearchField
          text={text}
          isBusy={search.isPlaceholderData}
          onChangeText={changeText}
          onSubmit={() => submitText(text)}
        />
      }
    >
      {query === '' ? (
        <RecentSearches onSelect={submitText} />
      ) : (
        <SearchOutcome search={search} onOpenResult={confirmQuery} onClear={() => changeText('')} />
      )}
    </GridPage>
  );
}

function ResultsSlideshowButton({ results: { query, photos, clips } }: { results: SearchResults }) {
  return (
    <SlideshowButton
      title={quoteQuery(query)}
      list={{
        descriptor: { kind: 'search', query, group: 'all' },
        total: photos.length + clips.length,
        error: undefined,
      }}
    />
  );
}
