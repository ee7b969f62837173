import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { createTranslate } from '@/i18n/createTranslate';
import type { Language } from '@/i18n/languages';
import type { Translate } from '@/i18n/Translate';

import type { FakeHub } from '../../dev/hub/FakeHub';
import type { AppDriver } from '../e2e/support/AppDriver';
import { findSeriousViolations } from '../e2e/support/findSeriousViolations';
import { test } from '../e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Skia draws a few frames after layout and reports no completion. */
const DRAWING_DELAY_MS = 400;

export interface CaptureFixtures {
  page: Page;
  app: AppDriver;
  hub: FakeHub;
  /** Translates into the project's language, for finding controls by name. */
  translate: Translate;
}

/** Saves screenshots/<project>/<stateName>.png after `reachState`, and checks the state with axe. */
export function captureState(
  stateName: string,
  reachState: (fixtures: CaptureFixtures) => Promise<unknown>,
) {
  test(stateName, async ({ page, app, hub, locale }, { project }) => {
    const translate = createTranslate(
      new Intl.Locale(String(locale)).language as Language,
      (value) => value.toLocaleString(locale),
    );
    await reachState({ page, app, hub, translate });

    await page.waitForTimeout(DRAWING_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, project.name, `${stateName}.png`),
      style: '[data-testid="dev-panel-handle"] { display: none; }',
    });
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
