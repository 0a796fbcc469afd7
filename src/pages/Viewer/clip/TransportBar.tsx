import { useEffect } from 'react';
import { View, type TextStyle } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { ClipPlayback } from '@/services/playback/clipPlayback';
import { tw } from '@/styles/tw';
import { formatDuration } from '@/utils/format';

import { ActionPill } from '../ActionPill';
import { SeekBar } from './SeekBar';

/** "Start over" is offered for this much playback after a resume. */
const RESUME_NOTICE_DURATION_MS = 8_000;
const TIME_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface TransportBarProps {
  playback: ClipPlayback;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
}

export function TransportBar({ playback, isMuted, onMutedChange }: TransportBarProps) {
  const { status, positionMs, durationMs, resumedAtMs } = useStore(playback.store);
  const canSeek = status === 'ready' || status === 'buffering';
  const hasJustResumed =
    canSeek && resumedAtMs > 0 && positionMs < resumedAtMs + RESUME_NOTICE_DURATION_MS;

  useEffect(() => playback.setMuted(isMuted), [playback, isMuted]);

  if (status === 'failed') {
    return null;
  }
  return (
    <View>
      {hasJustResumed && (
        <ActionPill
          message={`Resumed at ${formatDuration(resumedAtMs)}`}
          actionLabel="Start over"
          onPress={() => playback.seekTo(0)}
        />
      )}
      <View style={tw`flex-row items-center gap-1 pl-4 pr-1.5`}>
        <AppText aria-hidden variant="caption" style={TIME_STYLE}>
          {formatDuration(positionMs)}
        </AppText>
        <SeekBar
          positionMs={positionMs}
          durationMs={durationMs}
          isEnabled={canSeek}
          onScrub={targetMs => playback.scrubTo(targetMs)}
          onSeek={targetMs => playback.seekTo(targetMs)}
        />
        <AppText aria-hidden variant="caption" style={TIME_STYLE}>
          {formatDuration(durationMs)}
        </AppText>
        <IconButton
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          label={isMuted ? 'Unmute' : 'Mute'}
          background={null}
          onPress={() => onMutedChange(!isMuted)}
        />
      </View>
    </View>
  );
}
