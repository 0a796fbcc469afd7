import { createApiClient } from '@/services/api/client';
import { POLL_INTERVAL_MS, signInWithBrowser } from '@/services/auth/signIn';
import { FakeBackend } from '@tests/support/fakeBackend';
import { FakeSignInBrowser } from '@tests/support/fakeServices';

const POLL_ROUTE = '/auth/pins/{id}';

async function startSignIn(pollCountUntilToken: number) {
  const backend = new FakeBackend({ pollCountUntilToken });
  const browser = new FakeSignInBrowser();
  const api = createApiClient('https://backend.test', backend.fetch);
  const result = signInWithBrowser(api, browser, 'client-1').catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { backend, browser, result };
}

test('polls once per interval', async () => {
  const { backend } = await startSignIn(Infinity);

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(backend.getRequests(POLL_ROUTE)).toHaveLength(3);
});

test('never sends a poll while another is pending', async () => {
  const { backend, browser } = await startSignIn(Infinity);
  backend.holdResponses(POLL_ROUTE);

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
  browser.close();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(backend.getRequests(POLL_ROUTE)).toHaveLength(1);
});

test('closes the browser when the token arrives', async () => {
  const { browser } = await startSignIn(1);

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(browser.openUrl).toBeNull();
});

test('polls a last time when the browser closes', async () => {
  const { backend, browser, result } = await startSignIn(1);

  browser.close();

  expect(await result).toEqual(backend.account);
});

test('stops polling after a cancellation', async () => {
  const { backend, browser, result } = await startSignIn(Infinity);

  browser.close();
  await jest.advanceTimersByTimeAsync(5 * POLL_INTERVAL_MS);

  expect(await result).toBeNull();
  expect(backend.getRequests(POLL_ROUTE)).toHaveLength(1);
});

test.each(['refused', 'rate_limited', 'upstream_failed'] as const)(
  'keeps polling after a poll fails with %s',
  async fault => {
    const { backend, result } = await startSignIn(1);
    backend.faults.set(POLL_ROUTE, fault);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    backend.faults.clear();
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(await result).toEqual(backend.account);
  },
);

test('a failed last poll is an error, not a cancellation', async () => {
  const { backend, browser, result } = await startSignIn(1);
  backend.faults.set(POLL_ROUTE, 'refused');

  browser.close();

  expect(await result).toMatchObject({ code: 'network_error' });
});
