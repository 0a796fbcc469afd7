import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { palette } from '@/constants/theme';
import { tw } from '@/styles/tw';

/** Cached content appears sooner than this, so it never flashes a spinner. */
const APPEARANCE_DELAY_MS = 300;

export function LoadingIndicator() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label="Loading"
        size="large"
        color={palette.secondary}
        pointerEvents="none"
        style={tw`absolute inset-0`}
      />
    )
  );
}
