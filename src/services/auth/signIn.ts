import { unwrapResponse, type ApiClient } from '../api/client';
import { isTransientError } from '../api/errors';
import type { SignInBrowser } from '../device/signInBrowser';

export const POLL_INTERVAL_MS = 2_000;

export interface Account {
  token: string;
  accountUuid: string;
  username: string;
}

/**
 * Opens Plex's sign-in page and polls until the token arrives. Returns null when the user closes
 * the page without signing in. An expired sign-in throws the code `not_found`.
 */
export async function signInWithBrowser(
  api: ApiClient,
  browser: SignInBrowser,
  clientId: string,
): Promise<Account | null> {
  const pin = await unwrapResponse(api.POST('/auth/pins', { body: { clientId } }));
  const browserClosed = browser.open(pin.authUrl).then(() => 'closed' as const);

  try {
    while ((await Promise.race([browserClosed, waitForPollInterval()])) !== 'closed') {
      const account = await pollAccount(api, pin.id).catch(ignoreTransientError);
      if (account) {
        return account;
      }
    }
    // The page closes itself after a sign-in, possibly between two polls.
    return await pollAccount(api, pin.id);
  } finally {
    browser.close();
  }
}

async function pollAccount(api: ApiClient, id: string): Promise<Account | null> {
  const { token, accountUuid, username } = await unwrapResponse(
    api.GET('/auth/pins/{id}', { params: { path: { id } } }),
  );
  return token !== null && accountUuid !== null && username !== null
    ? { token, accountUuid, username }
    : null;
}

function waitForPollInterval(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
}

function ignoreTransientError(error: unknown): null {
  if (!isTransientError(error)) {
    throw error;
  }
  return null;
}
