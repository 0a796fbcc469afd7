import { useEffect, useState, useSyncExternalStore } from 'react';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsPro } from '@/hooks/useEntitlement';
import { showToast } from '@/services/device/toast';

export interface TvPresentation {
  isPresenting: boolean;
  /** True after "Show on TV" until a display connects, which starts the presentation. */
  isAwaitingDisplay: boolean;
  /** Opens the Pro page instead when the user has neither Pro nor the trial. */
  start: () => void;
  stop: () => void;
}

/** Unplugging the display, losing Pro and unmounting each restore mirroring. */
export function useTvPresentation(): TvPresentation {
  const { externalDisplay } = useAppContainer().services;
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const isConnected = useSyncExternalStore(
    externalDisplay.subscribe,
    () => externalDisplay.getDisplay() !== null,
  );
  const [status, setStatus] = useState<'off' | 'requested' | 'presenting'>('off');
  const shouldPresent = status !== 'off' && isPro && isConnected;

  useEffect(() => {
    if (!shouldPresent) {
      return undefined;
    }
    externalDisplay.startPresentation().then(
      () => setStatus(current => (current === 'requested' ? 'presenting' : current)),
      () => {
        setStatus('off');
        showToast('error', 'Couldn’t show this on the TV. Check the connection and try again.');
      },
    );
    return () => {
      externalDisplay.stopPresentation();
      setStatus('off');
    };
  }, [externalDisplay, shouldPresent]);

  return {
    isPresenting: shouldPresent && status === 'presenting',
    isAwaitingDisplay: status === 'requested' && !isConnected,
    start: () => (isPro ? setStatus('requested') : navigation.navigate('Pro')),
    stop: () => setStatus('off'),
  };
}
