import { defineConfig } from '@playwright/test';

import { findChromium } from './tools/chromium';

const PORT = 4173;
const address = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: address,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dist/dev --single --quiet --host 127.0.0.1 --port ${PORT}`,
    url: address,
  },
});
