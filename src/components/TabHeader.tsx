import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasSidebar, useIsShortWindow } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { LibrarySwitcher } from './LibrarySwitcher';

interface TabHeaderProps {
  title: string;
  /** Replaces the library switcher below the title. `null` shows nothing. */
  subtitle?: ReactNode;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a tab's first page. On tablets the sidebar switches libraries instead. */
export function TabHeader({ title, subtitle, accessory, children }: TabHeaderProps) {
  const hasSidebar = useHasSidebar();
  const isShort = useIsShortWindow();

  return (
    <View
      style={[
        tw`flex-row flex-wrap content-center items-center gap-x-3 px-4 py-2`,
        isShort ? tw`min-h-15` : tw`min-h-18`,
      ]}
    >
      <View style={[tw`max-w-full`, isShort ? tw`flex-row items-center gap-4` : tw`items-start`]}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle === undefined && !hasSidebar ? <LibrarySwitcher /> : subtitle}
      </View>
      {accessory}
      <View style={tw`grow flex-row items-center justify-end gap-2`}>{children}</View>
    </View>
  );
}
