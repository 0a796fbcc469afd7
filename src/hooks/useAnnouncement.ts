import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` on mount and on change, unless the calling screen is not focused. */
export function useAnnouncement(message: string): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (navigation?.isFocused() ?? true) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
