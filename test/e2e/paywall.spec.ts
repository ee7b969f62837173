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

function approvePurchase(page: Page) {
  return page.evaluate(() => {
    devControls.setProOwned(true);
    devControls.services.billing.emitChange();
  });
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

test.describe('a pending purchase', () => {
  test.beforeEach(async ({ page }) => {
    await buyFromDistanceToggle(page, 'pending');
    await page.getByText('Purchase pending').waitFor();
  });

  test('keeps Buy enabled', async ({ page }) => {
    await expect(getBuyButton(page)).toBeEnabled();
  });

  test('enables the push when it is approved while the Paywall is open', async ({ page }) => {
    await approvePurchase(page);

    await expect(getDistanceToggle(page)).toBeChecked();
  });

  test('enables the push when it is approved after a relaunch', async ({ page, app }) => {
    await app.launchApp('/metrics');

    await approvePurchase(page);

    await expect(getDistanceToggle(page)).toBeChecked();
  });
});

test('enables the push after a purchase from the page of its metric', async ({ page }) => {
  await page.getByRole('button', { name: /^Distance/ }).click();
  await page.getByRole('button', { name: 'Unlock Pro' }).click();

  await getBuyButton(page).click();

  await expect(getDistanceToggle(page)).toBeChecked();
});

test('enables the push when the purchase completes after the Paywall has closed', async ({
  page,
}) => {
  await getDistanceToggle(page).click();
  await getBuyButton(page).waitFor();
  const responseGate = await page.evaluateHandle(() => {
    const gate = Promise.withResolvers<void>();
    devControls.services.billing.responseGate = gate.promise;
    return gate;
  });
  await getBuyButton(page).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await responseGate.evaluate((gate) => gate.resolve());

  await expect(getDistanceToggle(page)).toBeChecked();
});

test('pushes a metric that was unlocked in the demo once the hub is connected', async ({
  page,
  hub,
}) => {
  await page.evaluate(() => devControls.runtime.setDemoMode(true));
  await buyFromDistanceToggle(page, 'purchased');
  await getDistanceToggle(page).waitFor();

  await page.evaluate(() => devControls.runtime.setDemoMode(false));

  await expect.poll(() => hub.getEntity('sensor.health_distance')).toBeTruthy();
});

test('leaves the push off when its Paywall was closed before a later purchase', async ({
  page,
}) => {
  await getDistanceToggle(page).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Unlock' }).click();
  await getBuyButton(page).click();

  await expect(page.getByText('5 of 38 pushing')).toBeVisible();
  await expect(getDistanceToggle(page)).not.toBeChecked();
});

test('displays the price without scrolling at 320 pt', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await getDistanceToggle(page).click();

  await expect(page.getByText('$9.99', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('removes "Nothing to restore" from Settings after a purchase', async ({ page, app }) => {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await page.getByText('Nothing to restore').waitFor();

  await app.buyPro();

  await expect(page.getByText('Nothing to restore')).toBeHidden();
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
