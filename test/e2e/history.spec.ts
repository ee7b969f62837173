import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const PATH = '/settings/history';

test('sends a year of history and shows where it is', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH, isPro: true, hasSamples: false });
  await app.addSample('heart_rate', 52);

  await page.getByRole('radio', { name: '1 year' }).click();
  await page.getByRole('button', { name: 'Send history' }).click();

  await expect(page.getByText('History is up to date')).toBeVisible();
  await expect(page.getByText('vitalume:health_heart_rate')).toBeVisible();
  expect(hub.getStatistics('vitalume:health_heart_rate')?.rows).toMatchObject([{ mean: 52 }]);
});

test('returns to the setup on Turn off', async ({ page, app }) => {
  await app.launchConnected({ path: PATH, isPro: true, hasSamples: false });
  await page.getByRole('button', { name: 'Send history' }).click();

  await page.getByRole('button', { name: 'Turn off' }).click();

  await expect(page.getByRole('button', { name: 'Send history' })).toBeVisible();
});

test('shows progress and closes the socket on Cancel', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH, isPro: true });
  hub.setDelay(1000);
  await page.getByRole('button', { name: 'Send history' }).click();
  await expect.poll(() => hub.getOpenSocketCount()).toBe(1);
  hub.holdRequests();
  await expect(page.getByText('0 of 5 metrics')).toBeVisible();

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByText('Stopped. What was sent stays on your hub.')).toBeVisible();
  await expect.poll(() => hub.getOpenSocketCount()).toBe(0);
});

test('names a missing recorder', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH, isPro: true, hasSamples: false });
  hub.setRecorderEnabled(false);

  await page.getByRole('button', { name: 'Send history' }).click();

  await expect(page.getByText('Your hub keeps no history')).toBeVisible();
});

test('completes on Try again after a dropped socket', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH, isPro: true });
  hub.dropSocketAfterMessages(6);
  await page.getByRole('button', { name: 'Send history' }).click();
  await expect(page.getByText('Hub unreachable — check network or URL')).toBeVisible();

  hub.dropSocketAfterMessages(null);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('History is up to date')).toBeVisible();
});

test('shows why a metric was not sent without scrolling', async ({ page, app }) => {
  await app.launchConnected({ path: PATH, isPro: true });
  await page.evaluate(() => devControls.setAccessDenied('weight', true));

  await page.getByRole('button', { name: 'Send history' }).click();

  await expect(page.getByText('1 metric was not sent')).toBeVisible();
  await expect(page.getByText('No access. Allow it in your health settings.')).toBeInViewport();
});

test('opens the Paywall instead of sending without Pro', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH });

  await page.getByRole('button', { name: 'Unlock with Pro' }).click();

  await expect(page).toHaveURL(/\/paywall$/);
  expect(hub.getStatistics('vitalume:health_steps')).toBeUndefined();
});
