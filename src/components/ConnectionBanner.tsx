import { useStore } from 'zustand';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useIsOnline } from '@/hooks/useNetwork';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { tw } from '@/styles/tw';

import { Banner } from './Banner';

/** Shown while the device is offline or the selected server is unreachable. */
export function ConnectionBanner() {
  const isOnline = useIsOnline();
  const isServerUnreachable = useStore(useAppContainer().isServerUnreachable);
  const { server } = useSelectedLibrary();

  if (isOnline && !isServerUnreachable) {
    return null;
  }
  const cause = isOnline ? `${server.name} is unreachable.` : 'You’re offline.';
  return (
    <Banner
      icon="cloud-offline-outline"
      message={`${cause} Showing what’s on this device.`}
      style={tw`mx-4 mb-3`}
    />
  );
}
