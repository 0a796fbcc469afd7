import { View } from 'react-native';
import { useStore } from 'zustand';

import { Page } from '@/components/Page';
import { StackHeader } from '@/components/StackHeader';
import { useAppContainer } from '@/hooks/useAppContainer';
import { useSetting } from '@/hooks/useSetting';
import { tw } from '@/styles/tw';

import { ServerList } from './ServerList';
import { UnreachableNotice } from './UnreachableNotice';

export function ServerPickerPage() {
  const [selection] = useSetting('librarySelection');
  const isServerUnreachable = useStore(useAppContainer().isServerUnreachable);

  return (
    <Page>
      {selection ? <StackHeader /> : <View style={tw`h-6`} />}
      <ServerList
        notice={selection && isServerUnreachable && <UnreachableNotice server={selection.server} />}
      />
    </Page>
  );
}
