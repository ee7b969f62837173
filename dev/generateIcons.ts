// Renders the app icons in assets/ from the logo. Run with `npx tsx dev/generateIcons.ts`.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { LOGO_GEOMETRY } from '@/components/brand/logoGeometry';
import { BRAND_GRADIENT, COLORS } from '@/theme/tokens';

import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const IMAGE_SIZE_PX = 1024;

/** Android launchers show only the central 72 dp of a 108 dp adaptive icon layer. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

function createTileMarkup(cornerRadius: number): string {
  const { colors, start, end } = BRAND_GRADIENT;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `
    <linearGradient id="brand" x1="${start.x}" y1="${start.y}" x2="${end.x}" y2="${end.y}">
      ${stops.join('')}
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

function createGlyphMarkup(scale: number): string {
  return `
    <path d="${LOGO_GEOMETRY.path}" transform="scale(${scale})" transform-origin="center"
      fill="none" stroke="${COLORS.dark.textOnBrand}" stroke-width="${LOGO_GEOMETRY.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>`;
}

const MARKUP_BY_FILE_NAME = {
  'icon.png': createTileMarkup(0) + createGlyphMarkup(1),
  'adaptive-icon-background.png': createTileMarkup(0),
  'adaptive-icon-foreground.png': createGlyphMarkup(ADAPTIVE_ICON_SCALE),
  'adaptive-icon-monochrome.png': createGlyphMarkup(ADAPTIVE_ICON_SCALE),
  'splash-icon.png': createTileMarkup(LOGO_GEOMETRY.cornerRadius) + createGlyphMarkup(1),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  const viewBox = `0 0 ${LOGO_GEOMETRY.size} ${LOGO_GEOMETRY.size}`;
  for (const [fileName, markup] of Object.entries(MARKUP_BY_FILE_NAME)) {
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${markup}</svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
