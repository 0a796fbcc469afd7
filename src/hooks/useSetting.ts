import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/store/settings';

import { useAppContainer } from './useAppContainer';

/** Like `useState`, for one persisted setting. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useAppContainer();
  const value = useStore(settings, state => state[key]);
  const setValue = useCallback(
    (newValue: Settings[Key]) => void settings.setState({ [key]: newValue }),
    [settings, key],
  );
  return [value, setValue];
}
