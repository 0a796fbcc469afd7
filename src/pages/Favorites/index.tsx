import { useMemo } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GridPage } from '@/components/GridPage';
import { MediaGrid } from '@/components/MediaGrid';
import { SlideshowButton } from '@/components/SlideshowButton';
import { TabHeader } from '@/components/TabHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createTileSection } from '@/services/grid/tileSection';

import { FavoriteTile, UnavailableKeysContext } from './FavoriteTile';
import { UnavailableNotice } from './UnavailableNotice';
import { useFavoriteList } from './useFavoriteList';

export function FavoritesPage() {
  const navigation = useAppNavigation();
  const { list, unavailableKeys, unavailableItems } = useFavoriteList();
  const sections = useMemo(() => [createTileSection(list.total ?? 0)], [list.total]);

  return (
    <GridPage
      header={
        <TabHeader title="Favorites">
          <SlideshowButton title="Favorites" list={list} />
        </TabHeader>
      }
    >
      {unavailableItems.length > 0 && <UnavailableNotice items={unavailableItems} />}
      <UnavailableKeysContext value={unavailableKeys}>
        <MediaGrid
          list={list}
          sections={sections}
          Tile={FavoriteTile}
          emptyState={
            <EmptyState
              icon="heart-outline"
              title="No favorites yet"
              message="Open a photo and tap the heart to keep it here. Favorites stay on this device."
            >
              <Button
                label="Browse the timeline"
                onPress={() => navigation.navigate('Browse', { screen: 'TimelineTab' })}
              />
            </EmptyState>
          }
        />
      </UnavailableKeysContext>
    </GridPage>
  );
}
