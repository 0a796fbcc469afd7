import { Page } from '@/components/Page';
import { StackHeader } from '@/components/StackHeader';

export function ProPage() {
  return (
    <Page>
      <StackHeader title="Pro" />
    </Page>
  );
}
