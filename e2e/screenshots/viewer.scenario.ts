import { test } from './fixtures';
import { closeSheet } from './steps';

test('photo', async ({ app, captureScreen, context, page, viewer }) => {
  await app.open();
  await viewer.open('Sunday at the lake');
  await app.getButton('Favorite').tap();
  await captureScreen('viewer', viewer.getImage());

  await app.getButton('Info').tap();
  await captureScreen('viewer-info', page.getByText('Camera', { exact: true }));

  await closeSheet(page);
  await app.getButton(/^Show Tall pines/).tap();
  await captureScreen('viewer-portrait', viewer.getImage());

  await context.setOffline(true);
  await app.getButton(/^Show Tulip rows/).tap();
  await captureScreen('viewer-offline', app.getButton('Retry'));

  await app.getButton('Info').tap();
  await captureScreen('viewer-info-offline', app.getButton('Try again'));
});

test('clip', async ({ app, captureScreen, page, viewer }) => {
  await app.open();
  await viewer.open('Sunset sail');
  await viewer.seekToFraction(39 / 72);
  await viewer.playUntil(40);
  await app.getButton('Back').tap();
  await app.getHeading('Continue watching').scrollIntoViewIfNeeded();
  await captureScreen('folders-continue-watching', app.getHeading('Continue watching'));

  await viewer.open('Sunset sail');
  await viewer.playUntil(42);
  await captureScreen('viewer-clip', page.getByText(/^Resumed at/));
});

test('damaged files', async ({ app, captureScreen, plex, page, viewer }) => {
  await app.open();
  await app.openFolder('Unsorted', 'Recovered');
  await captureScreen('folders-failed-tile', app.getCell('Recovered 3'));

  await viewer.open('Recovered 3');
  await captureScreen('viewer-error', app.getHeading('Can’t show this photo'));

  await app.getButton('Back').last().tap();
  await page.getByRole('link', { name: 'Unsorted' }).tap();
  await app.openFolder('Camcorder');
  await viewer.open('Damaged tape');
  await captureScreen('viewer-clip-error', app.getHeading('Can’t play this clip'));

  await app.getButton('Back').last().tap();
  await page.getByRole('link', { name: 'Unsorted' }).tap();
  await plex.addFault({ kind: 'hang', path: '^/photo/' });
  await app.openFolder('Sent by Grandma');
  await viewer.open('From Grandma 2');
  await captureScreen('viewer-loading', page.getByRole('progressbar'));
  await plex.clearFaults();
});
