import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import type { AppDriver } from '../support/appDriver';
import type { TouchDriver } from '../support/touch';

export const ITEMS_PATH = '/servers/Home NAS/libraries/Family Photos/items';

const WHITE_IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1950">
  <rect width="100%" height="100%" fill="white" />
</svg>`;

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** A paused slideshow shows its controls. They may have hidden already, which would block a tap. */
export async function pauseSlideshow(page: Page): Promise<void> {
  await page.getByLabel('Pause', { exact: true }).dispatchEvent('click');
}

export async function selectItems(
  app: AppDriver,
  touch: TouchDriver,
  firstTitle: string,
  ...otherTitles: string[]
): Promise<void> {
  await touch.longPress(await app.scrollToCell(firstTitle));
  for (const title of otherTitles) {
    await (await app.scrollToCell(title)).dispatchEvent('click');
  }
}

/** A white photo is the worst case for the contrast of everything drawn over it. */
export async function serveWhiteImages(page: Page): Promise<void> {
  await page.route(/\/image\?/, route =>
    route.fulfill({ contentType: 'image/svg+xml', body: WHITE_IMAGE }),
  );
}
