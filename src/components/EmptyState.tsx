import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow, usePageInsets } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a page that has no content: empty, failed or offline. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { bottom } = usePageInsets();
  const isShort = useIsShortWindow();
  useAnnouncement(title);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        tw`grow items-center justify-center px-8 pt-2`,
        { paddingBottom: bottom + (isShort ? 8 : 24) },
      ]}
    >
      <View
        style={[
          tw`items-center justify-center rounded-full bg-card`,
          isShort ? tw`mb-2 h-12 w-12` : tw`mb-4 h-18 w-18`,
        ]}
      >
        <Icon name={icon} size={isShort ? 24 : 32} color="secondary" />
      </View>
      <AppText role="heading" variant="section" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText
        variant="label"
        color="secondary"
        style={[tw`mt-1.5 text-center`, isShort ? tw`max-w-form` : tw`max-w-80`]}
      >
        {message}
      </AppText>
      <View style={[tw`items-center gap-1`, isShort ? tw`mt-3` : tw`mt-5`]}>{children}</View>
    </ScrollView>
  );
}
