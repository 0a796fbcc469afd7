import { Page } from '@/components/Page';
import { StackHeader } from '@/components/StackHeader';
import type { PageProps } from '@/types/navigation';

import { LibraryList } from './LibraryList';

export function LibraryPickerPage({ route }: PageProps<'LibraryPicker'>) {
  const { server } = route.params;

  return (
    <Page>
      <StackHeader title={server.name} />
      <LibraryList server={server} />
    </Page>
  );
}
