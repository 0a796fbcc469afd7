import { expect, test } from './support/fixtures';

const LISTING_PATH = '/all';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.expectImage(app.getCell('Camera Roll'));
});

for (const fault of [{ kind: 'status', status: 500 }, { kind: 'html' }, { kind: 'cut' }]) {
  test(`a listing with the fault "${fault.kind}" shows an error and loads on retry`, async ({
    app,
    plex,
  }) => {
    await plex.addFault({ ...fault, path: LISTING_PATH });
    await app.openFolder('Camera Roll');
    await expect(app.getHeading('Something went wrong')).toBeVisible();

    await plex.clearFaults();
    await app.getButton('Try again').tap();

    await app.expectImage(app.getCell('IMG_0001'));
  });
}

test('a slow listing shows a skeleton until it arrives', async ({ app, page, plex }) => {
  await plex.addFault({ kind: 'hang', path: LISTING_PATH });
  await app.openFolder('Camera Roll');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await plex.clearFaults();

  await app.expectImage(app.getCell('IMG_0001'));
});

test('a malformed item leaves the other items at their offsets', async ({ app, plex }) => {
  await plex.addFault({ kind: 'malformed_row', path: LISTING_PATH, rowIndex: 1 });

  await app.openFolder('Camera Roll');

  await expect(app.getTiles().nth(1)).toHaveAccessibleName(/^Untitled/);
  await expect(app.getTiles().nth(2)).toHaveAccessibleName(/^IMG_0003/);
});

test('browsing continues when the chosen connection dies', async ({ app, plex }) => {
  await plex.updateServer({ connections: { local: 'dead' } });

  await app.openFolder('Camera Roll');

  await app.expectImage(app.getCell('IMG_0001'));
});

test('browsing continues when the server’s token rotates', async ({ app, plex }) => {
  await plex.send('POST', '/servers/Home NAS/rotate-tokens');

  await app.openFolder('Camera Roll');

  await app.expectImage(app.getCell('IMG_0001'));
});

test('browsing continues while plex.tv is down', async ({ app, page, plex }) => {
  await plex.send('PATCH', '/plex-tv', { state: 'down' });

  await page.reload();
  await app.openFolder('Camera Roll');

  await app.expectImage(app.getCell('IMG_0001'));
});

test('a reverse proxy’s 502 is not taken for an unreachable server', async ({ app, plex }) => {
  await plex.setBackendState('bad_gateway');

  await app.openFolder('Camera Roll');

  await expect(app.getHeading('Something went wrong')).toBeVisible();
});

test('a removed library says so and keeps the session', async ({ app, page, plex }) => {
  await plex.send('DELETE', '/servers/Home NAS/libraries/Family Photos');

  await page.reload();

  await expect(app.getHeading('No longer available')).toBeVisible();
});

test('a token that plex.tv has revoked returns to Welcome', async ({ app, page, plex }) => {
  await plex.send('POST', '/accounts/demo/revoke-token');

  await page.reload();

  await expect(app.getButton('Sign in')).toBeVisible();
});
