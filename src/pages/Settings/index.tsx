import { Page } from '@/components/Page';
import { TabHeader } from '@/components/TabHeader';

export function SettingsPage() {
  return (
    <Page>
      <TabHeader title="Settings" />
    </Page>
  );
}
