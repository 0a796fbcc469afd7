import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './appDriver';
import { PlexControl } from './plexControl';
import { startStack, type Stack } from './stack';
import { TouchDriver } from './touch';

export { expect };

/** The first start draws the demo library. */
const STACK_START_TIMEOUT_MS = 180_000;

export const test = baseTest.extend<
  { plex: PlexControl; app: AppDriver; touch: TouchDriver },
  { stack: Stack }
>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: STACK_START_TIMEOUT_MS },
  ],

  /** Fails the test if Plex received a request outside the read-only allowlist. */
  plex: async ({ stack }, provide) => {
    const plex = new PlexControl(stack.plexUrl);
    await plex.send('POST', '/reset');
    await provide(plex);
    expect((await plex.getRequestLog()).violations).toEqual([]);
  },

  /** Fails the test on an uncaught error in the page. */
  app: async ({ page, plex, stack }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new AppDriver(page, plex, stack.apiUrl));
    expect(pageErrors).toEqual([]);
  },

  touch: async ({ page, context }, provide) => {
    await provide(new TouchDriver(page, await context.newCDPSession(page)));
  },
});
