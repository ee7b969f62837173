import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('shows and pushes the value of a metric that is found and turned on', async ({
  page,
  app,
  hub,
}) => {
  await app.launchConnected({ path: '/metrics', isPro: true, hasSamples: false });
  await app.addSample('vo2_max', 44.5);

  await page.getByRole('searchbox').pressSequentially('vo2');
  await page.getByRole('switch', { name: 'Push VO₂ max' }).click();

  await expect(page.getByRole('button', { name: 'VO₂ max. 44.5 mL/kg/min' })).toBeVisible();
  await expect.poll(() => hub.getEntity('sensor.health_vo2_max')?.state).toBe('44.5');
});

test('keeps the search field focused while nothing matches', async ({ page, app }) => {
  await app.launchDemo({ path: '/metrics' });

  await page.getByRole('searchbox').pressSequentially('stepz');

  await expect(page.getByText('No metric matches “stepz”')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('links a metric without access to the system settings', async ({ page, app }) => {
  await app.launchConnected({ path: '/metrics' });
  await page.evaluate(() => devControls.setAccessDenied('steps', true));
  await expect(page.getByRole('button', { name: 'Steps. No access' })).toBeVisible();

  await page.getByRole('button', { name: 'Open settings' }).click();

  expect(await page.evaluate(() => devControls.services.healthStore.openSettingsCount)).toBe(1);
});

test.describe('after Pro is lost', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.launchConnected({ path: '/metrics', isPro: true, metricKeys: ['distance'] });
    await page.evaluate(() => {
      devControls.setProOwned(false);
      devControls.services.billing.emitChange();
    });
    await page.getByText('0 of 38 pushing').waitFor();
  });

  test('displays a Pro metric as paused', async ({ page }) => {
    await expect(page.getByText('Paused · Resumes with Pro')).toBeVisible();
  });

  test('resumes its push after a purchase', async ({ page, app }) => {
    await app.buyPro();

    await expect(page.getByRole('switch', { name: 'Push Distance' })).toBeChecked();
  });
});

test('opens the detail screen from a row', async ({ page, app }) => {
  await app.launchConnected({ path: '/metrics' });

  await page.getByRole('button', { name: /^Steps\./ }).click();

  await expect(page).toHaveURL('/metric/steps');
});
