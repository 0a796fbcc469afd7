import { Fragment, useRef } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import type { FolderReference } from '@/services/api/types';
import { tw } from '@/styles/tw';

export function Breadcrumbs({ path }: { path: FolderReference[] }) {
  const navigation = useAppNavigation();
  const { library } = useSelectedLibrary();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const ancestorTitles = [library.title, ...path.slice(0, -1).map(folder => folder.title)];

  function openAncestor(depth: number) {
    if (depth === 0) {
      navigation.navigate('Browse', {
        screen: 'FoldersTab',
        params: { screen: 'Folders', pop: true },
      });
    } else {
      // Returns to the ancestor's page if the stack holds it, and otherwise replaces this page.
      navigation.popTo('Folder', { path: path.slice(0, depth) });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={tw`-mt-2 shrink-0 grow-0`}
      contentContainerStyle={tw`items-center gap-1 px-4`}
    >
      {ancestorTitles.map((title, depth) => (
        <Fragment key={depth}>
          <Touchable
            role="link"
            onPress={() => openAncestor(depth)}
            hitSlop={8}
            style={tw`min-h-11 max-w-48 justify-center`}
          >
            <AppText variant="label" color="secondary" numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
          <Icon name="chevron-forward" size={14} color="secondary" />
        </Fragment>
      ))}
      <AppText variant="label" isBold numberOfLines={1} style={tw`max-w-60`}>
        {path.at(-1)?.title}
      </AppText>
    </ScrollView>
  );
}
