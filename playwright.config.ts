import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

/** Not 8081, so that the tests can run beside `npm run dev`. */
const PORT = 8082;

export default defineConfig({
  testDir: 'test/e2e',
  // The first page waits for a cold bundler.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx expo start dev --localhost --port ${PORT}`,
    port: PORT,
    timeout: 120_000,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
      BROWSER: 'none',
    },
  },
});
