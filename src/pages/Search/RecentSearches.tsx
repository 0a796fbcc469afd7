import without from 'lodash/without';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SectionTitle } from '@/components/SectionTitle';
import { Touchable } from '@/components/Touchable';
import { usePageInsets, useScrollIndicatorProps } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { tw } from '@/styles/tw';

import { SectionAction } from './SectionAction';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const [recentSearches, setRecentSearches] = useSetting('recentSearches');
  const { bottom } = usePageInsets();
  const scrollIndicatorProps = useScrollIndicatorProps();

  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Find any photo"
        message="Type part of a title, a tag, or the name of a folder or an album."
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottom }}
      {...scrollIndicatorProps}
    >
      <SectionTitle title="Recent searches">
        <SectionAction
          text="Clear"
          subject="recent searches"
          onPress={() => setRecentSearches([])}
        />
      </SectionTitle>
      {recentSearches.map(query => (
        <View key={query} style={tw`flex-row items-center pr-1`}>
          <Touchable
            aria-label={query}
            onPress={() => onSelect(query)}
            style={tw`min-h-12 flex-1 flex-row items-center gap-3 pl-4`}
          >
            <Icon name="time-outline" size={20} color="secondary" />
            <AppText numberOfLines={1} style={tw`flex-1`}>
              {query}
            </AppText>
          </Touchable>
          <IconButton
            icon="close-outline"
            label={`Remove ${query} from recent searches`}
            color="secondary"
            background={null}
            onPress={() => setRecentSearches(without(recentSearches, query))}
          />
        </View>
      ))}
    </ScrollView>
  );
}
