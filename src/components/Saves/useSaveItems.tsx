import difference from 'lodash/difference';
import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCanDownload } from '@/hooks/useSaves';
import { useLibraryContext, useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import type { MediaItem } from '@/services/api/types';
import { selectSavedItems } from '@/services/database/saveJobs';
import { playSelectionHaptic } from '@/services/device/haptics';
import { showToast } from '@/services/device/toast';

import { PromptSheet, type Prompt } from '../PromptSheet';
import { getDownloadsOffPrompt, getPermissionPrompt, getSaveAgainPrompt } from './prompts';

interface SaveAction {
  saveItems: (items: MediaItem[]) => void;
  /** The sheet with the current question, if any. The caller renders it. */
  savePrompt: ReactNode;
}

/** `onEnqueued` receives the items that the free-save limit rejected. */
export function useSaveItems(onEnqueued?: (rejectedItems: MediaItem[]) => void): SaveAction {
  const { saveQueue, services } = useAppContainer();
  const { database, scope } = useLibraryContext();
  const { server } = useSelectedLibrary();
  const canDownload = useCanDownload();
  const navigation = useAppNavigation();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const isBusyRef = useRef(false);

  async function checkItems(requestedItems: MediaItem[]): Promise<void> {
    const availableItems = requestedItems.filter(item => item.partPath !== null);
    const items = saveQueue.excludePendingItems(scope, availableItems);

    if (!canDownload) {
      setPrompt(getDownloadsOffPrompt(server.name));
    } else if (availableItems.length === 0) {
      showToast('error', 'Plex has no file to save for this.');
    } else if (items.length === 0) {
      onEnqueued?.([]);
    } else if (saveQueue.getCapacity() === 0) {
      navigation.navigate('Pro');
    } else {
      await confirmRepeatedItems(items);
    }
  }

  async function confirmRepeatedItems(items: MediaItem[]): Promise<void> {
    const savedItems = await selectSavedItems(database, scope, items);
    if (savedItems.length === 0) {
      await enqueueItems(items);
      return;
    }
    setPrompt(
      getSaveAgainPrompt(items, difference(items, savedItems), chosenItems =>
        runUnlessBusy(() => enqueueItems(chosenItems)),
      ),
    );
  }

  async function enqueueItems(items: MediaItem[]): Promise<void> {
    if (!(await services.gallery.requestPermission())) {
      setPrompt(getPermissionPrompt(services.gallery.openPermissionSettings));
      return;
    }
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility('Saving');
    const rejectedItems = saveQueue.enqueueItems(scope, items);
    onEnqueued?.(rejectedItems);
    if (rejectedItems.length > 0) {
      navigation.navigate('Pro');
    }
  }

  /** A second tap must not start a second permission request. */
  function runUnlessBusy(task: () => Promise<void>): void {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    void task()
      .catch(() => showToast('error', 'Couldn’t start saving. Try again.'))
      .finally(() => (isBusyRef.current = false));
  }

  return {
    saveItems: items => runUnlessBusy(() => checkItems(items)),
    savePrompt: prompt && (
      <PromptSheet key={prompt.title} {...prompt} onClosed={() => setPrompt(null)} />
    ),
  };
}
