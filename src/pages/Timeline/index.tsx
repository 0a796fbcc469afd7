import { Page } from '@/components/Page';
import { TabHeader } from '@/components/TabHeader';

export function TimelinePage() {
  return (
    <Page>
      <TabHeader title="Timeline" />
    </Page>
  );
}
