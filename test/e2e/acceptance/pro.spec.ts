import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('opens the Paywall when a free user taps the toggle of a Pro metric', async ({
  page,
  app,
}) => {
  await app.launchConnected({ path: '/metrics' });

  await page.getByRole('switch', { name: 'Push Distance' }).click();

  await expect(page.getByRole('heading', { name: 'Vitalume Pro' })).toBeVisible();
});

test('unlocks Pro metrics when a purchase from another install is restored', async ({
  page,
  app,
}) => {
  await app.launchConnected({ path: '/metrics' });
  await page.evaluate(() => devControls.setProOwned(true));

  await page.getByRole('button', { name: 'Unlock' }).click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await page.getByRole('switch', { name: 'Push Distance' }).click();

  await expect(page.getByRole('switch', { name: 'Push Distance' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Needs Pro' })).toHaveCount(0);
});
