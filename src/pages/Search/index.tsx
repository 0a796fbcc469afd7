import { KeyboardAvoidingView } from 'react-native';

import { GridPage } from '@/components/GridPage';
import { SlideshowButton } from '@/components/SlideshowButton';
import { TabHeader } from '@/components/TabHeader';
import { useSearch, type SearchResults } from '@/hooks/useSearch';
import { quoteQuery } from '@/services/search/searchText';
import { tw } from '@/styles/tw';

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
          {search.results && <ResultsSlideshowButton results={search.results} />}
        </TabHeader>
      }
      subheader={
        <SearchField
          text={text}
          isBusy={search.hasPreviousResults}
          onChangeText={changeText}
          onSubmit={() => submitText(text)}
        />
      }
    >
      {/* An edge-to-edge Android window, like an iOS one, is not resized for the keyboard. */}
      <KeyboardAvoidingView testID="search-content" behavior="padding" style={tw`flex-1`}>
        {query === '' ? (
          <RecentSearches onSelect={submitText} />
        ) : (
          <SearchOutcome
            search={search}
            onOpenResult={confirmQuery}
            onClear={() => changeText('')}
          />
        )}
      </KeyboardAvoidingView>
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
