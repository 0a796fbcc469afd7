import { Page } from '@/components/Page';
import { StackHeader } from '@/components/StackHeader';

export function SlideshowPage() {
  return (
    <Page>
      <StackHeader title="Slideshow" />
    </Page>
  );
}
