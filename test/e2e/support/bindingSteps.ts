import type { Page } from '@playwright/test';

import type { BindingSettings } from '@/bindings/settings';
import { DAY_MS } from '@/time/durations';

import type { FakeHub } from '../../../dev/hub/FakeHub';
import { SCALE_BINDING } from '../../support/TestApp';

const SWIPE_DISTANCE = 130;

/** Saves the scale's binding with `overrides` without the sheet, and waits for its first pull. */
export async function addBinding(page: Page, overrides: Partial<BindingSettings> = {}) {
  await page.evaluate(
    async (settings) => {
      const context = await devControls.runtime.waitForContext();
      await context.bindings.saveBinding(settings);
      await context.waitUntilIdle();
    },
    { ...SCALE_BINDING, ...overrides },
  );
}

/** Drags the card that shows `entityId` to the left. */
export async function swipeCard(page: Page, entityId: string) {
  const entityText = page.getByText(entityId);
  await entityText.hover();
  const box = await entityText.boundingBox();
  if (!box) throw new Error(`No visible card shows ${entityId}`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y, { steps: 10 });
  await page.mouse.up();
}

/** Gives the hub "Attic scale", with five earlier daily weigh-ins of which one is a cat's. */
export function recordWeighIns(hub: FakeHub) {
  const attributes = { friendly_name: 'Attic scale', unit_of_measurement: 'kg' };
  ['72.1', '71.8', '71.9', '4.3', '71.5', '71.2'].forEach((state, index) => {
    hub.setEntity('sensor.attic_weight', state, attributes, Date.now() - (5 - index) * DAY_MS);
  });
}
