import times from 'lodash/times';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PAGE_MARGIN } from '@/constants/layout';
import { useHasSidebar, usePageInsets } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

import { AppText } from '../AppText';
import { PullToRefresh } from '../PullToRefresh';
import { Skeleton } from '../Skeleton';

const SKELETON_CARD_COUNT = 3;

interface PickerListProps {
  title: string;
  subtitle: string;
  /** Shown above the cards. */
  notice?: ReactNode;
  /** On a phone, pinned to the bottom while the cards fit. */
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
  /** The cards. A skeleton shows while this is undefined. */
  children: ReactNode;
}

export function PickerList({
  title,
  subtitle,
  notice,
  footer,
  onRefresh,
  children,
}: PickerListProps) {
  const { bottom } = usePageInsets();
  const isTabletLayout = useHasSidebar();

  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[
        tw`w-full max-w-form grow gap-3 self-center px-4`,
        isTabletLayout && tw`pt-24`,
        { paddingBottom: bottom + PAGE_MARGIN },
      ]}
    >
      <View style={tw`mb-3 mt-1 gap-1`}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="label" color="secondary">
          {subtitle}
        </AppText>
      </View>
      {notice}
      {children ?? <CardSkeletons />}
      <View style={!isTabletLayout && tw`grow justify-end`}>{footer}</View>
    </ScrollView>
  );
}

function CardSkeletons() {
  return (
    <Skeleton style={tw`gap-3`}>
      {times(SKELETON_CARD_COUNT, index => (
        <View
          key={index}
          style={tw`h-19 flex-row items-center gap-3.5 rounded-group bg-card p-3.5`}
        >
          <View style={tw`h-12 w-12 rounded-group bg-raised`} />
          <View style={tw`h-4 w-2/5 rounded-badge bg-raised`} />
        </View>
      ))}
    </Skeleton>
  );
}
