import { test } from './fixtures';

test('welcome', async ({ app, captureScreen, context, page, plex }) => {
  await app.openSignedOut();
  await captureScreen('welcome', app.getButton('Sign in'));

  await context.setOffline(true);
  await app.getButton('Sign in').tap();
  await captureScreen('welcome-offline', page.getByRole('alert'));

  await context.setOffline(false);
  const popup = page.waitForEvent('popup');
  const pinResponse = page.waitForResponse(/\/auth\/pins$/);
  await app.getButton('Sign in').tap();
  await Promise.all([popup, pinResponse]);
  await captureScreen('welcome-waiting', app.getButton('Waiting for Plex…'));

  await plex.addFault({ kind: 'hang', target: 'plex.tv', path: 'resources' });
  await plex.send('POST', '/sign-in', { username: 'newcomer' });
  await captureScreen('servers-loading', app.getHeading('Choose a server'));

  await plex.clearFaults();
  await captureScreen('servers-empty', app.getHeading('No media server found'));
});

test('pickers', async ({ app, captureScreen, page }) => {
  await page.route(/\/servers$/, route => route.abort());
  await app.open({ libraryTitle: null });
  await captureScreen('servers-offline', app.getHeading('No connection'));

  await page.unrouteAll();
  await app.getButton('Try again').tap();
  await captureScreen('servers', app.getCell('Home NAS'));

  await app.getCell('Cottage').tap();
  await captureScreen('libraries-shared', app.getCell('Garden'));

  await app.getButton('Back').tap();
  await app.getCell('Movie box').tap();
  await captureScreen('libraries-empty', app.getHeading('This server has no photo library'));

  await app.getButton('Back').tap();
  await app.getCell('Old laptop').tap();
  await captureScreen('libraries-unreachable', app.getHeading('Server unreachable'));
});
