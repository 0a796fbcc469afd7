import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PickerCard } from '@/components/Picker/PickerCard';
import { PickerList } from '@/components/Picker/PickerList';
import { SwitchAccountButton } from '@/components/Picker/SwitchAccountButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServers } from '@/hooks/useServers';
import { useSession } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/types';

export function ServerList({ notice }: { notice: ReactNode }) {
  const { username } = useSession();
  const { data: servers, error, isFetching, refetch } = useServers();

  if (!servers && error) {
    return (
      <ErrorState error={error} onRetry={refetch}>
        <SwitchAccountButton />
      </ErrorState>
    );
  }
  if (servers?.length === 0) {
    return (
      <EmptyState
        icon="server-outline"
        title="No media server found"
        message={`If you have your own server, sign it in to Plex as ${username}. If someone shares theirs, accept their invitation in Plex first.`}
      >
        <Button label="Refresh" isBusy={isFetching} onPress={() => refetch()} />
        <SwitchAccountButton />
      </EmptyState>
    );
  }
  return (
    <PickerList
      title="Choose a server"
      subtitle={`Signed in as ${username}`}
      notice={notice}
      footer={
        <>
          {servers && (
            <Button label="Refresh" variant="text" isBusy={isFetching} onPress={() => refetch()} />
          )}
          <SwitchAccountButton />
        </>
      }
      onRefresh={refetch}
    >
      {servers?.map(server => (
        <ServerCard key={server.id} server={server} />
      ))}
    </PickerList>
  );
}

function ServerCard({ server }: { server: Schemas['Server'] }) {
  const navigation = useAppNavigation();
  const { id, name, owned, ownerName, online } = server;
  const presence = online ? 'Online' : 'Offline';

  return (
    <PickerCard
      icon="server"
      title={name}
      badge={owned ? 'Owned' : 'Shared'}
      status={{ isOnline: online, text: ownerName ? `${presence} · From ${ownerName}` : presence }}
      onPress={() => navigation.navigate('LibraryPicker', { server: { id, name, owned } })}
    />
  );
}
