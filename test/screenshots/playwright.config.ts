import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = { en: 'en-US', de: 'de-DE', zh: 'zh-CN' };
const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 393, height: 852 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: '../../test-results',
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    COLOR_SCHEMES.flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => ({
        name: `${language}-${colorScheme}-${viewport.width}`,
        use: { locale, colorScheme, viewport, deviceScaleFactor: 2 },
      })),
    ),
  ),
});
