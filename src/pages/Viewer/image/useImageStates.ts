import omit from 'lodash/omit';
import { useCallback, useState } from 'react';

import type { MediaItem } from '@/services/api/types';

export interface ImageState {
  /** The status of the screen-sized image. */
  status: 'loading' | 'loaded' | 'failed';
  hasThumbnail: boolean;
}

const INITIAL_STATE: ImageState = { status: 'loading', hasThumbnail: false };
const NO_IMAGE_STATE: ImageState = { status: 'failed', hasThumbnail: false };

export interface ImageStates {
  getState: (item: MediaItem) => ImageState;
  /** `null` deletes the state. The function is stable. */
  updateState: (ratingKey: string, change: Partial<ImageState> | null) => void;
}

/** The load state of each mounted page's image. */
export function useImageStates(): ImageStates {
  const [states, setStates] = useState<Record<string, ImageState>>({});

  const updateState = useCallback<ImageStates['updateState']>((ratingKey, change) => {
    setStates(current =>
      change
        ? { ...current, [ratingKey]: { ...(current[ratingKey] ?? INITIAL_STATE), ...change } }
        : omit(current, ratingKey),
    );
  }, []);

  return {
    getState({ ratingKey, kind, partPath, thumbPath }) {
      const hasImage = thumbPath !== null || (kind === 'photo' && partPath !== null);
      return hasImage ? (states[ratingKey] ?? INITIAL_STATE) : NO_IMAGE_STATE;
    },
    updateState,
  };
}
