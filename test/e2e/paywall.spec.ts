import { expect, type Page } from '@playwright/test';

import type { FakePurchaseOutcome } from '../../dev/fakes/FakeBilling';
import { test } from './support/fixtures';

function getDistanceToggle(page: Page) {
  return page.getByRole('switch', { name: 'Push Distance' });
}

function getBuyButton(page: Page) {
  return page.getByRole('button', { name: 'Buy for $9.99' });
}

async function buyFromDistanceToggle(page: Page, outcome: FakePurchaseOutcome) {
  await page.evaluate((value) => devControls.setPurchaseOutcome(value), outcome);
  await getDistanceToggle(page).click();
  await getBuyButton(page).click();
}

test.beforeEach(({ app }) => app.launchConnected({ path: '/metrics' }));

test('returns after a purchase and pushes the metric that opened it', async ({ page, hub }) => {
  await buyFromDistanceToggle(page, 'purchased');

  await expect(getDistanceToggle(page)).toBeChecked();
  await expect.poll(() => hub.getEntity('sensor.health_distance')).toBeTruthy();
});

test('opens the Bindings tab after a purchase that started there', async ({ page }) => {
  await page.getByRole('tab', { name: 'Bindings' }).click();
  await getBuyButton(page).click();

  await expect(page.getByRole('tab', { name: 'Bindings', selected: true })).toBeVisible();
});

test('returns with the metric still off after a cancelled purchase', async ({ page }) => {
  await buyFromDistanceToggle(page, 'cancelled');

  await expect(page).toHaveURL('/metrics');
  await expect(getDistanceToggle(page)).not.toBeChecked();
});

test('keeps Buy available while a purchase is pending, and unlocks on approval', async ({
  page,
}) => {
  await buyFromDistanceToggle(page, 'pending');
  await expect(page.getByText('Purchase pending')).toBeVisible();
  await expect(getBuyButton(page)).toBeEnabled();

  await page.evaluate(() => {
    devControls.setProOwned(true);
    devControls.services.billing.emitChange();
  });

  await expect(getDistanceToggle(page)).toBeChecked();
});

test('replaces a purchase error with the outcome of a restore', async ({ page }) => {
  await buyFromDistanceToggle(page, 'failed');
  await expect(page.getByRole('alert')).toContainText('The purchase did not go through');

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('loads the price on a retry after a store error', async ({ page }) => {
  await page.evaluate(() => (devControls.services.billing.isStoreAvailable = false));
  await getDistanceToggle(page).click();
  await expect(page.getByRole('alert')).toContainText('The store could not be reached');

  await page.evaluate(() => (devControls.services.billing.isStoreAvailable = true));
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getBuyButton(page)).toBeEnabled();
});

for (const name of ['Terms', 'Privacy']) {
  test(`opens ${name} and returns to the offer`, async ({ page }) => {
    await getDistanceToggle(page).click();

    await page.getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getBuyButton(page)).toBeVisible();
  });
}
