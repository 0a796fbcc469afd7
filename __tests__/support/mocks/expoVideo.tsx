import type { VideoPlayerStatus, VideoSource, VideoViewProps } from 'expo-video';
import { EventEmitter } from 'node:events';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

const LOAD_DURATION_MS = 10;
const TICK_MS = 250;

const createDefaults = () => ({
  /** Every player created during the test, released ones included. */
  players: [] as FakeVideoPlayer[],
  durationSec: 72,
  /** The status that a source reaches. `loading` is a source that never starts. */
  getLoadStatus: (_uri: string): VideoPlayerStatus => 'readyToPlay',
});

/** Tests read and assign these fields. They are reset before each test. */
export const fakeVideo = createDefaults();

beforeEach(() => void Object.assign(fakeVideo, createDefaults()));

export function getActivePlayers(): FakeVideoPlayer[] {
  return fakeVideo.players.filter(player => !player.isReleased);
}

/** Loads and plays on Jest's timers, and emits the native player's events. */
export class FakeVideoPlayer {
  source: VideoSource = null;
  status: VideoPlayerStatus = 'idle';
  playing = false;
  muted = false;
  currentTime = 0;
  duration = 0;
  timeUpdateEventInterval = 0;
  isReleased = false;
  private shouldPlay = false;
  private loadTimer?: ReturnType<typeof setTimeout>;
  private readonly tickTimer = setInterval(() => this.advancePosition(), TICK_MS);
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  constructor(source: VideoSource) {
    fakeVideo.players.push(this);
    void this.replaceAsync(source);
  }

  get uri(): string | undefined {
    return typeof this.source === 'object' ? this.source?.uri : String(this.source);
  }

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => void this.emitter.off(eventName, listener) };
  }

  async replaceAsync(source: VideoSource) {
    clearTimeout(this.loadTimer);
    this.source = source;
    this.currentTime = 0;
    const { uri } = this;
    this.setStatus(uri ? 'loading' : 'idle');
    if (uri) {
      this.loadTimer = setTimeout(() => {
        this.duration = fakeVideo.durationSec;
        this.setStatus(fakeVideo.getLoadStatus(uri));
      }, LOAD_DURATION_MS);
    }
  }

  play() {
    this.shouldPlay = true;
    this.updatePlaying();
  }

  pause() {
    this.shouldPlay = false;
    this.updatePlaying();
  }

  release() {
    clearTimeout(this.loadTimer);
    clearInterval(this.tickTimer);
    this.playing = false;
    this.isReleased = true;
  }

  /** Tests call this with `loading` to stall playback, or with `error` to fail it. */
  setStatus(status: VideoPlayerStatus) {
    const oldStatus = this.status;
    this.status = status;
    if (status !== oldStatus) {
      const error = status === 'error' ? { message: 'source failed to load' } : undefined;
      this.emitter.emit('statusChange', { status, oldStatus, error });
    }
    if (!this.isReleased) {
      this.updatePlaying();
    }
  }

  private updatePlaying() {
    if (this.isReleased) {
      throw new Error('player was used after release()');
    }
    const isPlaying = this.shouldPlay && this.status === 'readyToPlay';
    if (isPlaying !== this.playing) {
      this.playing = isPlaying;
      this.emitter.emit('playingChange', { isPlaying });
    }
  }

  private advancePosition() {
    if (!this.playing) {
      return;
    }
    this.currentTime = Math.min(this.duration, this.currentTime + TICK_MS / 1000);
    if (this.timeUpdateEventInterval > 0) {
      this.emitter.emit('timeUpdate', { currentTime: this.currentTime });
    }
    if (this.currentTime === this.duration) {
      this.pause();
      this.emitter.emit('playToEnd');
    }
  }
}

export function createVideoPlayer(source: VideoSource) {
  return new FakeVideoPlayer(source);
}

export function useVideoPlayer(source: VideoSource, setup?: (player: FakeVideoPlayer) => void) {
  const [player] = useState(() => {
    const newPlayer = createVideoPlayer(source);
    setup?.(newPlayer);
    return newPlayer;
  });

  useEffect(() => {
    if (JSON.stringify(source) !== JSON.stringify(player.source)) {
      void player.replaceAsync(source);
    }
  }, [player, source]);
  // As in expo-video, the caller's effect cleanups run before the release.
  useEffect(() => () => queueMicrotask(() => player.release()), [player]);
  return player;
}

type FakeVideoViewProps = Omit<VideoViewProps, 'player'> & { player: FakeVideoPlayer };

export function VideoView({ player, onFirstFrameRender, testID = 'video' }: FakeVideoViewProps) {
  const reportFirstFrame = useEffectEvent(() => {
    if (player.status === 'readyToPlay') {
      onFirstFrameRender?.();
    }
  });

  useEffect(() => {
    reportFirstFrame();
    return player.addListener('statusChange', () => reportFirstFrame()).remove;
  }, [player]);
  return <View testID={testID} />;
}
