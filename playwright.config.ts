import { defineConfig } from '@playwright/test';
import { findExecutable } from './scripts/findExecutable';
import { APP_PORT } from './tests/acceptance/support/appPort';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome');
if (!chromiumPath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is unset');

export default defineConfig({
  globalSetup: './tests/acceptance/support/globalSetup.ts',
  reporter: 'list',
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  // The emulator starts a process on the first call of each function, which is slow under load.
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'tests/acceptance', testMatch: '*.spec.ts' },
    // Opens the states of the screenshots project for their checks alone: see captureScreen.
    { name: 'accessibility', testDir: 'tests/screenshots', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      testMatch: '*.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
