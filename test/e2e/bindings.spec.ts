import { expect } from '@playwright/test';

import { addBinding, swipeCard } from './support/bindingSteps';
import { test } from './support/fixtures';

test.describe('with a connected hub', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchConnected({ isPro: true, metricKeys: [] });
    await page.getByRole('tab', { name: 'Bindings' }).click();
  });

  test('converts a scale that reports pounds', async ({ page }) => {
    await page.getByRole('button', { name: 'Add binding' }).click();
    await page.getByRole('searchbox').fill('gym weight');
    await expect(page.getByRole('radio')).toHaveCount(1);
    await page.getByRole('radio').click();
    await expect(page.getByLabel('158.2 lb becomes 71.76 kg')).toBeVisible();

    await page.getByRole('button', { name: 'Save binding' }).click();

    await expect
      .poll(() => page.evaluate(() => devControls.getWrittenSamples()))
      .toMatchObject([{ metricKey: 'weight', value: 71.758313 }]);
  });

  test('restores a binding that was deleted with a swipe', async ({ page }) => {
    await addBinding(page);
    await swipeCard(page, 'sensor.scale_weight');
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('No bindings yet')).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(page.getByRole('button', { name: 'Bathroom scale. 71.4 kg' })).toBeVisible();
  });

  test('corrects the sample when an offset is added', async ({ page }) => {
    await addBinding(page);
    await page.getByRole('button', { name: 'Bathroom scale.' }).click();
    await page.getByRole('button', { name: 'No conversion needed' }).click();
    await page.getByRole('radio', { name: 'Custom conversion' }).click();
    await page.getByRole('textbox', { name: 'Offset' }).fill('−0,4');
    await page.getByRole('button', { name: 'Done' }).click();

    await page.getByRole('button', { name: 'Save binding' }).click();

    await expect
      .poll(() => page.evaluate(() => devControls.getWrittenSamples()))
      .toMatchObject([{ value: 71 }]);
  });

  test('keeps typed text when discarding is declined', async ({ page }) => {
    await addBinding(page);
    await page.getByRole('button', { name: 'Bathroom scale.' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Upstairs');

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Upstairs');
  });

  test('lists one Blood pressure metric for both values', async ({ page }) => {
    await addBinding(page);
    await page.getByRole('button', { name: 'Bathroom scale.' }).click();
    await page.getByRole('button', { name: 'Metric in Health' }).click();

    await page.getByRole('searchbox').fill('blood pressure');

    await expect(page.getByRole('radio')).toHaveText(['Blood pressure']);
  });

  test('returns from a picker to the form on a system back request', async ({ page }) => {
    await addBinding(page);
    await page.getByRole('button', { name: 'Bathroom scale.' }).click();
    await page.getByRole('button', { name: 'Metric in Health' }).click();
    await page.getByRole('dialog').waitFor();

    // In a browser, Escape calls the handler of Android's back button.
    await page.keyboard.press('Escape');

    await expect(page.getByRole('button', { name: 'Save binding' })).toBeVisible();
  });

  test('opens the tab and reports paused bindings after Pro is lost', async ({ page }) => {
    await addBinding(page);
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await page.evaluate(() => {
      devControls.setProOwned(false);
      return devControls.runtime.refreshEntitlement();
    });

    await page.getByRole('tab', { name: 'Bindings' }).click();

    await expect(page.getByRole('heading', { name: 'paused' })).toBeVisible();
  });

  test('explains why a binding of a pushed entity cannot be enabled', async ({ page }) => {
    await page.evaluate(async () =>
      (await devControls.runtime.waitForContext()).enablePush('weight'),
    );
    await addBinding(page, { entityId: 'sensor.health_weight', enabled: false });

    await page.getByRole('switch', { name: 'Pull Bathroom scale' }).click();

    await expect(page.getByText('Weight is pushed to this entity')).toBeVisible();
  });
});

test('binds both entities of a cuff in demo mode', async ({ app, page }) => {
  await app.launchDemo({ isPro: true });
  await page.getByRole('tab', { name: 'Bindings' }).click();
  await page.getByRole('button', { name: 'Add binding' }).click();
  await page.getByRole('radio', { name: 'Cuff diastolic' }).click();

  await page.getByRole('button', { name: 'Save binding' }).click();

  await expect(
    page.getByRole('button', {
      name: 'Cuff. 118/76 mmHg on your hub is 118/76 mmHg for Blood pressure.',
    }),
  ).toBeVisible();
});
