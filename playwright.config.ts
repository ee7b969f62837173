import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 393, height: 852 },
    hasTouch: true,
    // Without a region the preview starts in metric units.
    locale: 'en',
    timezoneId: 'Europe/Berlin',
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Gives the fake hub a name that is not loopback, for the home network rules.
        '--host-resolver-rules=MAP homeassistant.local 127.0.0.1',
        // Phones draw text without hinting, which changes its width.
        '--font-render-hinting=none',
        // Without a GPU, emulating one takes most of the test time.
        '--disable-gpu-compositing',
      ],
    },
  },
  webServer: {
    command: `tsx dev/servePreview.ts ${PREVIEW_PORT}`,
    cwd: __dirname,
    port: PREVIEW_PORT,
    // With PREVIEW_PORT=8081 the tests use a running `npm run dev`.
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
