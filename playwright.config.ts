import { defineConfig } from '@playwright/test';
import which from 'which';

import { PREVIEW_PORT, SERVER_PORT } from './e2e/support/ports';

const SCREENSHOT_VIEWPORTS = {
  standard: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  large: { width: 430, height: 932 },
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: SCREENSHOT_VIEWPORTS.standard,
    deviceScaleFactor: 2,
    actionTimeout: 15_000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', workers: 1 },
    ...Object.entries(SCREENSHOT_VIEWPORTS).map(([size, viewport]) => ({
      name: `screenshots-${size}`,
      testMatch: '*.screenshots.ts',
      use: { viewport },
    })),
    { name: 'screenshots-large-text', testMatch: '*.screenshots.ts', metadata: { fontScale: 2 } },
  ],
  webServer: [
    {
      command: `serve dist/preview --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-request-logging --no-compression`,
      port: PREVIEW_PORT,
      env: { NO_UPDATE_CHECK: '1' },
    },
    {
      command: 'npm run start:dev --prefix server',
      port: SERVER_PORT,
      // Empty settings select the server's stand-ins, whatever server/.env holds.
      env: { PORT: String(SERVER_PORT), MODEL_BASE_URL: '', MODEL_NAME: '', DATABASE_URL: '' },
    },
  ],
});
