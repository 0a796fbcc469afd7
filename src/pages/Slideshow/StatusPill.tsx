import { ActivityIndicator, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { palette } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';
import { formatQuantity } from '@/utils/format';

/** A shorter wait passes unnoticed, and a pill would only flash. */
const NOTICE_DELAY_MS = 700;

/** Says why the current slide is staying longer, or that shuffling is being prepared. */
export function StatusPill({ player }: { player: SlideshowPlayer }) {
  const { isWaiting, isConnectionLost, foundItemCount } = useStore(player.store);
  const isBusy = isWaiting || foundItemCount !== undefined;
  const [hasStayedBusy] = useDebounce(isBusy, NOTICE_DELAY_MS);

  if (!isBusy || !hasStayedBusy) {
    return null;
  }
  if (isConnectionLost) {
    return <Pill label="Reconnecting…" />;
  }
  return foundItemCount === undefined ? (
    <Pill label="Loading…" />
  ) : (
    <Pill label="Shuffling…" detail={formatQuantity(foundItemCount, 'item')} />
  );
}

function Pill({ label, detail }: { label: string; detail?: string }) {
  useAnnouncement(label);

  return (
    <View
      role="status"
      style={tw`pointer-events-none mt-3 flex-row items-center gap-2 self-center rounded-full bg-sheet/90 py-2 pl-3 pr-4`}
    >
      <ActivityIndicator aria-hidden color={palette.primary} />
      <AppText variant="label" isBold>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="secondary" style={tw`shrink`}>
          {detail}
        </AppText>
      )}
    </View>
  );
}
