import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { SettingsRow } from '@/components/SettingsRow';
import { palette } from '@/constants/theme';
import { useAppContainer } from '@/hooks/useAppContainer';
import { REMOTE_QUERY_KEY } from '@/services/api/queryClient';
import { showToast } from '@/services/device/toast';

/** Removes cached pages and images. The lists that are open keep what they show. */
export function ClearCacheRow() {
  const { queryClient, clearStoredCaches } = useAppContainer();
  const { mutate: clearCache, isPending } = useMutation({
    mutationFn() {
      queryClient.removeQueries({ queryKey: REMOTE_QUERY_KEY, type: 'inactive' });
      return clearStoredCaches();
    },
    onSuccess: () => showToast('success', 'Cache cleared'),
    onError: () => showToast('error', 'Couldn’t clear the cache. Try again.'),
  });

  return (
    <SettingsRow
      icon="trash-outline"
      label="Clear cache"
      aria-busy={isPending}
      onPress={() => clearCache()}
    >
      {isPending && <ActivityIndicator aria-hidden color={palette.secondary} />}
    </SettingsRow>
  );
}
