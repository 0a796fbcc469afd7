import { noop } from '@tanstack/react-query';

import { DAY_MS } from '@/constants/time';
import { unwrapResponse, type ApiClient } from '@/services/api/client';
import type { Account } from '@/services/auth/signIn';

import type { SessionStore } from './session';
import type { Settings, SettingsStore } from './settings';

export const TOKEN_RENEWAL_AGE_MS = 7 * DAY_MS;

const SIGNED_OUT_SETTINGS: Partial<Settings> = { librarySelection: null, recentSearches: [] };

export interface SessionActions {
  startSession: (account: Account) => void;
  /** Removes the token and the account's cached data. Favorites and positions stay. */
  clearSession: () => Promise<void>;
  /** Revokes the token, then clears the session. */
  signOut: () => Promise<void>;
  renewTokenIfDue: () => Promise<void>;
}

interface SessionDependencies {
  api: ApiClient;
  session: SessionStore;
  settings: SettingsStore;
  clearCaches: () => Promise<void>;
}

export function createSessionActions({
  api,
  session,
  settings,
  clearCaches,
}: SessionDependencies): SessionActions {
  function startSession(account: Account): void {
    const now = new Date().toISOString();
    settings.setState(SIGNED_OUT_SETTINGS);
    session.setState({ session: { ...account, signedInAt: now, tokenIssuedAt: now } });
  }

  async function clearSession(): Promise<void> {
    session.setState({ session: null });
    settings.setState(SIGNED_OUT_SETTINGS);
    await clearCaches();
  }

  async function signOut(): Promise<void> {
    // The request reads the token synchronously. It is not awaited, so sign-out works offline.
    api.DELETE('/auth/session').catch(noop);
    await clearSession();
  }

  async function renewTokenIfDue(): Promise<void> {
    const currentSession = session.getState().session;
    if (
      !currentSession ||
      Date.now() - Date.parse(currentSession.tokenIssuedAt) < TOKEN_RENEWAL_AGE_MS
    ) {
      return;
    }
    // After a failure the current token is still valid, and the next activation tries again.
    const renewal = await unwrapResponse(api.POST('/auth/refresh')).catch(noop);
    if (renewal && session.getState().session === currentSession) {
      const tokenIssuedAt = new Date().toISOString();
      session.setState({ session: { ...currentSession, token: renewal.token, tokenIssuedAt } });
    }
  }

  return { startSession, clearSession, signOut, renewTokenIfDue };
}
