import { createApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from '@/services/api/client';
import { FakeBackend } from '@tests/support/fakeBackend';

function createFixture() {
  const backend = new FakeBackend();
  const credentials = { getToken: jest.fn(() => 'token-1'), onUnauthorized: jest.fn() };
  const api = createApiClient('https://backend.test', backend.fetch, credentials);
  const requestServers = () => unwrapResponse(api.GET('/servers')).catch((error: unknown) => error);
  return { backend, credentials, requestServers };
}

test('sends the token as a bearer token', async () => {
  const { backend, requestServers } = createFixture();

  await requestServers();

  expect(backend.requests).toMatchObject([{ authorization: 'Bearer token-1' }]);
});

test.each([
  ['server_unreachable', 'server_unreachable'],
  ['refused', 'network_error'],
  ['proxy_error', 'upstream_failed'],
] as const)('the fault %s has the error code %s', async (fault, expectedCode) => {
  const { backend, requestServers } = createFixture();
  backend.faults.set('*', fault);

  expect(await requestServers()).toMatchObject({ code: expectedCode });
});

test('a request without a response times out', async () => {
  const { backend, requestServers } = createFixture();
  backend.holdResponses('*');

  const result = requestServers();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('a captive portal’s HTML page is a network error', async () => {
  const api = createApiClient('https://backend.test', async () => new Response('<html></html>'));

  await expect(unwrapResponse(api.GET('/servers'))).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('a 401 reports the token as unauthorized', async () => {
  const { backend, credentials, requestServers } = createFixture();
  backend.faults.set('*', 'unauthorized');

  await requestServers();

  expect(credentials.onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a 401 for an earlier token is not reported', async () => {
  const { backend, credentials, requestServers } = createFixture();
  backend.faults.set('*', 'unauthorized');

  const result = requestServers();
  credentials.getToken.mockReturnValue('token-2');
  await result;

  expect(credentials.onUnauthorized).not.toHaveBeenCalled();
});

test('a response whose body stalls times out', async () => {
  const api = createApiClient('https://backend.test', async (_request, { signal }) => {
    const body = new ReadableStream({
      start: controller => signal.addEventListener('abort', () => controller.error(signal.reason)),
    });
    return new Response(body);
  });

  const result = unwrapResponse(api.GET('/servers')).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});
