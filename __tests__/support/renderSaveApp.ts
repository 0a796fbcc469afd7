import { screen } from '@testing-library/react-native';

import type { MediaItem } from '@/services/api/types';
import type { BillingAction } from '@/services/billing/types';
import { migrateDatabase } from '@/services/database/migrate';
import { MIGRATIONS } from '@/services/database/migrations';
import { loadEntitlementStore } from '@/store/entitlement';

import { buildLibrary, buildPhotos } from './builders';
import { advanceTime } from './device';
import { FakeBackend } from './fakeBackend';
import { createFakeServices } from './fakeServices';
import { findCell } from './grid';
import { renderApp } from './renderApp';
import { insertFreeSaves } from './saveFixture';

interface SaveAppOptions {
  items?: MediaItem[];
  freeSavesUsed?: number;
  canDownload?: boolean;
  /** Runs before the app starts. */
  billingAction?: BillingAction;
}

/** Renders the app on a device with a history of saves or purchases. */
export async function renderSaveApp({
  items = buildPhotos(3),
  freeSavesUsed = 0,
  canDownload = true,
  billingAction,
}: SaveAppOptions = {}) {
  const backend = new FakeBackend({ items, libraries: [buildLibrary({ canDownload })] });
  const services = createFakeServices(backend);
  await migrateDatabase(services.database, MIGRATIONS);
  await insertFreeSaves(services.database, freeSavesUsed);
  if (billingAction) {
    await (await loadEntitlementStore(services)).runBillingAction(billingAction);
  }
  const app = await renderApp({ backend, services });

  async function pressButton(name: string | RegExp) {
    await app.user.press(await screen.findByRole('button', { name }));
    await advanceTime(10);
  }

  async function selectItems(firstTitle: string, ...otherTitles: string[]) {
    await app.user.longPress(await findCell(firstTitle), { duration: 1_000 });
    for (const title of otherTitles) {
      await app.user.press(await findCell(title));
    }
  }

  async function saveItems(...titles: Parameters<typeof selectItems>) {
    await selectItems(...titles);
    await pressButton('Save');
  }

  async function openSettings() {
    await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  }

  return { ...app, pressButton, selectItems, saveItems, openSettings };
}
