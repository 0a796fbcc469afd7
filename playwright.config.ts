import { defineConfig } from '@playwright/test';
import which from 'which';

const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8090);

/** The headless shell is first because it opens pages faster. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const executablePath = [process.env.CHROMIUM_PATH, ...CHROMIUM_COMMANDS]
    .map(command => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx expo serve --port ${APP_PORT}`,
    cwd: 'dev',
    port: APP_PORT,
    reuseExistingServer: !process.env.CI,
  },
});
