import { Page } from '@/components/Page';
import { TabHeader } from '@/components/TabHeader';

export function SearchPage() {
  return (
    <Page>
      <TabHeader title="Search" />
    </Page>
  );
}
