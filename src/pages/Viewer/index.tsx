import { Page } from '@/components/Page';
import { StackHeader } from '@/components/StackHeader';

export function ViewerPage() {
  return (
    <Page>
      <StackHeader title="Viewer" />
    </Page>
  );
}
