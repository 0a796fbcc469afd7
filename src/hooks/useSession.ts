import { useStore } from 'zustand';

import type { Session } from '@/store/session';

import { useAppContainer } from './useAppContainer';

/** For pages that the router mounts only while signed in. */
export function useSession(): Session {
  const session = useStore(useAppContainer().session, state => state.session);
  if (!session) {
    throw new Error('useSession requires a signed-in session');
  }
  return session;
}
