import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SelectionContext } from '@/hooks/useSelection';
import { createSelectionStore } from '@/store/selection';

import { ConnectionBanner } from '../ConnectionBanner';
import { Page } from '../Page';
import { SelectionBar } from './SelectionBar';
import { SavesIndicator } from '../Saves/SavesIndicator';

interface GridPageProps {
  header: ReactNode;
  /** Shown below `header`, also during a selection. */
  subheader?: ReactNode;
  children: ReactNode;
}

/** A page of selectable tiles. The selection bar covers the header, so the grid does not move. */
export function GridPage({ header, subheader, children }: GridPageProps) {
  const [selection] = useState(createSelectionStore);
  const isSelecting = useStore(selection, state => state.selectedItems.size > 0);

  return (
    <SelectionContext value={selection}>
      <Page>
        <View>
          <View aria-hidden={isSelecting}>{header}</View>
          {isSelecting && <SelectionBar />}
        </View>
        {subheader}
        <ConnectionBanner />
        {children}
        <SavesIndicator isFloating />
      </Page>
    </SelectionContext>
  );
}
