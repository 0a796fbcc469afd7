import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { createStore } from 'zustand/vanilla';

import type { ClipRequest, ClipSession } from './clipSession';

export const SAVE_INTERVAL_MS = 5_000;
const TIME_UPDATE_INTERVAL_SEC = 0.25;

export interface PlaybackState {
  player: VideoPlayer | null;
  /** `opening` lasts until the player first becomes ready. */
  status: 'opening' | 'ready' | 'buffering' | 'failed';
  error: unknown;
  /** Also true while opening, buffering or scrubbing, when playback will follow. */
  isPlaying: boolean;
  isScrubbing: boolean;
  positionMs: number;
  durationMs: number;
  /** The stored position that playback resumed from. 0 after a seek. */
  resumedAtMs: number;
}

export interface PlaybackDependencies {
  openSession: (
    options: Pick<ClipRequest, 'forceHls' | 'signal' | 'onExpired'>,
  ) => Promise<ClipSession>;
  loadPositionMs: () => Promise<number>;
  savePosition: (positionMs: number, durationMs: number) => void;
  onFailure: (error: unknown) => void;
}

/** Plays one clip from its stored position. It holds a player only between `open` and `close`. */
export class ClipPlayback {
  readonly store;
  private isMuted = false;
  /** Until the clip has been ready once, the stored position must not be overwritten. */
  private hasBeenReady = false;
  /** Aborting it releases the player, the session and the timer of the current `open` call. */
  private attempt = new AbortController();
  private isTranscoded = false;

  constructor(
    private readonly dependencies: PlaybackDependencies,
    durationMs: number,
  ) {
    this.store = createStore<PlaybackState>(() => ({
      player: null,
      status: 'opening',
      error: null,
      isPlaying: true,
      isScrubbing: false,
      positionMs: 0,
      durationMs,
      resumedAtMs: 0,
    }));
  }

  /** Also reopens a clip at its current position. A failure is reported through `store`. */
  async open({ forceHls = false } = {}): Promise<void> {
    this.releasePlayer({ status: 'opening', error: null });
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    const onExpired = () => void this.open({ forceHls });

    try {
      if (!this.hasBeenReady) {
        const positionMs = await this.dependencies.loadPositionMs();
        this.store.setState({ positionMs, resumedAtMs: positionMs });
      }
      const session = await this.dependencies.openSession({ forceHls, signal, onExpired });
      if (signal.aborted) {
        session.close();
      } else {
        this.createPlayer(session, signal);
      }
    } catch (error) {
      if (!signal.aborted) {
        this.handleFailure(error);
      }
    }
  }

  /** A later `open` call restores the position, paused. */
  close(): void {
    this.savePosition();
    this.releasePlayer({ status: 'opening', error: null, isPlaying: false });
  }

  play(): void {
    const { player, status, positionMs, durationMs } = this.store.getState();
    this.store.setState({ isPlaying: true });
    if (status !== 'opening') {
      if (positionMs >= durationMs) {
        this.seekTo(0);
      }
      player?.play();
    }
  }

  pause(): void {
    this.store.setState({ isPlaying: false });
    this.store.getState().player?.pause();
    this.savePosition();
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    const { player } = this.store.getState();
    if (player) {
      player.muted = isMuted;
    }
  }

  /** Suspends playback and previews `positionMs` until `seekTo` is called. */
  scrubTo(positionMs: number): void {
    const { player } = this.store.getState();
    this.store.setState({ positionMs, isScrubbing: true });
    player?.pause();
    // Each seek in a transcode can restart it on the server.
    if (player && !this.isTranscoded) {
      player.currentTime = positionMs / 1000;
    }
  }

  seekTo(positionMs: number): void {
    this.store.setState({ positionMs, isScrubbing: false, resumedAtMs: 0 });
    this.applyPosition();
  }

  private applyPosition(): void {
    const { player, positionMs, isPlaying } = this.store.getState();
    if (player) {
      player.currentTime = positionMs / 1000;
      if (isPlaying) {
        player.play();
      }
    }
  }

  private createPlayer(session: ClipSession, signal: AbortSignal): void {
    const { getState, setState } = this.store;
    const player = createVideoPlayer(session.source);
    player.muted = this.isMuted;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    // An AirPlay receiver would request the URL itself, without the Authorization header.
    player.allowsExternalPlayback = false;

    const isPlayerInControl = () => getState().status === 'ready' && !getState().isScrubbing;
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => this.handleStatus(player, status)),
      player.addListener('timeUpdate', ({ currentTime }) => {
        if (isPlayerInControl() && getState().isPlaying) {
          setState({ positionMs: currentTime * 1000 });
        }
      }),
      // The system also pauses a player, as for a call or unplugged headphones.
      player.addListener('playingChange', ({ isPlaying }) => {
        if (isPlaying || (isPlayerInControl() && player.status === 'readyToPlay')) {
          setState({ isPlaying });
        }
      }),
      player.addListener('playToEnd', () => {
        if (!getState().isScrubbing) {
          setState({ positionMs: getState().durationMs });
          this.pause();
        }
      }),
    ];
    const saveTimer = setInterval(() => {
      if (getState().isPlaying) {
        this.savePosition();
      }
    }, SAVE_INTERVAL_MS);

    signal.addEventListener('abort', () => {
      clearInterval(saveTimer);
      subscriptions.forEach(subscription => subscription.remove());
      player.timeUpdateEventInterval = 0;
      player.pause();
      player.release();
      session.close();
    });
    this.isTranscoded = session.isTranscoded;
    setState({ player });
  }

  private handleStatus(player: VideoPlayer, playerStatus: VideoPlayerStatus): void {
    const { status, durationMs } = this.store.getState();

    if (playerStatus === 'error' && !this.isTranscoded) {
      void this.open({ forceHls: true });
    } else if (playerStatus === 'error') {
      this.handleFailure(new Error('player failed to play the HLS stream'));
    } else if (status !== 'opening') {
      this.store.setState({ status: playerStatus === 'loading' ? 'buffering' : 'ready' });
    } else if (playerStatus === 'readyToPlay') {
      const hasDuration = Number.isFinite(player.duration) && player.duration > 0;
      this.hasBeenReady = true;
      this.store.setState({
        status: 'ready',
        durationMs: hasDuration ? player.duration * 1000 : durationMs,
      });
      this.applyPosition();
    }
  }

  private handleFailure(error: unknown): void {
    this.releasePlayer({ status: 'failed', error });
    this.dependencies.onFailure(error);
  }

  private releasePlayer(nextState: Partial<PlaybackState>): void {
    this.store.setState({ player: null, isScrubbing: false, ...nextState });
    this.attempt.abort();
  }

  private savePosition(): void {
    const { positionMs, durationMs } = this.store.getState();
    if (this.hasBeenReady) {
      this.dependencies.savePosition(positionMs, durationMs);
    }
  }
}
