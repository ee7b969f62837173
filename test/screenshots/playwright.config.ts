import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = { en: 'en', de: 'de-DE', zh: 'zh-CN' };

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: '../../test-results',
  projects: Object.entries(LOCALES).map(([name, locale]) => ({
    name,
    use: { locale, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  })),
});
