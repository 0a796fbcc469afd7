import { defineConfig } from '@playwright/test';

import type { ScreenshotOptions } from './fixtures';
import baseConfig from '../../playwright.config';

const TABLET_INSETS = { top: 24, bottom: 20, left: 0, right: 0 };

const SCREENS = [
  { width: 320, height: 568, safeAreaInsets: { top: 20, bottom: 0, left: 0, right: 0 } },
  { width: 390, height: 844, safeAreaInsets: { top: 47, bottom: 34, left: 0, right: 0 } },
  { width: 844, height: 390, safeAreaInsets: { top: 0, bottom: 21, left: 47, right: 47 } },
  { width: 820, height: 1180, safeAreaInsets: TABLET_INSETS },
  { width: 1180, height: 820, safeAreaInsets: TABLET_INSETS },
];

/** `--project 390x844` selects a size, and a file name such as `viewer` selects its scenarios. */
export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenario.ts',
  workers: '100%',
  timeout: 90_000,
  use: { ...baseConfig.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  projects: SCREENS.map(({ width, height, safeAreaInsets }) => ({
    name: `${width}x${height}`,
    use: { viewport: { width, height }, safeAreaInsets },
  })),
  // `cwd` is relative to the configuration file.
  webServer: [baseConfig.webServer ?? []].flat().map(server => ({ ...server, cwd: '../../dev' })),
});
