import { Page } from '@/components/Page';
import { TabHeader } from '@/components/TabHeader';

export function FavoritesPage() {
  return (
    <Page>
      <TabHeader title="Favorites" />
    </Page>
  );
}
