import { expect, test } from './support/fixtures';

test('acceptance 1: signing in on the Plex page lists the account’s servers', async ({
  app,
  page,
}) => {
  await app.openSignedOut();

  const plexPage = page.waitForEvent('popup');
  await app.getButton('Sign in').tap();
  await (
    await plexPage
  )
    .getByRole('button', { name: 'Continue as demo' })
    .click({ noWaitAfter: true });

  await expect(app.getButton('Home NAS, Owned, Online')).toBeVisible();
  await expect(app.getButton(/^Cottage, Shared, Online/)).toBeVisible();
  await expect(app.getButton('Old laptop, Owned, Offline')).toBeVisible();
});

test('acceptance 2: a shared server lists its photo libraries with a "Shared" badge', async ({
  app,
}) => {
  await app.open({ libraryTitle: null });

  await app.getCell('Cottage').tap();

  await expect(app.getCell('Summers at the lake').getByText('Shared')).toBeVisible();
  await expect(app.getCell('Garden').getByText('Shared')).toBeVisible();
});

test('the chosen library opens again after a restart', async ({ app, page }) => {
  await app.open({ libraryTitle: null });
  await app.getCell('Home NAS').tap();
  await app.getButton('Scanned slides').tap();
  await expect(app.getHeading('Folders')).toBeVisible();

  await page.reload();

  await expect(app.getButton('Scanned slides, switch library')).toBeVisible();
});

test('the library sheet switches to another library', async ({ app, page }) => {
  await app.open();

  await app.getButton('Family Photos, switch library').tap();
  await page.getByRole('radio', { name: 'Scanned slides' }).tap();

  await expect(app.getButton('Scanned slides, switch library')).toBeVisible();
});

test('an offline server says "Server unreachable"', async ({ app }) => {
  await app.open({ libraryTitle: null });

  await app.getCell('Old laptop').tap();

  await expect(app.getHeading('Server unreachable')).toBeVisible();
});
