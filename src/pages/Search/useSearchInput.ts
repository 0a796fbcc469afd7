import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useAppContainer } from '@/hooks/useAppContainer';
import { addRecentSearch, normalizeQuery } from '@/services/search/searchText';

const SEARCH_DEBOUNCE_MS = 300;

/** `text` is what the field shows, and `query` its normalized, debounced value. */
export function useSearchInput() {
  const { settings } = useAppContainer();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const scheduleQuery = useDebouncedCallback(setQuery, SEARCH_DEBOUNCE_MS);

  /** Ends typing. Only a submitted query, or one whose result is opened, is a recent search. */
  const confirmQuery = useCallback(
    (confirmedQuery: string) => {
      Keyboard.dismiss();
      if (confirmedQuery !== '') {
        settings.setState(({ recentSearches }) => ({
          recentSearches: addRecentSearch(recentSearches, confirmedQuery),
        }));
      }
    },
    [settings],
  );

  function changeText(nextText: string) {
    const nextQuery = normalizeQuery(nextText);
    setText(nextText);
    scheduleQuery(nextQuery);
    if (nextQuery === '') {
      scheduleQuery.flush();
    }
  }

  function submitText(nextText: string) {
    changeText(nextText);
    scheduleQuery.flush();
    confirmQuery(normalizeQuery(nextText));
  }

  return { text, query, changeText, submitText, confirmQuery };
}
