import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePageInsets } from '@/hooks/useLayout';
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
  useAnnouncement(title);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        tw`grow items-center justify-center px-8 pt-4`,
        { paddingBottom: bottom + 32 },
      ]}
    >
      <View style={tw`mb-4 h-18 w-18 items-center justify-center rounded-full bg-card`}>
        <Icon name={icon} size={32} color="secondary" />
      </View>
      <AppText role="heading" variant="section" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText variant="label" color="secondary" style={tw`mt-1.5 max-w-80 text-center`}>
        {message}
      </AppText>
      <View style={tw`mt-5 items-center gap-1`}>{children}</View>
    </ScrollView>
  );
}
