// Runs test/browser against the dev entry point, in the Chromium found on PATH.
import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_VIEWPORT } from './tools/chromium';

const PORT = Number(process.env.ZILU_TEST_PORT ?? 5183);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${PORT}`,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    port: PORT,
    env: { ZILU_VITE_CACHE: `node_modules/.vite-${PORT}` },
    // Setting ZILU_TEST_PORT to the port of a running `npm run dev` tests against that server.
    reuseExistingServer: process.env.ZILU_TEST_PORT !== undefined,
    timeout: 300_000,
  },
});
