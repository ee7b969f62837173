import { expect, type Page } from '@playwright/test';

import { addBinding, recordWeighIns, swipeCard } from './support/bindingSteps';
import { test } from './support/fixtures';

async function deleteCard(page: Page, entityId: string) {
  await swipeCard(page, entityId);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
}

function getWrittenValues(page: Page) {
  return page.evaluate(() => devControls.getWrittenSamples().map(({ value }) => value));
}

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

  test('binds both entities of a cuff', async ({ page }) => {
    await page.getByRole('button', { name: 'Add binding' }).click();
    await page.getByRole('radio', { name: 'Cuff diastolic' }).click();

    await page.getByRole('button', { name: 'Save binding' }).click();

    await expect.poll(() => getWrittenValues(page)).toEqual([120, 80]);
  });

  test('restores a binding that was deleted with a swipe', async ({ page }) => {
    await addBinding(page);
    await deleteCard(page, 'sensor.scale_weight');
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

  test.describe('after Pro is lost', () => {
    test.beforeEach(async ({ page }) => {
      await addBinding(page, { acceptedRange: { min: 54, max: 63 } });
      await page.evaluate(() => {
        devControls.setProOwned(false);
        return devControls.runtime.refreshEntitlement();
      });
    });

    test('reports that the binding is paused', async ({ page }) => {
      await expect(page.getByText('Your binding is paused')).toBeVisible();
    });

    test('turns the binding off', async ({ page }) => {
      await page.getByRole('switch', { name: 'Pull Bathroom scale' }).click();

      await expect(page.getByText('Off. Readings taken now are not saved.')).toBeVisible();
    });

    test('saves a skipped reading after the purchase that it led to', async ({ page }) => {
      await page.getByRole('button', { name: 'Save anyway' }).click();

      await page.getByRole('button', { name: 'Buy for $9.99' }).click();

      await expect.poll(() => getWrittenValues(page)).toEqual([71.4]);
    });

    test('opens the sheet after the purchase that it led to', async ({ page }) => {
      await page.getByRole('button', { name: 'Bathroom scale.' }).click();
      await page.getByRole('button', { name: 'Edit binding' }).click();

      await page.getByRole('button', { name: 'Buy for $9.99' }).click();

      await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Bathroom scale');
    });

    test('deletes the binding', async ({ page }) => {
      await deleteCard(page, 'sensor.scale_weight');

      await expect(page.getByText('Bindings are part of Pro')).toBeVisible();
    });
  });

  test('restores both of two deleted bindings', async ({ page }) => {
    await addBinding(page);
    await addBinding(page, { id: 'gym', name: 'Gym scale', entityId: 'sensor.gym_scale_weight' });
    await deleteCard(page, 'sensor.scale_weight');
    await deleteCard(page, 'sensor.gym_scale_weight');

    await page.getByRole('button', { name: 'Undo' }).last().click();
    await page.getByRole('button', { name: 'Undo' }).last().click();

    await expect(page.getByRole('switch', { name: /^Pull / })).toHaveCount(2);
  });

  test.describe('for a scale with history', () => {
    test.beforeEach(async ({ hub, page }) => {
      recordWeighIns(hub);
      await page.getByRole('button', { name: 'Add binding' }).click();
      await page.getByRole('radio', { name: 'Attic scale' }).click();
      await page.getByText('5 earlier readings, since').waitFor();
    });

    test('saves only the current reading by default', async ({ page }) => {
      await page.getByRole('button', { name: 'Save binding' }).click();

      await expect.poll(() => getWrittenValues(page)).toEqual([71.2]);
    });

    test('imports the past readings on request', async ({ page }) => {
      await page.getByRole('switch', { name: 'Import past readings' }).click();
      await page.getByText('4 to save, 1 to skip').waitFor();

      await page.getByRole('button', { name: 'Save binding' }).click();

      await expect.poll(() => getWrittenValues(page)).toEqual([72.1, 71.8, 71.9, 71.5, 71.2]);
    });

    test("saves a skipped reading from the binding's page", async ({ page }) => {
      await page.getByRole('switch', { name: 'Import past readings' }).click();
      await page.getByRole('button', { name: 'Save binding' }).click();
      await page.getByRole('button', { name: 'Readings from Attic scale' }).click();

      await page.getByRole('button', { name: 'Save anyway: 4.3 kg' }).click();

      await expect.poll(() => getWrittenValues(page)).toContain(4.3);
    });
  });

  test('saves a skipped reading from its card', async ({ page }) => {
    await addBinding(page, { acceptedRange: { min: 54, max: 63 } });

    await page.getByRole('button', { name: 'Save anyway' }).click();

    await expect.poll(() => getWrittenValues(page)).toEqual([71.4]);
  });

  test("returns to the list after a deletion from the binding's page", async ({ page }) => {
    await addBinding(page);
    await page.getByRole('button', { name: 'Readings from Bathroom scale' }).click();
    await page.getByRole('button', { name: 'Edit binding' }).click();

    await page.getByRole('button', { name: 'Delete binding' }).click();

    await expect(page.getByText('No bindings yet')).toBeVisible();
  });

  test('displays the cause when a sync from this tab fails', async ({ hub, page }) => {
    await addBinding(page);
    hub.setConnectionDropped(true);

    await page.getByRole('button', { name: 'Sync now' }).click();

    await expect(
      page.getByRole('alert').or(page.getByRole('status')).filter({ hasText: /reach/ }),
    ).toBeVisible();
  });

  test('explains why a binding of a pushed entity cannot be enabled', async ({ page }) => {
    await page.evaluate(async () =>
      (await devControls.runtime.waitForContext()).metrics.enablePushes(['weight']),
    );
    await addBinding(page, { entityId: 'sensor.health_weight', enabled: false });

    await page.getByRole('switch', { name: 'Pull Bathroom scale' }).click();

    await expect(page.getByText('Weight is pushed to this entity')).toBeVisible();
  });
});

test('displays two sample bindings in demo mode without Pro', async ({ app, page }) => {
  await app.launchDemo();

  await page.getByRole('tab', { name: 'Bindings' }).click();

  await expect(page.getByText(/^Saved (today|yesterday),/)).toHaveCount(2);
});
