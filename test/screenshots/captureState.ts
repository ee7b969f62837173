import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Language } from '@/i18n/languages';
import { createTranslate, type Translate } from '@/i18n/translation';

import type { FakeHub } from '../../dev/hub/FakeHub';
import type { AppDriver } from '../e2e/support/AppDriver';
import { findSeriousViolations } from '../e2e/support/findSeriousViolations';
import { test } from '../e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 393, height: 852 },
  { width: 320, height: 693 },
];

/** Skia draws a few frames after layout and reports no completion. */
const DRAWING_DELAY_MS = 400;

export interface CaptureFixtures {
  page: Page;
  app: AppDriver;
  hub: FakeHub;
  /** Translates into the project's language, for finding controls by name. */
  translate: Translate;
  /** Scrolls to `locator` at each width, because a resize moves the content. */
  setScrollTarget: (locator: Locator) => void;
}

async function saveScreenshot(page: Page, relativePath: string) {
  await page.waitForTimeout(DRAWING_DELAY_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, relativePath),
    style: '[data-testid="dev-panel-handle"] { display: none; }',
  });
}

/** Discards later timers of over a second, so that a toast or a held request outlasts a capture. */
export async function disableTimeouts(page: Page) {
  await page.evaluate(() => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0) =>
        delayMs > 1000 ? 0 : startTimer(handler, delayMs),
    });
  });
}

/** After `reachState`, saves a screenshot per color scheme and width, and runs axe. */
export function captureState(
  stateName: string,
  reachState: (fixtures: CaptureFixtures) => Promise<unknown>,
) {
  test(stateName, async ({ page, app, hub, locale }, { project }) => {
    const translate = createTranslate(
      new Intl.Locale(String(locale)).language as Language,
      (value) => value.toLocaleString(locale),
    );
    let scrollTarget: Locator | undefined;
    const setScrollTarget = (locator: Locator) => (scrollTarget = locator);
    await reachState({ page, app, hub, translate, setScrollTarget });

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await scrollTarget?.scrollIntoViewIfNeeded();
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(
          page,
          `${project.name}-${colorScheme}-${viewport.width}/${stateName}.png`,
        );
        // Contrast depends on the color scheme, but no axe rule depends on the width.
        if (viewport === VIEWPORTS[0]) expect.soft(await findSeriousViolations(page)).toEqual([]);
      }
    }
  });
}
