import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test("writes a bound scale's new state as a sample that names the binding", async ({
  app,
  hub,
  page,
}) => {
  await app.launchConnected({ isPro: true });
  await page.getByRole('tab', { name: 'Bindings' }).click();
  await page.getByRole('button', { name: 'Add binding' }).click();
  await page.getByRole('radio', { name: 'sensor.scale_weight' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Upstairs scale');
  await page.getByRole('button', { name: 'Save binding' }).click();
  await expect(page.getByRole('button', { name: 'Upstairs scale. 71.4 kg' })).toBeVisible();

  hub.setEntity('sensor.scale_weight', '70.8');
  await page.getByRole('button', { name: 'Sync now' }).click();

  await expect
    .poll(() => page.evaluate(() => devControls.getWrittenSamples().at(-1)))
    .toMatchObject({
      metricKey: 'weight',
      value: 70.8,
      metadata: { source_entity: 'sensor.scale_weight', source_name: 'Upstairs scale' },
    });
});
