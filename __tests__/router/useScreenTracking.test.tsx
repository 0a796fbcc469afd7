import { FLUSH_INTERVAL_MS } from '@/services/analytics';
import type { Schemas } from '@/services/api/types';
import { buildFolder } from '@tests/support/builders';
import { advanceTime, setAppState } from '@tests/support/device';
import { findCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

async function openFolderAndFlush() {
  const app = await renderApp({ items: [buildFolder({ title: 'Private trip' })] });
  await app.user.press(await findCell('Private trip'));
  await advanceTime(FLUSH_INTERVAL_MS);
  const [request] = app.backend.getRequests('/events');
  return { ...app, request, batch: request?.body as Schemas['EventBatch'] };
}

test('screen views are sent by name alone', async () => {
  const { batch } = await openFolderAndFlush();

  expect(batch.events).toEqual([
    { type: 'screen', name: 'Folders' },
    { type: 'screen', name: 'Folder' },
  ]);
});

test('a batch has no Authorization header', async () => {
  const { request } = await openFolderAndFlush();

  expect(request?.authorization).toBeNull();
});

test('the device id is not the Plex client id', async () => {
  const { batch, services } = await openFolderAndFlush();

  expect(batch.deviceId).toMatch(/^[\da-f-]{36}$/);
  expect(services.secureStorage.values.get('session')).not.toContain(batch.deviceId);
});

test('leaving the app sends the queued events', async () => {
  const { backend } = await renderApp();

  await setAppState('background');
  await advanceTime(10);

  expect(backend.getRequests('/events')).toHaveLength(1);
});

test('an app that starts with statistics off sends nothing', async () => {
  const { backend } = await renderApp({ settings: { analyticsEnabled: false } });

  await advanceTime(FLUSH_INTERVAL_MS);

  expect(backend.getRequests('/events')).toEqual([]);
});
