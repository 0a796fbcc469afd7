import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { tw } from '@/styles/tw';

/** The root of a full-screen modal, which VoiceOver's escape gesture closes. */
export function EscapeView({ children }: { children: ReactNode }) {
  const navigation = useAppNavigation();

  return (
    <View
      testID="escape-view"
      // The gesture travels up the native hierarchy, where a flattened view is no ancestor.
      collapsable={false}
      onAccessibilityEscape={() => navigation.goBack()}
      style={tw`flex-1 bg-page`}
    >
      {children}
    </View>
  );
}
