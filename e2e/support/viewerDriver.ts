import type { Locator, Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import type { AppDriver } from './appDriver';
import { test as appTest, expect } from './fixtures';
import type { Point, TouchDriver } from './touch';

export class ViewerDriver {
  readonly pager: Locator;
  readonly video: Locator;

  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly touch: TouchDriver,
  ) {
    this.pager = page.getByRole('slider', { name: 'Photos and clips' });
    this.video = page.locator('video');
  }

  async open(title: string): Promise<void> {
    await (await this.app.scrollToCell(title)).tap();
    await this.expectCurrentItem(title);
  }

  async close(): Promise<void> {
    await this.touch.swipe({ x: 100, y: 300 }, { x: 100, y: 550 });
    await expect(this.pager).toBeHidden();
  }

  async expectCurrentItem(title: string): Promise<void> {
    const expected = new RegExp(`^${escapeRegExp(title)}, `);
    await expect(this.pager).toHaveAttribute('aria-valuetext', expected);
  }

  async swipeLeft(): Promise<void> {
    await this.touch.swipe({ x: 340, y: 320 }, { x: 50, y: 320 });
  }

  async swipeRight(): Promise<void> {
    await this.touch.swipe({ x: 50, y: 320 }, { x: 340, y: 320 });
  }

  /** Both taps are queued at once, so a slow machine cannot separate them. */
  async doubleTap({ x, y }: Point): Promise<void> {
    await Promise.all([this.page.touchscreen.tap(x, y), this.page.touchscreen.tap(x, y)]);
  }

  getImage(layer: 'screen' | 'zoom' = 'screen'): Locator {
    return this.page.getByTestId('current-page').getByTestId(`${layer}-image`).locator('img');
  }

  /** Returns the decoded image's `[width, height]` in pixels. */
  getPixelSize(layer?: 'screen' | 'zoom'): Promise<number[]> {
    return this.getImage(layer).evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return [image.naturalWidth, image.naturalHeight];
    });
  }

  /** Returns the page's left edge and width on screen. At rest they are 0 and the window's width. */
  getPageBounds(): Promise<{ left: number; width: number }> {
    return this.page.getByTestId('current-page').evaluate(element => {
      const { left, width } = element.getBoundingClientRect();
      return { left: Math.round(left) || 0, width: Math.round(width) };
    });
  }

  getPositionSec(): Promise<number> {
    return this.video.evaluate((video: HTMLVideoElement) => video.currentTime);
  }

  async seekToFraction(fraction: number): Promise<void> {
    const seekBar = this.page.getByRole('slider', { name: 'Position' });
    // The controls hide during playback, and a tap shows them again.
    await expect(async () => {
      if (await seekBar.isHidden()) {
        await this.page.touchscreen.tap(100, 200);
      }
      const width = await seekBar.evaluate(element => element.clientWidth, null, {
        timeout: 2_000,
      });
      await seekBar.tap({ position: { x: width * fraction, y: 22 }, timeout: 5_000 });
    }).toPass();
  }

  /** Pauses inside the page, so that the position does not depend on the machine's speed. */
  async playUntil(positionSec: number): Promise<void> {
    await this.video.evaluate(async (video: HTMLVideoElement, targetSec) => {
      while (video.currentTime < targetSec) {
        await new Promise(resolve => video.addEventListener('timeupdate', resolve, { once: true }));
      }
      video.pause();
    }, positionSec);
  }
}

export const test = appTest.extend<{ viewer: ViewerDriver }>({
  viewer: ({ page, app, touch }, provide) => provide(new ViewerDriver(page, app, touch)),
});
