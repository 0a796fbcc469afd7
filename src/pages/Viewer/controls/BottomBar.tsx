import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarScrim } from '@/components/BarScrim';
import { FreeSavesLabel } from '@/components/Saves/FreeSavesLabel';
import { useIsShortWindow } from '@/hooks/useLayout';
import type { ClipPlayback } from '@/services/playback/clipPlayback';
import { tw } from '@/styles/tw';

import { ActionRow } from './ActionRow';
import { TransportBar } from '../clip/TransportBar';
import type { PagerModel } from '../pager/usePager';

const MIN_BOTTOM_PADDING = 8;

interface BottomBarProps {
  pager: PagerModel;
  playback: ClipPlayback | undefined;
  onOpenInfo: () => void;
  /** The filmstrip. */
  children: ReactNode;
}

export function BottomBar({ pager, playback, onOpenInfo, children }: BottomBarProps) {
  const { bottom, left, right } = useSafeAreaInsets();
  const isStacked = !useIsShortWindow();
  // Kept here, so that it carries over from one clip to the next.
  const [isMuted, setIsMuted] = useState(false);
  const paddingBottom = Math.max(bottom, MIN_BOTTOM_PADDING);

  return (
    <View style={{ paddingBottom, paddingLeft: left, paddingRight: right }}>
      <BarScrim edge="bottom" />
      <View
        style={[
          tw`w-full self-center`,
          isStacked ? tw`max-w-form` : tw`max-w-212 flex-row items-end gap-2`,
        ]}
      >
        <View style={isStacked ? tw`gap-1 pb-2` : tw`flex-1 pb-3`}>
          {playback && (
            <TransportBar playback={playback} isMuted={isMuted} onMutedChange={setIsMuted} />
          )}
          {(isStacked || !playback) && children}
        </View>
        <View style={!isStacked && tw`w-72`}>
          <ActionRow pager={pager} onOpenInfo={onOpenInfo} />
          <FreeSavesLabel />
        </View>
      </View>
    </View>
  );
}
