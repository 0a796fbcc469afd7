import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePageInsets } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

/** Pads the top and side insets. Scrolling content pads `usePageInsets().bottom` itself. */
export function Page({ children }: { children: ReactNode }) {
  const { top, left, right } = usePageInsets();

  return (
    <View style={[tw`flex-1 bg-page`, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}
