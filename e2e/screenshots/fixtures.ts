import type { Locator } from '@playwright/test';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { IdleMonitor } from './idleMonitor';
import { expect } from '../support/fixtures';
import { test as viewerTest } from '../support/viewerDriver';

export { expect };

const OUTPUT_DIRECTORY = 'screenshots';

/** Hides what only the browser preview draws: the fake TV and focus rings. */
const SCREENSHOT_CSS = '[data-testid="fake-tv"] { display: none } * { outline: none }';

export interface ScreenshotOptions {
  safeAreaInsets: EdgeInsets;
}

/** Writes `<size>/<name>.png` once `readyElement` is on screen and the page is idle. */
type CaptureScreen = (name: string, readyElement: Locator) => Promise<void>;

export const test = viewerTest.extend<ScreenshotOptions & { captureScreen: CaptureScreen }>({
  safeAreaInsets: [{ top: 0, bottom: 0, left: 0, right: 0 }, { option: true }],

  // After a navigation the newest CDP session's insets apply, so `touch` must open its session first.
  captureScreen: async ({ page, context, safeAreaInsets, touch: _touch }, provide, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const monitor = new IdleMonitor(page);

    await provide(async (name, readyElement) => {
      await expect(readyElement.filter({ visible: true }).first()).toBeInViewport();
      // A loading state holds its requests open.
      await (name.endsWith('-loading') ? monitor.waitForAnimations() : monitor.waitForImages());
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${project.name}/${name}.png`,
        style: SCREENSHOT_CSS,
      });
    });
  },
});
