import { useMutation } from '@tanstack/react-query';

import { useAppContainer } from '@/hooks/useAppContainer';
import { getErrorCode } from '@/services/api/errors';
import { signInWithBrowser } from '@/services/auth/signIn';

export function useSignIn() {
  const { anonymousApi, services, session, sessionActions } = useAppContainer();

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const account = await signInWithBrowser(
        anonymousApi,
        services.signInBrowser,
        session.getState().clientId,
      );
      if (account) {
        sessionActions.startSession(account);
      }
    },
  });

  return {
    signIn: () => mutate(),
    isSigningIn: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}

function getErrorMessage(error: Error): string {
  switch (getErrorCode(error)) {
    case 'network_error':
    case 'timeout':
      return 'No connection – retry';
    case 'not_found':
      return 'That sign-in took too long and expired. Please sign in again.';
    case 'account_not_allowed':
      return 'This Plex account isn’t on the list for this Safelight. Ask whoever set it up, or use another account.';
    case 'rate_limited':
      return 'Too many attempts. Wait a minute, then try again.';
    default:
      return 'Plex isn’t answering right now. Try again in a moment.';
  }
}
