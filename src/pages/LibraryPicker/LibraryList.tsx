import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PickerCard } from '@/components/Picker/PickerCard';
import { PickerList } from '@/components/Picker/PickerList';
import { SwitchAccountButton } from '@/components/Picker/SwitchAccountButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibraries } from '@/hooks/useLibraries';
import { useSelectLibrary } from '@/hooks/useSelectedLibrary';
import { isTransientError } from '@/services/api/errors';
import type { LibrarySummary, ServerSummary } from '@/services/api/types';

export function LibraryList({ server }: { server: ServerSummary }) {
  const navigation = useAppNavigation();
  const selectLibrary = useSelectLibrary();
  const { data: libraries, error, isFetching, refetch } = useLibraries(server.id, { staleTime: 0 });

  function openLibrary(library: LibrarySummary) {
    navigation.popToTop();
    selectLibrary({ server, library });
  }

  if (error && !(libraries && isTransientError(error))) {
    return (
      <ErrorState error={error} server={server} onRetry={refetch}>
        <SwitchAccountButton />
      </ErrorState>
    );
  }
  if (libraries?.length === 0) {
    return (
      <EmptyState
        icon="images-outline"
        title="This server has no photo library"
        message={
          server.owned
            ? `Add a Photos library to ${server.name} in Plex, then refresh.`
            : `Ask the owner of ${server.name} to share a photo library with you.`
        }
      >
        <Button label="Refresh" isBusy={isFetching} onPress={() => refetch()} />
        <SwitchAccountButton />
      </EmptyState>
    );
  }
  return (
    <PickerList title="Choose a library" subtitle="You can switch at any time." onRefresh={refetch}>
      {libraries?.map(library => (
        <PickerCard
          key={library.key}
          icon="images"
          title={library.title}
          badge={server.owned ? undefined : 'Shared'}
          onPress={() => openLibrary(library)}
        />
      ))}
    </PickerList>
  );
}
