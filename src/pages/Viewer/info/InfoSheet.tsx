import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { getErrorIcon } from '@/components/ErrorState';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { getItemDetailQuery } from '@/hooks/useItemDetail';
import { useLibraryContext, useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { describeError } from '@/services/api/errorText';
import type { MediaItem } from '@/services/api/types';
import { tw } from '@/styles/tw';
import { formatDate, formatTitle } from '@/utils/format';

import { ItemDetails } from './ItemDetails';

interface InfoSheetProps {
  item: MediaItem;
  /** Receives the sheet's top edge, and Infinity once it has closed. */
  topPosition: SharedValue<number>;
  onClosed: () => void;
}

export function InfoSheet({ item, topPosition, onClosed }: InfoSheetProps) {
  const query = getItemDetailQuery(useLibraryContext(), item.ratingKey);
  const { data: detail, error, refetch } = useQuery(query);

  useEffect(() => () => topPosition.set(Infinity), [topPosition]);

  return (
    <Sheet
      title={formatTitle(item.title)}
      subtitle={item.takenAt ? formatDate(item.takenAt, 'dddd, D MMMM YYYY') : undefined}
      topPosition={topPosition}
      isBackdropDimmed={false}
      onClosed={onClosed}
    >
      {closeSheet => {
        if (detail) {
          return <ItemDetails detail={detail} closeSheet={closeSheet} />;
        }
        return error ? <DetailsError error={error} onRetry={refetch} /> : <DetailsSkeleton />;
      }}
    </Sheet>
  );
}

function DetailsSkeleton() {
  return (
    <Skeleton style={tw`gap-3 pt-1`}>
      <View style={tw`flex-row gap-2`}>
        <View style={tw`h-9 w-20 rounded-full bg-control`} />
        <View style={tw`h-9 w-16 rounded-full bg-control`} />
      </View>
      <View style={tw`h-55 rounded-group bg-control`} />
    </Skeleton>
  );
}

function DetailsError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const text = describeError(error, useSelectedLibrary().server);

  return (
    <View style={tw`gap-3`}>
      <Banner icon={getErrorIcon(text)} title={text.title} message={text.message} />
      <Button label="Try again" variant="secondary" shape="block" onPress={() => onRetry()} />
    </View>
  );
}
