import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { ClipEvent } from '@modules/external-display';

import type { Slide } from './types';

const PROGRESS_INTERVAL_SEC = 0.5;

/** Up to three clips buffer at once, so each is held below the players' defaults. */
const BUFFER_OPTIONS = { preferredForwardBufferDuration: 10, maxBufferBytes: 24 * 1024 * 1024 };

export interface ClipContent {
  player: VideoPlayer;
  /** Resolves when the clip can play, and rejects when it fails to load. */
  ready: Promise<void>;
  release: () => void;
}

export function createClipContent(
  { id: slideId, uri, headers, isHls }: Slide,
  onEvent: (event: ClipEvent) => void,
): ClipContent {
  const player = createVideoPlayer({ uri, headers, contentType: isHls ? 'hls' : 'progressive' });
  // External playback would take the clip out of a mirrored slideshow.
  player.allowsExternalPlayback = false;
  // Only an unmuted clip that is playing interrupts the audio of other apps.
  player.audioMixingMode = 'auto';
  player.bufferOptions = BUFFER_OPTIONS;
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;

  player.addListener('playToEnd', () => onEvent({ type: 'end', slideId }));
  player.addListener('timeUpdate', ({ currentTime }) =>
    onEvent({ type: 'progress', slideId, positionMs: currentTime * 1000 }),
  );
  const ready = new Promise<void>((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(`slide ${slideId} failed to load`, { cause: error }));
        onEvent({ type: 'failure', slideId });
      }
    });
  });

  function release(): void {
    player.timeUpdateEventInterval = 0;
    player.release();
  }

  return { player, ready, release };
}
