import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Page } from '@/components/Page';
import { palette } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';
import { formatQuantity } from '@/utils/format';

/** The page before the first slide, and when there is none to show. */
export function NoSlideView({ player, header }: { player: SlideshowPlayer; header: ReactNode }) {
  return (
    <Page>
      {header}
      <StatusMessage player={player} />
    </Page>
  );
}

function StatusMessage({ player }: { player: SlideshowPlayer }) {
  const navigation = useAppNavigation();
  const { server } = useSelectedLibrary();
  const { status, error, total, isConnectionLost, foundItemCount } = useStore(player.store);
  const backButton = (
    <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
  );

  if (status === 'failed') {
    return <ErrorState error={error} server={server} onRetry={() => player.restart()} />;
  }
  if (status === 'unplayable' && total === 0) {
    return (
      <EmptyState
        icon="images-outline"
        title="Nothing here"
        message="There are no photos or clips to play."
      >
        {backButton}
      </EmptyState>
    );
  }
  if (status === 'unplayable') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Nothing could be shown"
        message="These files may be damaged, or in a format that Plex can’t convert."
      >
        <Button label="Try again" onPress={() => player.restart()} />
      </EmptyState>
    );
  }
  if (isConnectionLost) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Reconnecting…"
        message={`The slideshow will start as soon as Safelight can reach ${server.name}.`}
      >
        {backButton}
      </EmptyState>
    );
  }
  return <StartProgress foundItemCount={foundItemCount} />;
}

function StartProgress({ foundItemCount }: { foundItemCount: number | undefined }) {
  const label = foundItemCount === undefined ? 'Starting slideshow…' : 'Shuffling…';
  const detail = foundItemCount ? `${formatQuantity(foundItemCount, 'item')} found` : ' ';

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={detail}
      style={tw`flex-1 items-center justify-center px-8 pb-16`}
    >
      <ActivityIndicator aria-hidden size="large" color={palette.secondary} />
      <AppText isBold style={tw`mt-4 text-center`}>
        {label}
      </AppText>
      <AppText variant="label" color="secondary" style={tw`mt-1 text-center tabular-nums`}>
        {detail}
      </AppText>
    </View>
  );
}
