import { Platform } from 'react-native';

import { createApiClient } from '@/services/api/client';
import {
  openClipSession,
  PING_INTERVAL_MS,
  type ClipRequest,
} from '@/services/playback/clipSession';
import { FakeBackend } from '@tests/support/fakeBackend';

const PING_ROUTE = '/stream/{transcodeId}/ping';
const access = { apiUrl: 'https://backend.test', token: 'token-1', serverId: 'home' };
const network = { isOnline: true, isMetered: false, isLowDataMode: false };

async function openSession(overrides: Partial<ClipRequest> = {}) {
  const backend = new FakeBackend();
  const api = createApiClient(access.apiUrl, backend.fetch);
  const session = await openClipSession({ api, access, network, ratingKey: '7', ...overrides });
  return { backend, session };
}

test.each([
  [{}, 'false'],
  [{ isMetered: true }, 'true'],
  [{ isLowDataMode: true }, 'true'],
])('the network state %j is sent as metered=%s', async (change, expected) => {
  const { backend } = await openSession({ network: { ...network, ...change } });

  expect(backend.requests).toMatchObject([
    { parameters: { metered: expected, platform: Platform.OS } },
  ]);
});

test('a transcode is an HLS source with the token in a header', async () => {
  const { session } = await openSession({ forceHls: true });

  expect(session.source).toEqual({
    uri: 'https://backend.test/stream/7/master.m3u8',
    headers: { Authorization: 'Bearer token-1' },
    contentType: 'hls',
  });
});

test('a transcode is pinged until closing the session stops it', async () => {
  const { backend, session } = await openSession({ forceHls: true });

  await jest.advanceTimersByTimeAsync(2 * PING_INTERVAL_MS);
  session.close();
  await jest.advanceTimersByTimeAsync(2 * PING_INTERVAL_MS);

  expect(backend.requests.slice(1).map(request => request.route)).toEqual([
    PING_ROUTE,
    PING_ROUTE,
    '/stream/{transcodeId}/stop',
  ]);
});

test('direct play sends no ping and no stop', async () => {
  const { backend, session } = await openSession();

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS);
  session.close();
  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS);

  expect(backend.requests).toHaveLength(1);
});

test.each([
  ['not_found', 1],
  ['refused', 0],
] as const)('a ping failing with %s calls onExpired %i times', async (fault, expectedCount) => {
  const onExpired = jest.fn();
  const { backend } = await openSession({ forceHls: true, onExpired });
  backend.faults.set(PING_ROUTE, fault);

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS);

  expect(onExpired).toHaveBeenCalledTimes(expectedCount);
});
