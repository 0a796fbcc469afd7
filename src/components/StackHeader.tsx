import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasSidebar } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a pushed page. */
export function StackHeader({ title, children }: StackHeaderProps) {
  const navigation = useAppNavigation();
  const hasSidebar = useHasSidebar();

  return (
    <View style={[tw`flex-row items-center gap-2 py-2 pl-3.5 pr-4`, hasSidebar && tw`min-h-18`]}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <AppText role="heading" variant="section" numberOfLines={1} style={tw`flex-1`}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
