import { expect, test } from './fixtures';
import { getCenter } from '../support/touch';

test('timeline', async ({ app, captureScreen, page, touch }) => {
  const scrubber = page.getByTestId('scrubber');
  await app.open();
  await app.openTab('Timeline');
  await expect(app.getHeading('On this day')).toBeVisible();
  await captureScreen('timeline', app.getTiles());

  // Only a phone collapses the scrubber.
  if ((await page.getByLabel('Show years').count()) > 0) {
    await captureScreen('timeline-scrubber-collapsed', app.getButton('Show years'));
  }

  await app.getButton(/^1 year ago/).tap();
  await captureScreen('timeline-on-this-day', app.getButton(/^DSC/));

  await app.getButton('Back').tap();
  const { x, y } = await getCenter(scrubber);
  await touch.drag([
    { x, y },
    { x, y: y + 40 },
  ]);
  await captureScreen('timeline-scrubbing', page.getByTestId('scrubber-tooltip'));

  await touch.release();
  await scrubber
    .getByLabel(/^\d{4}$/)
    .nth(1)
    .dispatchEvent('click');
  await expect(app.getButton('All years')).toBeVisible();
  await captureScreen('timeline-year', app.getTiles());
});

test('timeline with a screen reader', async ({ app, captureScreen, page }) => {
  await app.open({ isScreenReaderEnabled: true });
  await app.openTab('Timeline');

  await captureScreen('timeline-screen-reader', page.getByRole('slider', { name: 'Month' }));
});
