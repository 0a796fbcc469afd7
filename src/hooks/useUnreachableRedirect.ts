import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getErrorCode } from '@/services/api/errors';

import { useAppContainer } from './useAppContainer';
import { useAppNavigation } from './useAppNavigation';

/** Opens the Server Picker, once per outage, when `error` says that the server is unreachable. */
export function useUnreachableRedirect(error: unknown): void {
  const { isServerUnreachable } = useAppContainer();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  const redirect = useEffectEvent(() => {
    if (isFocused && !isServerUnreachable.getState()) {
      isServerUnreachable.setState(true);
      navigation.navigate('ServerPicker');
    }
  });

  useEffect(() => {
    if (getErrorCode(error) === 'server_unreachable') {
      redirect();
    }
  }, [error]);
}
