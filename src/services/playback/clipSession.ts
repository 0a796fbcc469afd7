import { noop } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { unwrapResponse, type ApiClient } from '../api/client';
import { getErrorCode } from '../api/errors';
import { getAuthorizedSource, type MediaAccess, type MediaSource } from '../api/mediaSources';
import type { NetworkState } from '../device/network';
import { isNetworkConstrained } from '../prefetchPolicy';

export const PING_INTERVAL_MS = 30_000;

export interface ClipSession {
  source: MediaSource & { contentType: 'hls' | 'progressive' };
  /** False for direct play, which can be retried with `forceHls` if the player rejects it. */
  isTranscoded: boolean;
  /** Stops the transcode, if any. Every opened session must be closed. */
  close: () => void;
}

export interface ClipRequest {
  api: ApiClient;
  access: MediaAccess;
  network: NetworkState;
  ratingKey: string;
  forceHls?: boolean;
  signal?: AbortSignal;
  /** Called when Plex has ended the transcode, as it does while the app is suspended. */
  onExpired?: () => void;
}

/** Resolves a clip to a video source, and keeps its transcode alive. Throws an `ApiError`. */
export async function openClipSession({
  api,
  access,
  network,
  ratingKey,
  forceHls = false,
  signal,
  onExpired = noop,
}: ClipRequest): Promise<ClipSession> {
  const query = {
    serverId: access.serverId,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    // Every supported version of both platforms has an HEVC decoder.
    supportsHevc: true,
    metered: isNetworkConstrained(network),
    forceHls,
  } as const;
  const { kind, url, transcodeId } = await unwrapResponse(
    api.GET('/items/{ratingKey}/playback', { params: { path: { ratingKey }, query }, signal }),
  );

  const isTranscoded = kind === 'hls';
  return {
    source: {
      ...getAuthorizedSource(access, url),
      contentType: isTranscoded ? 'hls' : 'progressive',
    },
    isTranscoded,
    close: transcodeId ? keepTranscodeAlive(api, transcodeId, onExpired) : noop,
  };
}

/** Pings the transcode until the returned function stops it. */
function keepTranscodeAlive(
  api: ApiClient,
  transcodeId: string,
  onExpired: () => void,
): () => void {
  const params = { path: { transcodeId } };
  const pingRequests = new AbortController();
  const timer = setInterval(() => {
    const { signal } = pingRequests;
    unwrapResponse(api.GET('/stream/{transcodeId}/ping', { params, signal })).catch(error => {
      if (getErrorCode(error) === 'not_found') {
        onExpired();
      }
    });
  }, PING_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    pingRequests.abort();
    // If this request fails, Plex ends the transcode once the pings have stopped.
    api.GET('/stream/{transcodeId}/stop', { params }).catch(noop);
  };
}
