import type { Page } from '@playwright/test';

import type { BindingSettings } from '@/stores/bindingStore';

import { SCALE_BINDING } from '../../support/TestApp';

/** Saves the scale's binding with `overrides`, and waits for its first pull. */
export function saveScaleBinding(page: Page, overrides: Partial<BindingSettings> = {}) {
  return page.evaluate(
    async (settings) => {
      const context = await devControls.runtime.waitForContext();
      await context.saveBinding(settings);
      await context.waitUntilIdle();
    },
    { ...SCALE_BINDING, ...overrides },
  );
}
